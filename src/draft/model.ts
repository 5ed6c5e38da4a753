import type { VideoInfo } from '../services/joiner'
import { DEFAULT_MUSIC_VOLUME, type Draft, type DraftClip } from '../storage/schemas'

export type { Draft, DraftClip }

export const MIN_CLIP_COUNT = 2
export const MAX_CLIP_COUNT = 5
export const MIN_TRIM_MS = 500
export const MAX_TOTAL_MS = 30 * 60 * 1000

export type SourceProblem = 'missing' | 'unreadable' | 'unsupported'

/** Keyed by the URI of a clip's source or of the MP3. Undefined for a usable source. */
export type SourceProblems = Readonly<Partial<Record<string, SourceProblem>>>

export function createDraft(id: string, createdAt: Date): Draft {
  return {
    id,
    clips: [],
    audioMode: 'original',
    audioClipId: null,
    audioFileUri: null,
    audioFileName: null,
    audioFileDurationMs: null,
    audioFileStartMs: 0,
    loopAudio: false,
    fadeOutAudio: false,
    keepClipAudio: false,
    musicVolume: DEFAULT_MUSIC_VOLUME,
    updatedAt: createdAt.toISOString()
  }
}

/** An untrimmed clip. `addClips` assigns its `order`. */
export function createClip(
  source: Pick<DraftClip, 'id' | 'sourceUri' | 'fileName' | 'thumbnailUri'>,
  { durationMs, width, height, hasAudio }: VideoInfo
): DraftClip {
  return {
    ...source,
    durationMs,
    width,
    height,
    hasAudio,
    startMs: 0,
    endMs: durationMs,
    order: 0,
    isMuted: false,
    rotation: 0
  }
}

/** False when the probe failed at import, so that the clip has no size or duration. */
export function isProbed(clip: DraftClip): boolean {
  return clip.width > 0
}

export function getTrimmedMs(clip: Pick<DraftClip, 'startMs' | 'endMs'>): number {
  return clip.endMs - clip.startMs
}

export function getTotalMs(draft: Draft): number {
  return draft.clips.reduce((totalMs, clip) => totalMs + getTrimmedMs(clip), 0)
}

export function countFreeSlots(draft: Draft): number {
  return MAX_CLIP_COUNT - draft.clips.length
}

export function findClip(draft: Draft, clipId: string | null): DraftClip | undefined {
  return draft.clips.find((clip) => clip.id === clipId)
}

/** `Clip 1` for the first clip. */
export function getClipLabel(clip: DraftClip): string {
  return `Clip ${clip.order + 1}`
}
