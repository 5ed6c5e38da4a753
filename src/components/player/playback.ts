import type { Store } from '../../lib/store'
import type { TimeRange } from '../../lib/track'

export const TIME_UPDATE_INTERVAL_MS = 50

export interface PlaybackState {
  /** The part that plays. A paused position may lie outside it. */
  range: TimeRange
  /** Changes on every time update and every frame of a drag, so no component selects it directly. */
  positionMs: number
  /** Stays true while the player buffers. */
  isPlaying: boolean
  isScrubbing: boolean
  hasFailed: boolean
}

/** What the playback controls need from a player. */
export interface Playback extends Store<PlaybackState> {
  togglePlaying(): void
  pause(): void
  seek(positionMs: number): void
  /** Pauses, and optimizes for frequent seeks until `endScrub`. */
  beginScrub(): void
  endScrub(): void
}

export function createPlaybackState({ startMs, endMs }: TimeRange): PlaybackState {
  return {
    range: { startMs, endMs },
    positionMs: startMs,
    isPlaying: false,
    isScrubbing: false,
    hasFailed: false
  }
}
