import { z } from 'zod'

import { formatDuration, formatTimecode } from '../lib/time'
import {
  type Draft,
  type DraftClip,
  getClipLabel,
  getTotalMs,
  MAX_TOTAL_MS,
  MIN_CLIP_COUNT,
  MIN_TRIM_MS,
  type SourceProblem,
  type SourceProblems
} from './model'

export type Trim = Pick<DraftClip, 'startMs' | 'endMs'>

const SOURCE_PROBLEM_TEXTS: Record<SourceProblem, string> = {
  missing: 'is missing. Remove it and add it again.',
  unreadable: 'is damaged, not fully downloaded or not a video. Remove it or add it again.',
  unsupported: 'is in a format this device can’t play. Remove it or add another copy.'
}

export function describeSourceProblem(clipLabel: string, problem: SourceProblem): string {
  return `${clipLabel} ${SOURCE_PROBLEM_TEXTS[problem]}`
}

/** Reports at most one issue about the range, whose path is the field to correct. */
export function createTrimSchema(durationMs: number): z.ZodType<Trim, Trim> {
  return z
    .object({ startMs: z.int().nonnegative(), endMs: z.int() })
    .superRefine(({ startMs, endMs }, context) => {
      const addIssue = (field: keyof Trim, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message })
      const pastEndMessage = `The clip ends at ${formatTimecode(durationMs)}`
      if (startMs >= durationMs) addIssue('startMs', pastEndMessage)
      else if (endMs > durationMs) addIssue('endMs', pastEndMessage)
      else if (endMs <= startMs) addIssue('endMs', 'End must be after start')
      else if (endMs - startMs < MIN_TRIM_MS) addIssue('endMs', 'Keep at least 0.5 seconds')
    })
}

export const MISSING_MP3_MESSAGE =
  'The MP3 file is missing. Pick it again or choose another soundtrack.'

/** True when the draft holds an MP3 that can be played, whether or not it is selected. */
export function hasUsableAudioFile(draft: Draft, problems: SourceProblems): boolean {
  return draft.audioFileUri !== null && !problems[draft.audioFileUri]
}

export function isSoundtrackMissing(draft: Draft, problems: SourceProblems): boolean {
  return draft.audioMode === 'file' && !hasUsableAudioFile(draft, problems)
}

/** Unlike a join, a preview accepts a single clip and any total duration. */
export function canPreview(draft: Draft, problems: SourceProblems): boolean {
  const areClipsUsable = draft.clips.every((clip) => !problems[clip.sourceUri])
  return draft.clips.length > 0 && areClipsUsable && !isSoundtrackMissing(draft, problems)
}

/** The sentence that says why `draft` cannot be joined, or null when it can. */
export function getJoinBlocker(draft: Draft, problems: SourceProblems): string | null {
  if (draft.clips.length < MIN_CLIP_COUNT) return `Add at least ${MIN_CLIP_COUNT} videos`
  for (const clip of draft.clips) {
    const problem = problems[clip.sourceUri]
    if (problem) return describeSourceProblem(getClipLabel(clip), problem)
    if (!createTrimSchema(clip.durationMs).safeParse(clip).success) {
      return `${getClipLabel(clip)} needs a new start and end. Trim it again.`
    }
  }
  if (isSoundtrackMissing(draft, problems)) return MISSING_MP3_MESSAGE
  const excessMs = getTotalMs(draft) - MAX_TOTAL_MS
  if (excessMs > 0) {
    const excess = formatDuration(Math.ceil(excessMs / 1000) * 1000)
    return `A joined video can last up to 30 minutes. Trim ${excess} more.`
  }
  return null
}
