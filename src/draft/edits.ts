import { countFreeSlots, type Draft, type DraftClip, findClip, MIN_TRIM_MS } from './model'
import { createTrimSchema } from './rules'

export type ClipChanges = Partial<Pick<DraftClip, 'startMs' | 'endMs' | 'isMuted' | 'rotation'>>

export type MusicOptions = Partial<
  Pick<Draft, 'loopAudio' | 'fadeOutAudio' | 'keepClipAudio' | 'musicVolume'>
>

export interface AudioFile {
  uri: string
  name: string | null
  durationMs: number
}

export interface RemovedClip {
  /** Its `order` is the index that it was removed from. */
  clip: DraftClip
  wasSoundtrack: boolean
}

function setClips(draft: Draft, clips: DraftClip[]): Draft {
  return { ...draft, clips: clips.map((clip, order) => ({ ...clip, order })) }
}

function insertClip(draft: Draft, clip: DraftClip, index: number): Draft {
  const others = draft.clips.filter(({ id }) => id !== clip.id)
  return setClips(draft, [...others.slice(0, index), clip, ...others.slice(index)])
}

/** Appends as many of `clips` as fit. */
export function addClips(draft: Draft, clips: DraftClip[]): Draft {
  return setClips(draft, [...draft.clips, ...clips.slice(0, countFreeSlots(draft))])
}

export function moveClip(draft: Draft, clipId: string, targetIndex: number): Draft {
  const clip = findClip(draft, clipId)
  return clip ? insertClip(draft, clip, Math.max(0, targetIndex)) : draft
}

export function removeClip(draft: Draft, clipId: string): Draft {
  const remainingClips = draft.clips.filter(({ id }) => id !== clipId)
  return setClips(draft.audioClipId === clipId ? selectOriginalAudio(draft) : draft, remainingClips)
}

/** A soundtrack that the user selected after the removal is kept. */
export function restoreClip(draft: Draft, { clip, wasSoundtrack }: RemovedClip): Draft {
  if (countFreeSlots(draft) === 0) return draft
  const restored = insertClip(draft, clip, clip.order)
  return wasSoundtrack && draft.audioMode === 'original'
    ? selectClipAudio(restored, clip.id)
    : restored
}

/** Throws a `ZodError` when `changes` would leave an invalid trim. */
export function updateClip(draft: Draft, clipId: string, changes: ClipChanges): Draft {
  const clip = findClip(draft, clipId)
  if (!clip) return draft
  const updated = { ...clip, ...changes }
  createTrimSchema(clip.durationMs).parse(updated)
  return insertClip(draft, updated, clip.order)
}

export function setThumbnail(draft: Draft, clipId: string, thumbnailUri: string): Draft {
  const clip = findClip(draft, clipId)
  return clip ? insertClip(draft, { ...clip, thumbnailUri }, clip.order) : draft
}

export function selectOriginalAudio(draft: Draft): Draft {
  return { ...draft, audioMode: 'original', audioClipId: null }
}

export function selectClipAudio(draft: Draft, clipId: string): Draft {
  if (!findClip(draft, clipId)?.hasAudio) return draft
  return { ...draft, audioMode: 'clip', audioClipId: clipId }
}

/** Returns to the MP3 that was picked earlier, if any. */
export function selectFileAudio(draft: Draft): Draft {
  return draft.audioFileUri ? { ...draft, audioMode: 'file', audioClipId: null } : draft
}

export function setAudioFile(draft: Draft, file: AudioFile): Draft {
  return selectFileAudio({
    ...draft,
    audioFileUri: file.uri,
    audioFileName: file.name,
    audioFileDurationMs: file.durationMs,
    audioFileStartMs: 0
  })
}

/** The latest start that leaves `MIN_TRIM_MS` of the MP3. */
export function getMaxAudioFileStartMs(draft: Draft): number {
  return Math.max(0, (draft.audioFileDurationMs ?? 0) - MIN_TRIM_MS)
}

export function setAudioFileStart(draft: Draft, startMs: number): Draft {
  const clampedMs = Math.min(Math.max(0, Math.round(startMs)), getMaxAudioFileStartMs(draft))
  return { ...draft, audioFileStartMs: clampedMs }
}

export function setMusicOptions(draft: Draft, options: MusicOptions): Draft {
  return { ...draft, ...options }
}
