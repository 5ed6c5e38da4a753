import { getMusicCue } from '../../join/previewTimeline'
import type { JoinRequest } from '../../services/joiner'
import type { RangePlayer } from '../player/RangePlayer'

/** A seek is audible, so less drift than this is not corrected. */
const MAX_DRIFT_MS = 150
/** Lets a player whose seeks take longer than `MAX_DRIFT_MS` play between corrections. */
const MIN_CORRECTION_INTERVAL_MS = 3000

/** Makes the music's player follow the position of the picture. */
export class MusicSync {
  /** The output position and loop of the last start or correction. Null while stopped. */
  private lastSync: { outputMs: number; loopIndex: number } | null = null

  /** `trackEndMs` is where the audio track of the music's source ends. */
  constructor(
    private readonly player: RangePlayer,
    private readonly request: JoinRequest,
    private readonly trackEndMs: number
  ) {}

  /** Call on each time update of the picture. */
  followPosition(outputMs: number): void {
    const cue = getMusicCue(this.request, this.trackEndMs, outputMs)
    if (!cue) return this.stop()

    // The read must precede `setVolume`: two volume changes that are pending at the same time on
    // Android keep reapplying each other through ExoPlayer's volume listener.
    const hasDrifted = Math.abs(this.player.readPositionMs() - cue.sourceMs) > MAX_DRIFT_MS
    this.player.setVolume(cue.gain)

    if (this.lastSync?.loopIndex === cue.loopIndex) {
      const canCorrect =
        this.player.getState().isPlaying &&
        outputMs - this.lastSync.outputMs >= MIN_CORRECTION_INTERVAL_MS
      if (!hasDrifted || !canCorrect) return
    }
    this.lastSync = { outputMs, loopIndex: cue.loopIndex }
    if (hasDrifted) this.player.seek(cue.sourceMs)
    this.player.play()
  }

  /** Seeks the stopped player, so that it can start at `outputMs` without a delay. */
  preloadPosition(outputMs: number): void {
    const cue = getMusicCue(this.request, this.trackEndMs, outputMs)
    if (cue) this.player.seek(cue.sourceMs)
  }

  stop(): void {
    this.lastSync = null
    this.player.pause()
  }
}
