import { clamp, getTrackX, type Track } from '../lib/track'
import { getTrimmedMs, MIN_TRIM_MS } from './model'
import type { Trim } from './rules'

export type TrimEdge = keyof Trim

/** In points. Handles lie outside the selected range, so they touch but never overlap. */
export const HANDLE_WIDTH = 22
/** Added on each side of a handle, for a 44-point target. */
export const HANDLE_HIT_SLOP = 11

/** Moves `edge` as close to `timeMs` as a valid trim allows. */
export function moveEdge(trim: Trim, edge: TrimEdge, timeMs: number, durationMs: number): Trim {
  'worklet'
  const { startMs, endMs } = trim
  return edge === 'startMs'
    ? { startMs: clamp(timeMs, 0, endMs - MIN_TRIM_MS), endMs }
    : { startMs, endMs: clamp(timeMs, startMs + MIN_TRIM_MS, durationMs) }
}

/**
 * Sets `edge` to exactly `timeMs`. When that crosses the other edge, the other edge is reset to the
 * clip's boundary. Returns null when the trim would be shorter than `MIN_TRIM_MS`.
 */
export function markEdge(
  trim: Trim,
  edge: TrimEdge,
  timeMs: number,
  durationMs: number
): Trim | null {
  const markedTrim =
    edge === 'startMs'
      ? { startMs: timeMs, endMs: timeMs > trim.endMs ? durationMs : trim.endMs }
      : { startMs: timeMs < trim.startMs ? 0 : trim.startMs, endMs: timeMs }
  return getTrimmedMs(markedTrim) >= MIN_TRIM_MS ? markedTrim : null
}

/** The handle under a touch at `x` on `track`. Overlapping targets are split at their midpoint. */
export function findHandle(track: Track, trim: Trim, x: number): TrimEdge | null {
  'worklet'
  const startDistance = Math.abs(x - (getTrackX(track, trim.startMs) - HANDLE_WIDTH / 2))
  const endDistance = Math.abs(x - (getTrackX(track, trim.endMs) + HANDLE_WIDTH / 2))
  if (Math.min(startDistance, endDistance) > HANDLE_WIDTH / 2 + HANDLE_HIT_SLOP) return null
  return startDistance <= endDistance ? 'startMs' : 'endMs'
}

/** True when `edge` is at the clip's boundary, or the trim has its minimum length. */
export function isEdgeAtLimit(trim: Trim, edge: TrimEdge, durationMs: number): boolean {
  return trim[edge] === 0 || trim[edge] === durationMs || getTrimmedMs(trim) === MIN_TRIM_MS
}
