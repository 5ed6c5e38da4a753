import { createTaskQueue, ignoreRejection } from '../lib/promises'
import { BaseStore } from '../lib/store'
import type { FileService } from '../services/files'
import type { VideoRecords, VideoStorage } from '../storage/videoStorage'
import { type JoinedVideo, sortNewestFirst, titleSchema } from './model'

export interface LibraryState {
  /** Newest first. */
  videos: readonly JoinedVideo[]
  /** Videos whose file is known to be gone. */
  missingIds: ReadonlySet<string>
  /** True when a read failed, so that `videos` may be incomplete. `loadVideos` retries. */
  hasLoadFailed: boolean
  /** The video that was saved last, until `dismissLastSaved`. */
  lastSavedId: string | null
}

export class LibraryStore extends BaseStore<LibraryState> {
  private readonly enqueueTask = createTaskQueue()

  constructor(
    private readonly files: FileService,
    private readonly storage: VideoStorage
  ) {
    super({ videos: [], missingIds: new Set(), hasLoadFailed: false, lastSavedId: null })
  }

  /**
   * Resolves once the recorded videos are in the state. The scan of their directories, which is slow
   * for thousands of videos, continues and precedes any later change. Never rejects.
   */
  async loadVideos(): Promise<void> {
    const records = this.enqueueTask(() => this.loadRecords())
    this.enqueueTask(async () => this.scanDirectories(await records)).catch(() =>
      this.setState({ hasLoadFailed: true })
    )
    await ignoreRejection(records)
  }

  /** Launch checks only each video's directory, so a view calls this for the videos that it shows. */
  async checkFile({ id, fileUri }: JoinedVideo): Promise<void> {
    const sizeBytes = await this.files.getFileSize(fileUri).catch(() => 0)
    if (sizeBytes === null && !this.state.missingIds.has(id)) {
      this.setState({ missingIds: new Set(this.state.missingIds).add(id) })
    }
  }

  /** A rejection leaves `result` unsaved and intact. */
  saveVideo(result: JoinedVideo, title: string): Promise<void> {
    return this.enqueueTask(async () => {
      const video = await this.storage.saveVideo({ ...result, title: titleSchema.parse(title) })
      this.setState({
        videos: sortNewestFirst([video, ...this.state.videos]),
        lastSavedId: video.id
      })
    })
  }

  /** A rejection keeps the previous title. */
  renameVideo(id: string, title: string): Promise<void> {
    return this.enqueueTask(async () => {
      const video = this.findVideo(id)
      if (!video) return
      const renamed = { ...video, title: titleSchema.parse(title) }
      await this.storage.updateVideo(renamed)
      this.setState({ videos: this.state.videos.map((item) => (item === video ? renamed : item)) })
    })
  }

  /** Deletes as many as it can. Resolves with the ids that could not be deleted. */
  deleteVideos(ids: readonly string[]): Promise<string[]> {
    return this.enqueueTask(async () => {
      const outcomes = await Promise.allSettled(ids.map((id) => this.storage.deleteVideo(id)))
      const deletedIds = new Set(ids.filter((_, index) => outcomes[index].status === 'fulfilled'))
      this.setState({ videos: this.state.videos.filter(({ id }) => !deletedIds.has(id)) })
      const failedIds = ids.filter((id) => !deletedIds.has(id))
      const failedVideos = failedIds.flatMap((id) => this.findVideo(id) ?? [])
      await Promise.all(failedVideos.map((video) => this.checkFile(video)))
      return failedIds
    })
  }

  dismissLastSaved(): void {
    this.setState({ lastSavedId: null })
  }

  private async loadRecords(): Promise<VideoRecords> {
    const records = await this.storage.readRecords()
    this.setState({
      videos: sortNewestFirst([...records.values()].filter((video) => video !== null))
    })
    return records
  }

  private async scanDirectories(records: VideoRecords): Promise<void> {
    const { recoveredVideos, missingIds, isComplete } = await this.storage.scanDirectories(records)
    this.setState({
      videos: sortNewestFirst([...this.state.videos, ...recoveredVideos]),
      missingIds: new Set([...this.state.missingIds, ...missingIds]),
      hasLoadFailed: !isComplete
    })
  }

  private findVideo(id: string): JoinedVideo | undefined {
    return this.state.videos.find((video) => video.id === id)
  }
}

export function getLibrarySizeBytes({ videos, missingIds }: LibraryState): number {
  return videos
    .filter(({ id }) => !missingIds.has(id))
    .reduce((total, { sizeBytes }) => total + sizeBytes, 0)
}
