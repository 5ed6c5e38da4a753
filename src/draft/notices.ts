import { formatCount } from '../lib/text'
import { JoinError } from '../services/joiner'
import type { RemovedClip } from './edits'
import { getClipLabel, MAX_CLIP_COUNT } from './model'

export interface DraftNotice {
  tone: 'info' | 'warning' | 'danger'
  message: string
  /** Set while the notice offers Undo. The clip's files are kept for as long. */
  removedClip?: RemovedClip
}

/** The picked videos that did not become clips, by cause. */
export interface SkippedCounts {
  surplusCount: number
  tooShortCount: number
  failedCount: number
}

export const MAX_CLIPS_MESSAGE = `Maximum ${MAX_CLIP_COUNT} videos`

export const PICKER_FAILED_NOTICE: DraftNotice = {
  tone: 'danger',
  message:
    'Those videos couldn’t be added. Check that they are downloaded from iCloud or your cloud storage and that you have free space, then try again.'
}

export const DRAFT_REBUILT_NOTICE: DraftNotice = {
  tone: 'warning',
  message: 'Your clips were recovered, but not their edits. Check the order, trims and soundtrack.'
}

export function createSkippedNotice(counts: SkippedCounts): DraftNotice | null {
  const causes: [number, string][] = [
    [counts.surplusCount, `${MAX_CLIPS_MESSAGE}.`],
    [counts.tooShortCount, 'A clip must last at least 0.5 seconds.'],
    [counts.failedCount, 'Free up some space and try again.']
  ]
  const sentences = causes
    .filter(([count]) => count > 0)
    .map(
      ([count, cause]) =>
        `${formatCount(count, 'video')} ${count === 1 ? 'was' : 'were'} skipped. ${cause}`
    )
  return sentences.length > 0 ? { tone: 'warning', message: sentences.join(' ') } : null
}

export function createRemovalNotice(removedClip: RemovedClip): DraftNotice {
  const removal = `${getClipLabel(removedClip.clip)} removed.`
  if (!removedClip.wasSoundtrack) return { tone: 'info', message: removal, removedClip }
  return {
    tone: 'warning',
    message: `${removal} It was the soundtrack, so each clip keeps its original audio.`,
    removedClip
  }
}

export function describeAudioError(error: unknown): string {
  return error instanceof JoinError
    ? 'Audio file not supported'
    : 'That file couldn’t be added. Check that it is downloaded and that you have free space.'
}
