import { ignoreRejection } from '../lib/promises'
import type { FileService } from '../services/files'
import type { StoragePaths } from './paths'
import type { JoinedVideo } from './schemas'
import { formatVideoFileName, THUMBNAIL_FILE_NAME, type VideoDirectories } from './videoDirectories'

/** Running joins and unsaved results, in `pending/<id>/`. The sidecar marks a result as complete. */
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
  async createOutputUri(id: string, createdAt: Date): Promise<string> {
    await this.files.createDirectory(this.paths.getPendingUri(id))
    await ignoreRejection(this.files.excludeFromBackup(this.paths.pendingDirectoryUri))
    return `${this.paths.getPendingUri(id)}/${formatVideoFileName(createdAt)}`
  }

  /** Resolves with the thumbnail's new URI. */
  async importThumbnail(id: string, cachedUri: string): Promise<string> {
    const uri = `${this.paths.getPendingUri(id)}/${THUMBNAIL_FILE_NAME}`
    await this.files.move(cachedUri, uri)
    return uri
  }

  completeResult(video: JoinedVideo): Promise<void> {
    return this.directories.writeSidecar(this.paths.getPendingUri(video.id), video)
  }

  deleteResult(id: string): Promise<void> {
    return this.files.delete(this.paths.getPendingUri(id))
  }

  private async loadResult(id: string): Promise<JoinedVideo | null> {
    const contents = await this.directories.readContents(this.paths.getPendingUri(id))
    if (contents?.hasSidecar) return contents.video
    await this.deleteResult(id)
    return null
  }
}
