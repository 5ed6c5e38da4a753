import { getMaxAudioFileStartMs } from './edits'
import { type Draft, type DraftClip, findClip, type SourceProblems } from './model'
import { hasUsableAudioFile } from './rules'

/** The slider's cost grows with its step count, so an MP3 longer than an hour gets larger steps. */
const MAX_SONG_START_STEP_COUNT = 3600

export function getClipAudioLabel(clip: DraftClip): string {
  return `Use audio of clip ${clip.order + 1}`
}

export function describeSoundtrack(draft: Draft): string {
  if (draft.audioMode === 'file') return draft.audioFileName ?? 'MP3 file'
  const clip = findClip(draft, draft.audioClipId)
  return clip ? getClipAudioLabel(clip) : 'Keep original audio'
}

/** The text that says why `clip` cannot be the soundtrack, or null when it can. */
export function getClipAudioBlocker(clip: DraftClip, problems: SourceProblems): string | null {
  if (problems[clip.sourceUri]) return 'This clip can’t be played'
  return clip.hasAudio ? null : 'This clip has no sound'
}

/** Stays true while `keepClipAudio` is set, because `musicVolume` then still applies. */
export function canMixClipAudio(draft: Draft): boolean {
  const hasAudibleClip = draft.clips.some((clip) => clip.hasAudio && !clip.isMuted)
  return draft.audioMode !== 'original' && (hasAudibleClip || draft.keepClipAudio)
}

/** The values offered for `audioFileStartMs`, in whole seconds, or null when there is no choice. */
export function getSongStartRange(
  draft: Draft,
  problems: SourceProblems
): { maxMs: number; stepMs: number } | null {
  if (draft.audioMode !== 'file' || !hasUsableAudioFile(draft, problems)) return null
  const maxSeconds = Math.floor(getMaxAudioFileStartMs(draft) / 1000)
  if (maxSeconds === 0) return null
  const stepSeconds = Math.ceil(maxSeconds / MAX_SONG_START_STEP_COUNT)
  return { maxMs: maxSeconds * 1000, stepMs: stepSeconds * 1000 }
}
