// The functions marked 'worklet' also run on the UI thread, in gestures and animated styles.

/** The resolution of the times that the screens show. */
const RESOLUTION_MS = 100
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

/** Rounded to `RESOLUTION_MS`, except that the end of the track gives exactly `durationMs`. */
export function getTrackTimeMs(track: Track, x: number): number {
  'worklet'
  if (x <= 0) return 0
  if (x >= track.width) return track.durationMs
  const timeMs = (x / track.width) * track.durationMs
  return Math.min(track.durationMs, Math.round(timeMs / RESOLUTION_MS) * RESOLUTION_MS)
}

/** The change of one screen reader swipe, in whole tenths of a second. */
export function getAdjustStepMs({ durationMs }: Track): number {
  const tenthCount = Math.round(durationMs / ADJUST_STEP_COUNT / RESOLUTION_MS)
  return Math.max(1, tenthCount) * RESOLUTION_MS
}
