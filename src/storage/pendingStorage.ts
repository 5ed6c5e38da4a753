import { ignoreRejection } from '../lib/promises'
import type { FileService } from '../services/files'
import { moveFromCache } from './moveFromCache'
import type { StoragePaths } from './paths'
import type { JoinedVideo } from './schemas'
import {
  formatVideoFileName,
  PARTIAL_FILE_NAME,
  THUMBNAIL_FILE_NAME,
  type VideoDirectories
} from './videoDirectories'

/** Running joins and unsaved results, in `pending/<id>/`. */
export class PendingStorage {
  constructor(
    private readonly files: FileService,
    private readonly paths: StoragePaths,
    private readonly directories: VideoDirectories
  ) {}

  /** Deletes incomplete output. A directory that cannot be read is left for the next launch. */
  async loadResults(): Promise<JoinedVideo[]> {
    const entries = await this.files.listDirectory(this.paths.pendingDirectoryUri).catch(() => [])
    const results = await Promise.all(
      entries.map(({ name }) => this.loadResult(name).catch(() => null))
    )
    return results.filter((result) => result !== null)
  }

  /** Resolves with the URI that the joiner writes to. */
  async createOutputUri(id: string): Promise<string> {
    await this.files.createDirectory(this.paths.getPendingUri(id))
    await ignoreRejection(this.files.excludeFromBackup(this.paths.pendingDirectoryUri))
    return `${this.paths.getPendingUri(id)}/${PARTIAL_FILE_NAME}`
  }

  /** Resolves with the thumbnail's new URI. */
  async importThumbnail(id: string, cachedUri: string): Promise<string> {
    const uri = `${this.paths.getPendingUri(id)}/${THUMBNAIL_FILE_NAME}`
    await moveFromCache(this.files, cachedUri, uri)
    return uri
  }

  /** Gives the joiner's output its final name, which marks the result as complete. */
  async completeResult(output: JoinedVideo): Promise<JoinedVideo> {
    const directoryUri = this.paths.getPendingUri(output.id)
    const fileUri = `${directoryUri}/${formatVideoFileName(new Date(output.createdAt))}`
    const result = { ...output, fileUri }
    await this.directories.writeSidecar(directoryUri, result)
    await this.files.move(output.fileUri, fileUri)
    return result
  }

  deleteResult(id: string): Promise<void> {
    return this.files.delete(this.paths.getPendingUri(id))
  }

  private async loadResult(id: string): Promise<JoinedVideo | null> {
    const result = await this.directories.readVideo(this.paths.getPendingUri(id))
    if (!result) await this.deleteResult(id)
    return result
  }
}
