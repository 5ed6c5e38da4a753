import { buildDraft } from '../../test/storage/support/buildDraft'
import {
  moveClip,
  removeClip,
  restoreClip,
  selectClipAudio,
  setAudioFile,
  setAudioFileStart,
  updateClip
} from './edits'

const MP3 = { uri: 'song.mp3', name: 'song.mp3', durationMs: 20_000 }

test('a draft holds at most five clips', () => {
  expect(buildDraft({}, {}, {}, {}, {}, {}).clips).toHaveLength(5)
})

test('moving a clip renumbers every clip', () => {
  expect(moveClip(buildDraft({}, {}, {}), 'a', 2).clips).toMatchObject([
    { id: 'b', order: 0 },
    { id: 'c', order: 1 },
    { id: 'a', order: 2 }
  ])
})

test('removing the soundtrack clip reverts to the original audio', () => {
  const draft = selectClipAudio(buildDraft({}, {}), 'b')
  expect(removeClip(draft, 'b')).toMatchObject({ audioMode: 'original', audioClipId: null })
})

test('restoring a clip restores its index, its trim and the soundtrack', () => {
  const draft = selectClipAudio(buildDraft({}, { startMs: 700 }, {}), 'b')
  expect(
    restoreClip(removeClip(draft, 'b'), { clip: draft.clips[1], wasSoundtrack: true })
  ).toEqual(draft)
})

test('restoring a clip keeps a soundtrack that was selected after the removal', () => {
  const draft = selectClipAudio(buildDraft({}, {}), 'b')
  const edited = setAudioFile(removeClip(draft, 'b'), MP3)
  expect(restoreClip(edited, { clip: draft.clips[1], wasSoundtrack: true }).audioMode).toBe('file')
})

test('a clip without audio cannot be the soundtrack', () => {
  expect(selectClipAudio(buildDraft({ hasAudio: false }), 'a').audioMode).toBe('original')
})

test('an invalid trim is rejected', () => {
  expect(() => updateClip(buildDraft({}), 'a', { startMs: 2000, endMs: 1000 })).toThrow(
    'End must be after start'
  )
})

test('the start of the MP3 leaves at least 500 ms of it', () => {
  expect(setAudioFileStart(setAudioFile(buildDraft(), MP3), 25_000).audioFileStartMs).toBe(19_500)
})

test('a new MP3 starts from its beginning', () => {
  const draft = setAudioFileStart(setAudioFile(buildDraft(), MP3), 15_000)
  expect(setAudioFile(draft, { ...MP3, durationMs: 3000 }).audioFileStartMs).toBe(0)
})
