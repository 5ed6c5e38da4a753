import * as fc from 'fast-check'

import type { JoinClip, JoinMusic, JoinRequest } from '../../src/services/joiner'

/** The defaults describe the whole of a default `generateVideo` fixture. */
export function createClip(uri: string, overrides: Partial<JoinClip> = {}): JoinClip {
  return {
    uri,
    width: 320,
    height: 180,
    startMs: 0,
    endMs: 2000,
    rotation: 0,
    isAudible: true,
    ...overrides
  }
}

export function createMusic(uri: string, overrides: Partial<JoinMusic> = {}): JoinMusic {
  return {
    uri,
    startMs: 0,
    endMs: null,
    isLooping: false,
    hasFadeOut: false,
    volume: 1,
    ...overrides
  }
}

export function createRequest(clips: JoinClip[], music: JoinMusic | null = null): JoinRequest {
  return { clips, music }
}

const arbitraryEdge = fc.integer({ min: 16, max: 8192 })

const arbitraryClip = fc
  .record({
    width: arbitraryEdge,
    height: arbitraryEdge,
    startMs: fc.nat(3_600_000),
    durationMs: fc.integer({ min: 500, max: 360_000 }),
    rotation: fc.constantFrom(0, 90, 180, 270),
    isAudible: fc.boolean()
  })
  .map(({ durationMs, ...clip }) =>
    createClip('clip.mp4', { ...clip, endMs: clip.startMs + durationMs })
  )

export const arbitraryClips = fc.array(arbitraryClip, { minLength: 2, maxLength: 5 })
