import type { FileService } from '../services/files'
import type { StoragePaths } from './paths'

/** Small files in the cache that live until the next launch. */
export class TemporaryFiles {
  constructor(
    private readonly files: FileService,
    private readonly paths: StoragePaths
  ) {}

  /** Resolves with the file's URI. */
  async writeText(fileName: string, text: string): Promise<string> {
    const uri = `${this.paths.temporaryDirectoryUri}/${fileName}`
    await this.files.createDirectory(this.paths.temporaryDirectoryUri)
    await this.files.writeText(uri, text)
    return uri
  }

  deleteAll(): Promise<void> {
    return this.files.delete(this.paths.temporaryDirectoryUri)
  }
}
