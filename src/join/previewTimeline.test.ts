import { buildDraft } from '../../test/storage/support/buildDraft'
import { getClipGain, getMusicCue, getOutputMs, getSourcePosition } from './previewTimeline'
import { createJoinRequest } from './request'

/** 4 s and 6 s. */
const { clips } = createJoinRequest(
  buildDraft({ startMs: 1000, endMs: 5000 }, { startMs: 3000, endMs: 9000 })
)
const silentClips = clips.map((clip) => ({ ...clip, isAudible: false }))
const music = {
  uri: 'song.mp3',
  startMs: 1000,
  endMs: null,
  isLooping: false,
  hasFadeOut: false,
  volume: 1
}
const TRACK_END_MS = 7000

describe.each([
  [0, 0, 1000],
  [3999, 0, 4999],
  [4000, 1, 3000],
  [10_000, 1, 9000]
])('output position %i, in clip %i at %i', (outputMs, clipIndex, sourceMs) => {
  test('getSourcePosition', () => {
    expect(getSourcePosition(clips, outputMs)).toEqual({ clipIndex, sourceMs })
  })

  test('getOutputMs', () => {
    expect(getOutputMs(clips, { clipIndex, sourceMs })).toBe(outputMs)
  })
})

describe('getMusicCue', () => {
  test.each([
    ['starts at the start point', {}, 0, { loopIndex: 0, sourceMs: 1000, gain: 1 }],
    ['is silent after the music ends', {}, 6000, null],
    [
      'loops to the start point',
      { isLooping: true },
      6500,
      { loopIndex: 1, sourceMs: 1500, gain: 1 }
    ],
    [
      'fades before the music ends',
      { hasFadeOut: true },
      5000,
      { loopIndex: 0, sourceMs: 6000, gain: 0.5 }
    ],
    [
      'fades a loop before the output ends',
      { isLooping: true, hasFadeOut: true },
      9500,
      { loopIndex: 1, sourceMs: 4500, gain: 0.25 }
    ],
    ['is silent where a loop outlasts its audio', { isLooping: true, endMs: 8000 }, 6500, null],
    ['is silent when the start point has no audio', { isLooping: true, startMs: 7000 }, 0, null]
  ])('%s', (_description, overrides, outputMs, expected) => {
    const request = { clips: silentClips, music: { ...music, ...overrides } }
    expect(getMusicCue(request, TRACK_END_MS, outputMs)).toEqual(expected)
  })
})

test('the gains of a mix sum to 1', () => {
  const request = { clips, music: { ...music, volume: 0.25 } }
  expect(getClipGain(request)).toBe(0.8)
  expect(getMusicCue(request, TRACK_END_MS, 0)?.gain).toBeCloseTo(0.2)
})

test('clips have full gain without music', () => {
  expect(getClipGain({ clips, music: null })).toBe(1)
})
