export interface DirectoryEntry {
  /** Percent-encoded, so that `${directoryUri}/${name}` is the entry's URI. */
  name: string
  isDirectory: boolean
}

/** Random access to one file. Calls must not overlap. */
export interface RandomAccessReader {
  sizeBytes: number
  /** Resolves with the bytes in [start, end). */
  read(start: number, end: number): Promise<Uint8Array>
  close(): Promise<void>
}

/** Random access to one new file. Calls must not overlap. */
export interface RandomAccessWriter {
  /** `position` may lie past the end of the file; the gap reads as zeros. */
  write(position: number, bytes: Uint8Array): Promise<void>
  close(): Promise<void>
}

/** A write failed because the volume has no free space. */
export class DiskFullError extends Error {
  override readonly name = 'DiskFullError'
}

/**
 * The app's private files, addressed by absolute URI. Players and images load the same URIs.
 * Directory URIs have no trailing slash. Any write may reject with `DiskFullError`.
 */
export interface FileService {
  /** Persistent. The URI may differ between launches, so it is never stored. */
  documentDirectoryUri: string
  /** The system may empty it at any time. */
  cacheDirectoryUri: string
  /** Resolves with null when no file exists at `uri`. */
  getFileSize(uri: string): Promise<number | null>
  /** Resolves with an empty list when the directory does not exist. */
  listDirectory(uri: string): Promise<DirectoryEntry[]>
  /** Creates missing parents too, and succeeds when the directory exists. */
  createDirectory(uri: string): Promise<void>
  /** Renames a file or directory. Rejects when `targetUri` exists or its parent does not. */
  move(sourceUri: string, targetUri: string): Promise<void>
  /** Deletes a file, or a directory with its contents. Succeeds when nothing exists at `uri`. */
  delete(uri: string): Promise<void>
  /** Rejects when the file does not exist. */
  readText(uri: string): Promise<string>
  /** Creates or truncates the file; not atomic. Rejects when the parent does not exist. */
  writeText(uri: string, text: string): Promise<void>
  /** Rejects when the file does not exist. */
  openReader(uri: string): Promise<RandomAccessReader>
  /** Creates or truncates the file. Rejects when the parent does not exist. */
  openWriter(uri: string): Promise<RandomAccessWriter>
  /** Resolves with null when the system does not report it. */
  getFreeBytes(): Promise<number | null>
  /** Keeps an existing directory out of the device's backups. */
  excludeFromBackup(uri: string): Promise<void>
}
