import { buildDraft } from '../../test/storage/support/buildDraft'
import { selectClipAudio, selectOriginalAudio, setAudioFile, setMusicOptions } from '../draft/edits'
import { createJoinRequest } from './request'

const draft = buildDraft({ startMs: 700, endMs: 2600 }, { hasAudio: false }, { isMuted: true })
const draftWithMp3 = setAudioFile(draft, { uri: 'song.mp3', name: null, durationMs: 20_000 })
const listAudibility = (request) => request.clips.map((clip) => clip.isAudible)

test('original audio leaves out silent and muted clips', () => {
  expect(listAudibility(createJoinRequest(draft))).toEqual([true, false, false])
})

test('an MP3 that is not selected is not in the request', () => {
  expect(createJoinRequest(selectOriginalAudio(draftWithMp3)).music).toBeNull()
})

test('a clip soundtrack uses the trim range of its clip', () => {
  expect(createJoinRequest(selectClipAudio(draft, 'a')).music).toMatchObject({
    uri: 'a.mp4',
    startMs: 700,
    endMs: 2600
  })
})

test('music replaces clip audio, at full volume', () => {
  const request = createJoinRequest(setMusicOptions(draftWithMp3, { musicVolume: 0.2 }))
  expect(listAudibility(request)).toEqual([false, false, false])
  expect(request.music.volume).toBe(1)
})

test('keepClipAudio mixes the clips with music at its volume', () => {
  const request = createJoinRequest(
    setMusicOptions(draftWithMp3, { keepClipAudio: true, musicVolume: 0.2 })
  )
  expect(listAudibility(request)).toEqual([true, false, false])
  expect(request.music.volume).toBe(0.2)
})
