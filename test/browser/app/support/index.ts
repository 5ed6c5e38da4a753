export * from './preview'
export * from './storedFiles'
export * from './test'
