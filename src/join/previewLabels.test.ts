import { buildDraft } from '../../test/storage/support/buildDraft'
import { selectClipAudio, setAudioFile, setMusicOptions } from '../draft/edits'
import { describeClipAudio, describeUnplayableClip } from './previewLabels'

const draft = buildDraft({}, {})
const mp3Draft = setAudioFile(draft, { uri: 'a.mp3', name: 'song.mp3', durationMs: 20_000 })

test.each([
  ['Original audio', draft],
  ['Muted', buildDraft({ isMuted: true })],
  ['No sound', buildDraft({ hasAudio: false })],
  ['Clip 2 audio', selectClipAudio(draft, 'b')],
  ['song.mp3', mp3Draft],
  ['Original + song.mp3', setMusicOptions(mp3Draft, { keepClipAudio: true })]
])('describeClipAudio gives "%s"', (expected, input) => {
  expect(describeClipAudio(input, input.clips[0])).toBe(expected)
})

describe('describeUnplayableClip', () => {
  test('names the clip', () => {
    expect(describeUnplayableClip(draft, { 'b.mp4': 'missing' })).toMatch('Clip 2 is missing')
  })

  test('ignores the MP3', () => {
    expect(describeUnplayableClip(mp3Draft, { 'a.mp3': 'missing' })).toBeNull()
  })
})
