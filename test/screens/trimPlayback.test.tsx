import { act, screen } from '@testing-library/react-native'
import { TRACK_INSET } from '../../src/components/trim/useTrimGesture'
import { fireTap, playUntil, renderTrim, TRACK_WIDTH } from './support/editing'
import { advanceTime, pressButton } from './support/interactions'

/** Plays from 3 s to 4 s of a 10-second clip that is trimmed to start at 3 s. */
async function renderPlayingTrim(endMs = 7000) {
  const app = await renderTrim({ changes: { startMs: 3000, endMs } })
  app.player.duration = 10
  await pressButton('Play')
  await playUntil(app.player, 4)
  return app
}

test('the player opens paused at the start of the range', async () => {
  const { player } = await renderTrim({ changes: { startMs: 3000 } })
  expect(player).toMatchObject({ playing: false, currentTime: 3 })
})

test('the video is a texture view without native controls', async () => {
  await renderTrim()
  const { props } = screen.getByTestId('video-view', { includeHiddenElements: true })
  expect(props).toMatchObject({ surfaceType: 'textureView', nativeControls: false })
})

test('playback pauses and rewinds at the end of the range', async () => {
  const { player } = await renderPlayingTrim()
  await playUntil(player, 6.99)
  expect(player).toMatchObject({ playing: false, currentTime: 3 })
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
})

test('playback rewinds at the end of the file', async () => {
  const { player } = await renderPlayingTrim(10_000)
  await playUntil(player, 9.96)
  act(() => player.simulatePlayToEnd())
  expect(player).toMatchObject({ playing: false, currentTime: 3 })
})

test('Play resumes where Pause stopped', async () => {
  const { player } = await renderPlayingTrim()
  await pressButton('Pause')
  await pressButton('Play')
  expect(player).toMatchObject({ playing: true, currentTime: 4 })
})

test.each([0.1, 0.9])(
  'a seek outside the range (%d of the clip) pauses, and Play starts the range',
  async (fraction) => {
    const { player } = await renderPlayingTrim()
    await fireTap('trim-tap', TRACK_INSET + fraction * TRACK_WIDTH)
    await pressButton('Play')
    expect(player).toMatchObject({ playing: true, currentTime: 3 })
  }
)

test('a time update from before a seek is ignored', async () => {
  const { player } = await renderPlayingTrim()
  await playUntil(player, 6.95)
  await fireTap('trim-tap', TRACK_INSET + TRACK_WIDTH / 2)
  act(() => player.simulateTimeUpdate(7))
  await advanceTime(100)
  expect(player.playing).toBe(true)
  expect(screen.getByTestId('playback-position')).toHaveTextContent('00:05.0')
})

test('a pause by the system shows Play and keeps the position', async () => {
  const { player } = await renderPlayingTrim()
  act(() => player.pause())
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
  expect(player.currentTime).toBe(4)
})

test('buffering is not a pause', async () => {
  const { player } = await renderPlayingTrim()
  act(() => {
    player.simulateStatusChange('loading')
    player.pause()
  })
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

test('leaving during playback stops the player and resumes idle work', async () => {
  const { player, services } = await renderPlayingTrim()
  await pressButton('Cancel')
  expect(player).toMatchObject({ playing: false, timeUpdateEventInterval: 0 })
  expect(services.joiner.calls.activeSuspensionCount).toBe(0)
})
