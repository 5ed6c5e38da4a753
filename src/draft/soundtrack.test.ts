import { buildDraft } from '../../test/storage/support/buildDraft'
import { selectClipAudio, selectOriginalAudio, setAudioFile, setMusicOptions } from './edits'
import {
  canMixClipAudio,
  describeSoundtrack,
  getClipAudioBlocker,
  getSongStartRange
} from './soundtrack'

function addMp3(draft, overrides = {}) {
  return setAudioFile(draft, { uri: 'a.mp3', name: 'song.mp3', durationMs: 20_000, ...overrides })
}

const draft = buildDraft({}, {})
const silentDraft = buildDraft({ hasAudio: false }, { isMuted: true })

test.each([
  ['Keep original audio', draft],
  ['Use audio of clip 2', selectClipAudio(draft, 'b')],
  ['song.mp3', addMp3(draft)],
  ['MP3 file', addMp3(draft, { name: null })]
])('describeSoundtrack gives "%s"', (expected, input) => {
  expect(describeSoundtrack(input)).toBe(expected)
})

describe('getClipAudioBlocker', () => {
  test('rejects a clip without audio', () => {
    expect(getClipAudioBlocker(silentDraft.clips[0], {})).toBe('This clip has no sound')
  })

  test('rejects a missing clip', () => {
    expect(getClipAudioBlocker(draft.clips[0], { 'a.mp4': 'missing' })).toMatch('can’t be played')
  })

  test('accepts a muted clip', () => {
    expect(getClipAudioBlocker(silentDraft.clips[1], {})).toBeNull()
  })
})

test.each([
  ['the original audio', false, draft],
  ['music over audible clips', true, addMp3(draft)],
  ['music over silent clips', false, addMp3(silentDraft)],
  ['the option already on', true, setMusicOptions(addMp3(silentDraft), { keepClipAudio: true })]
])('canMixClipAudio with %s is %s', (_description, expected, input) => {
  expect(canMixClipAudio(input)).toBe(expected)
})

describe('getSongStartRange', () => {
  test.each([
    [1400, null],
    [20_000, { maxMs: 19_000, stepMs: 1000 }],
    [36_000_000, { maxMs: 35_999_000, stepMs: 10_000 }]
  ])('for an MP3 of %d ms is %j', (durationMs, expected) => {
    expect(getSongStartRange(addMp3(draft, { durationMs }), {})).toEqual(expected)
  })

  test('is null when the MP3 is not selected', () => {
    expect(getSongStartRange(selectOriginalAudio(addMp3(draft)), {})).toBeNull()
  })

  test('is null when the MP3 is missing', () => {
    expect(getSongStartRange(addMp3(draft), { 'a.mp3': 'missing' })).toBeNull()
  })
})
