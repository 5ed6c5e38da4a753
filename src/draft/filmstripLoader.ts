import { ignoreRejection } from '../lib/promises'
import type { Services } from '../services'
import type { DraftClip } from './model'

export const FILMSTRIP_FRAME_COUNT = 6

/** Concurrent requests. Each one occupies a decoder. */
const BATCH_SIZE = 3

/** In pixels. */
const FRAME_MAX_EDGE = 256

/** One URI per finished cell, from the left. Null for a frame that could not be decoded. */
export type FrameUris = readonly (string | null)[]

/** Creates evenly spaced thumbnails of a clip in batches, and owns their files. Starts paused. */
export class FilmstripLoader {
  private frameUris: FrameUris = []
  private isPaused = true
  private isLoading = false
  private isDisposed = false

  constructor(
    private readonly services: Pick<Services, 'files' | 'joiner'>,
    private readonly clip: Pick<DraftClip, 'sourceUri' | 'durationMs'>,
    private readonly onChange: (frameUris: FrameUris) => void
  ) {}

  /** Pausing lets the current batch finish and requests no further one. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused
    if (!this.isLoading && this.shouldLoadFrame()) void this.loadFrames()
  }

  /** Deletes every thumbnail, including those that are still being created. */
  dispose(): void {
    this.isDisposed = true
    this.deleteFrames(this.frameUris)
  }

  private shouldLoadFrame(): boolean {
    return !this.isPaused && !this.isDisposed && this.frameUris.length < FILMSTRIP_FRAME_COUNT
  }

  private async loadFrames(): Promise<void> {
    this.isLoading = true
    const resumeIdleWork = this.services.joiner.suspendIdleWork()
    while (this.shouldLoadFrame()) {
      const uris = await this.createBatch(this.frameUris.length)
      if (this.isDisposed) {
        this.deleteFrames(uris)
      } else {
        this.frameUris = [...this.frameUris, ...uris]
        this.onChange(this.frameUris)
      }
    }
    resumeIdleWork()
    this.isLoading = false
  }

  private createBatch(firstCellIndex: number): Promise<FrameUris> {
    const length = Math.min(BATCH_SIZE, FILMSTRIP_FRAME_COUNT - firstCellIndex)
    return Promise.all(
      Array.from({ length }, (_, offset) => this.createFrame(firstCellIndex + offset))
    )
  }

  /** Any frame within the cell is acceptable, so the joiner can usually decode a single keyframe. */
  private createFrame(cellIndex: number): Promise<string | null> {
    const cellMs = this.clip.durationMs / FILMSTRIP_FRAME_COUNT
    const centerMs = Math.round((cellIndex + 0.5) * cellMs)
    const options = { maxEdge: FRAME_MAX_EDGE, toleranceMs: Math.floor(cellMs / 2) }
    return this.services.joiner.thumbnail(this.clip.sourceUri, centerMs, options).catch(() => null)
  }

  private deleteFrames(uris: FrameUris): void {
    for (const uri of uris) {
      if (uri) void ignoreRejection(this.services.files.delete(uri))
    }
  }
}
