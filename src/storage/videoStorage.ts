import { ignoreRejection } from '../lib/promises'
import type { Services } from '../services'
import type { StoragePaths } from './paths'
import type { JoinedVideo } from './schemas'
import { decodeVideo, encodeVideo, relocateVideo, type VideoDirectories } from './videoDirectories'

const KEY_PREFIX = 'video:'

/** Keyed by video id. An invalid record maps to null. */
export type VideoRecords = Map<string, JoinedVideo | null>

export interface DirectoryScan {
  /** Videos that have a directory but no valid record. */
  recoveredVideos: JoinedVideo[]
  /** Videos that have a record but no directory. */
  missingIds: Set<string>
  /** False when a directory without a valid record could not be read. */
  isComplete: boolean
}

/** Saved videos: one directory in `videos/` and one record each. */
export class VideoStorage {
  constructor(
    private readonly services: Services,
    private readonly paths: StoragePaths,
    private readonly directories: VideoDirectories
  ) {}

  async readRecords(): Promise<VideoRecords> {
    const { keyValue } = this.services
    const keys = (await keyValue.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX))
    const texts = await keyValue.getItems(keys)
    return new Map(
      keys.map((key, index) => {
        const id = key.slice(KEY_PREFIX.length)
        return [id, decodeVideo(texts[index] ?? '', this.paths.getSavedUri(id))]
      })
    )
  }

  /** Compares `videos/` with `records`. Rejects, before any write, when it cannot be listed. */
  async scanDirectories(records: VideoRecords): Promise<DirectoryScan> {
    const entries = await this.services.files.listDirectory(this.paths.videosDirectoryUri)
    const directoryIds = new Set(
      entries.filter((entry) => entry.isDirectory).map(({ name }) => name)
    )
    const missingIds = new Set([...records.keys()].filter((id) => !directoryIds.has(id)))
    const recoveredVideos: JoinedVideo[] = []
    let isComplete = true
    for (const id of directoryIds) {
      if (records.get(id)) continue
      try {
        const video = await this.recoverVideo(id, records.has(id))
        if (video) recoveredVideos.push(video)
      } catch {
        isComplete = false
      }
    }
    return { recoveredVideos, missingIds, isComplete }
  }

  /** Moves an unsaved result to `videos/` and writes its record. A rejection leaves it unsaved. */
  async saveVideo(result: JoinedVideo): Promise<JoinedVideo> {
    const { files } = this.services
    const pendingUri = this.paths.getPendingUri(result.id)
    const savedUri = this.paths.getSavedUri(result.id)
    const video = relocateVideo(result, savedUri)
    await files.createDirectory(this.paths.videosDirectoryUri)
    await this.directories.writeSidecar(pendingUri, result)
    await files.move(pendingUri, savedUri)
    try {
      await this.writeRecord(video)
    } catch (writeError) {
      try {
        await files.move(savedUri, pendingUri)
      } catch {
        // The directory stays in `videos/`, so the video is saved: the next launch restores its record.
        return video
      }
      throw writeError
    }
    return video
  }

  async updateVideo(video: JoinedVideo): Promise<void> {
    await this.writeRecord(video)
    await this.directories.writeSidecar(this.paths.getSavedUri(video.id), video)
  }

  /** The directory goes first, because a launch restores a directory that has no record. */
  async deleteVideo(id: string): Promise<void> {
    await this.services.files.delete(this.paths.getSavedUri(id))
    await this.services.keyValue.removeItem(KEY_PREFIX + id)
  }

  private writeRecord(video: JoinedVideo): Promise<void> {
    return this.services.keyValue.setItem(KEY_PREFIX + video.id, encodeVideo(video))
  }

  /** An invalid record may be a later release's, so it is never overwritten here. */
  private async recoverVideo(id: string, hasInvalidRecord: boolean): Promise<JoinedVideo | null> {
    const video = await this.directories.readVideo(this.paths.getSavedUri(id))
    if (!video) return null
    const isProbed = video.durationMs > 0
    if (isProbed && !hasInvalidRecord) await ignoreRejection(this.writeRecord(video))
    return video
  }
}
