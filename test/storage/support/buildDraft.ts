import { addClips } from '../../../src/draft/edits'
import { createClip, createDraft, type Draft, type DraftClip } from '../../../src/draft/model'

/** A draft whose clips have the ids a, b, c… and the sources a.mp4, b.mp4, c.mp4… */
export function buildDraft(...clipOverrides: Partial<DraftClip>[]): Draft {
  const clips = clipOverrides.map(({ durationMs = 10_000, ...overrides }, index) => {
    const id = 'abcdefgh'[index]
    const source = { id, sourceUri: `${id}.mp4`, fileName: null, thumbnailUri: null }
    return {
      ...createClip(source, { durationMs, width: 1920, height: 1080, hasAudio: true }),
      ...overrides
    }
  })
  return addClips(createDraft('draft', new Date(0)), clips)
}
