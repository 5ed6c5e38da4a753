// The parts of Chromium's File System API that TypeScript's DOM library lacks.

interface FileSystemSyncAccessHandle {
  read(buffer: Uint8Array, options: { at: number }): number
  write(buffer: Uint8Array, options: { at: number }): number
  getSize(): number
  truncate(size: number): void
  close(): void
}

interface FileSystemFileHandle {
  /** Available in dedicated workers only. */
  createSyncAccessHandle(options?: {
    mode: 'read-only' | 'readwrite'
  }): Promise<FileSystemSyncAccessHandle>
  move(parent: FileSystemDirectoryHandle, name: string): Promise<void>
}
