import type { FileService } from '../services/files'

/** The directory layout, resolved against this launch's container path. See docs/storage.md. */
export class StoragePaths {
  readonly draftDirectoryUri: string
  readonly pendingDirectoryUri: string
  readonly videosDirectoryUri: string
  /** Emptied at launch. */
  readonly temporaryDirectoryUri: string

  constructor(private readonly files: FileService) {
    this.draftDirectoryUri = this.resolvePath('draft')
    this.pendingDirectoryUri = this.resolvePath('pending')
    this.videosDirectoryUri = this.resolvePath('videos')
    this.temporaryDirectoryUri = `${files.cacheDirectoryUri}/temporary`
  }

  getPendingUri(videoId: string): string {
    return `${this.pendingDirectoryUri}/${videoId}`
  }

  getSavedUri(videoId: string): string {
    return `${this.videosDirectoryUri}/${videoId}`
  }

  resolvePath(relativePath: string): string {
    return `${this.files.documentDirectoryUri}/${relativePath}`
  }
}

export function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1)
}
