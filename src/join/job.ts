import { type Draft, getClipLabel } from '../draft/model'
import { describeSourceProblem } from '../draft/rules'
import { formatCount } from '../lib/text'
import type { JoinErrorCode } from '../services/joiner'

export interface JoinJob {
  id: string
  status: 'idle' | 'running' | 'succeeded' | 'failed' | 'cancelled'
  /** From 0 to 1. */
  progress: number
  outputUri: string | null
  /** A cancelled job has `cancelled` when the user stopped it, and otherwise `backgrounded`. */
  errorCode: JoinErrorCode | null
  /** The sentence for `errorCode`. */
  errorMessage: string | null
  /** Null until enough progress was made to estimate it. */
  remainingMs: number | null
}

export const IDLE_JOB: JoinJob = {
  id: '',
  status: 'idle',
  progress: 0,
  outputUri: null,
  errorCode: null,
  errorMessage: null,
  remainingMs: null
}

/** Start-up time dominates any estimate made before both of these. */
const MIN_ESTIMATE_ELAPSED_MS = 1000
const MIN_ESTIMATE_PROGRESS = 0.02

const REMAINING_STEP_SECONDS = 5

export function estimateRemainingMs(elapsedMs: number, progress: number): number | null {
  if (elapsedMs < MIN_ESTIMATE_ELAPSED_MS || progress < MIN_ESTIMATE_PROGRESS) return null
  return Math.round((elapsedMs * (1 - progress)) / progress)
}

/** Rounds coarsely, so that the text does not change with every progress event. */
export function describeRemainingTime(remainingMs: number | null): string {
  if (remainingMs === null) return 'Starting…'
  const seconds = Math.ceil(remainingMs / 1000 / REMAINING_STEP_SECONDS) * REMAINING_STEP_SECONDS
  if (seconds <= REMAINING_STEP_SECONDS) return 'A few seconds left'
  if (seconds < 60) return `About ${seconds} seconds left`
  return `About ${formatCount(Math.round(seconds / 60), 'minute')} left`
}

export function describeJoinError(
  errorCode: JoinErrorCode,
  sourceUri: string | null,
  draft: Draft
): string {
  const clip = draft.clips.find((candidate) => candidate.sourceUri === sourceUri)
  const clipLabel = clip ? getClipLabel(clip) : 'One of the clips'
  switch (errorCode) {
    case 'source_unreadable':
      return describeSourceProblem(clipLabel, 'unreadable')
    case 'source_unsupported':
      return describeSourceProblem(clipLabel, 'unsupported')
    case 'audio_unsupported':
      return 'Audio file not supported. Go back and choose another soundtrack.'
    case 'no_space':
      return 'There isn’t enough free space. Free some up, then retry.'
    case 'cancelled':
      return 'You cancelled the join. Your clips are unchanged.'
    case 'backgrounded':
      return 'Joining stopped when you left the app. Keep Reelknit open and retry.'
    case 'encoder_failed':
      return 'This device couldn’t finish the video. Close other apps, then retry.'
  }
}
