import { act, screen } from '@testing-library/react-native'
import { TRACK_INSET } from '../../src/components/preview/SeekBar'
import { selectClipAudio, setAudioFileStart, setMusicOptions, type MusicOptions } from '../../src/draft/edits'
import { createFakeMp3 } from '../doubles'
import { findPlayer, fireTap, openPreview, playUntil, renderWithClips, TRACK_WIDTH } from './support/editing'
import { pressButton } from './support/interactions'

/** Two 10-second clips and an 8-second MP3 that starts at 2 s. */
async function renderWithMusic(options: MusicOptions = {}) {
  const app = await renderWithClips([{}, {}])
  app.services.pickers.queueMp3(createFakeMp3({ durationMs: 8000 }))
  await act(async () => {
    await app.stores.draft.pickAudioFile()
    await app.stores.draft.applyEdit((draft) => setMusicOptions(setAudioFileStart(draft, 2000), options))
  })
  return { ...app, musicUri: app.stores.draft.getState().draft.audioFileUri }
}

async function renderPlayingPreview(options: MusicOptions = {}) {
  const { getClips, musicUri } = await renderWithMusic(options)
  await openPreview()
  const clipPlayer = findPlayer(getClips()[0].sourceUri)
  await pressButton('Play')
  await playUntil(clipPlayer, 0.05)
  return { clipPlayer, musicPlayer: findPlayer(musicUri) }
}

test('the music plays from its start point and replaces the clip audio', async () => {
  const { clipPlayer, musicPlayer } = await renderPlayingPreview()
  expect(musicPlayer).toMatchObject({ playing: true, currentTime: 2, volume: 1 })
  expect(clipPlayer.muted).toBe(true)
})

test('the audio of a clip plays from the start of its trim', async () => {
  const { stores, getClips } = await renderWithClips([{}, {}, { changes: { startMs: 4000 } }])
  await act(() => stores.draft.applyEdit((draft) => selectClipAudio(draft, getClips()[2].id)))
  await openPreview()
  await pressButton('Play')
  await playUntil(findPlayer(getClips()[0].sourceUri), 0.05)
  expect(findPlayer(getClips()[2].sourceUri)).toMatchObject({ playing: true, currentTime: 4, muted: false })
})

test('the music stops at its end while the video continues', async () => {
  const { clipPlayer, musicPlayer } = await renderPlayingPreview()
  await playUntil(clipPlayer, 6.5)
  expect([clipPlayer.playing, musicPlayer.playing]).toEqual([true, false])
})

test('a loop returns to the start point', async () => {
  const { clipPlayer, musicPlayer } = await renderPlayingPreview({ loopAudio: true })
  await playUntil(musicPlayer, 8)
  await playUntil(clipPlayer, 6.02)
  expect(musicPlayer).toMatchObject({ playing: true, currentTime: 2 })
})

test('music that ends ahead of the video waits for the next loop', async () => {
  const { clipPlayer, musicPlayer } = await renderPlayingPreview({ loopAudio: true })
  await playUntil(musicPlayer, 8)
  await playUntil(clipPlayer, 5.9)
  expect(musicPlayer.playing).toBe(false)
})

test('the fade-out lowers the volume linearly', async () => {
  const { clipPlayer, musicPlayer } = await renderPlayingPreview({ fadeOutAudio: true })
  await playUntil(clipPlayer, 5.5)
  expect(musicPlayer.volume).toBe(0.25)
})

test('the mix sets both volumes', async () => {
  const { clipPlayer, musicPlayer } = await renderPlayingPreview({ keepClipAudio: true, musicVolume: 0.25 })
  expect(clipPlayer).toMatchObject({ muted: false, volume: 0.8 })
  expect(musicPlayer.volume).toBeCloseTo(0.2)
})

test.each([
  ['small drift is not corrected', 6.1, 6.1],
  ['large drift is corrected', 6.4, 6]
])('%s', async (_description, musicSeconds, expectedSeconds) => {
  const { clipPlayer, musicPlayer } = await renderPlayingPreview()
  await playUntil(musicPlayer, musicSeconds)
  await playUntil(clipPlayer, 4)
  expect(musicPlayer.currentTime).toBe(expectedSeconds)
})

test('the music continues across a cut', async () => {
  const { clipPlayer, musicPlayer } = await renderPlayingPreview({ loopAudio: true })
  await playUntil(clipPlayer, 10)
  expect(musicPlayer.playing).toBe(true)
})

test('a seek moves the music to the matching position in its loop', async () => {
  const { musicPlayer } = await renderPlayingPreview({ loopAudio: true })
  await fireTap('seek-tap', TRACK_INSET + 0.75 * TRACK_WIDTH)
  expect(musicPlayer.currentTime).toBe(5)
})

test('Pause stops the music', async () => {
  const { musicPlayer } = await renderPlayingPreview()
  await pressButton('Pause')
  expect(musicPlayer.playing).toBe(false)
})

test('the video pauses when the system pauses the music', async () => {
  const { clipPlayer, musicPlayer } = await renderPlayingPreview()
  await playUntil(musicPlayer, 2.1)
  act(() => musicPlayer.pause())
  expect(clipPlayer.playing).toBe(false)
})

test('an error of the music player shows a notice while the video continues', async () => {
  const { clipPlayer, musicPlayer } = await renderPlayingPreview()
  act(() => musicPlayer.simulateStatusChange('error'))
  await playUntil(clipPlayer, 4)
  expect(screen.getByText('Can’t play the soundtrack.')).toBeOnTheScreen()
  expect(clipPlayer.playing).toBe(true)
})

test('a missing MP3 shows the notice', async () => {
  const { services, musicUri } = await renderWithMusic()
  await services.files.delete(musicUri)
  await openPreview()
  expect(screen.getByText('Can’t play the soundtrack.')).toBeOnTheScreen()
})
