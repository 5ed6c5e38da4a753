/**
 * @param {'ios' | 'android'} platform
 * @returns {import('jest').Config}
 */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,contract}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/screens/setup.ts']
  }
}

/** @type {import('jest').Config} */
module.exports = {
  // The first render of a screen transforms React Native, which takes many seconds on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,modules,plugins,dev}/**/*.test.ts', '<rootDir>/test/{storage,native}/**/*.test.ts']
    },
    createPlatformProject('ios'),
    createPlatformProject('android')
  ]
}
