// The functions marked 'worklet' also run on the UI thread, in gestures and animated styles.

const MIN_ADJUST_STEP_MS = 100
/** About how many screen reader swipes cross a whole track. */
const ADJUST_STEP_COUNT = 50

/** A horizontal time axis from 0 to `durationMs`. */
export interface Track {
  /** In points. 0 before the first layout. */
  width: number
  durationMs: number
}

export interface TimeRange {
  startMs: number
  endMs: number
}

export function clamp(value: number, min: number, max: number): number {
  'worklet'
  return Math.min(max, Math.max(min, value))
}

/** Points from the left edge of `track`. */
export function getTrackX(track: Track, timeMs: number): number {
  'worklet'
  return (track.width * timeMs) / track.durationMs
}

/** Whole milliseconds. An `x` outside the track gives the nearer end. */
export function getTrackTimeMs(track: Track, x: number): number {
  'worklet'
  return track.width > 0 ? Math.round(clamp(x / track.width, 0, 1) * track.durationMs) : 0
}

/** The change of one screen reader swipe, in whole tenths of a second. */
export function getAdjustStepMs({ durationMs }: Track): number {
  const tenthCount = Math.round(durationMs / ADJUST_STEP_COUNT / MIN_ADJUST_STEP_MS)
  return Math.max(1, tenthCount) * MIN_ADJUST_STEP_MS
}
