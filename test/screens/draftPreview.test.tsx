import { act, screen } from '@testing-library/react-native'
import { TRACK_INSET } from '../../src/components/preview/SeekBar'
import {
  adjustSlider,
  beginDrag,
  findPlayer,
  fireLayout,
  fireTap,
  openPreview,
  playUntil,
  renderWithClips,
  TRACK_WIDTH
} from './support/editing'
import { getMountedPlayers } from './support/expoVideo'
import { openRoute, pressButton } from './support/interactions'
import { renderApp } from './support/renderApp'

/** 2 s, 3 s and 5 s. */
const CLIPS = [
  { changes: { startMs: 1000, endMs: 3000, rotation: 90 } },
  { changes: { startMs: 4000, endMs: 7000, isMuted: true } },
  { changes: { startMs: 5000 } }
]

const getTouchX = (seconds: number) => TRACK_INSET + (TRACK_WIDTH * seconds) / 10

async function renderPreview(clips = CLIPS) {
  const app = await renderWithClips(clips)
  await openPreview()
  return { ...app, getPlayer: (clipIndex: number) => findPlayer(app.getClips()[clipIndex].sourceUri) }
}

/** Plays the first half of the first clip. */
async function renderPlayingPreview(clips = CLIPS) {
  const app = await renderPreview(clips)
  await pressButton('Play')
  await playUntil(app.getPlayer(0), 2)
  return app
}

describe('playback', () => {
  test('it opens paused on the first kept frame, without joining', async () => {
    const { services } = await renderPreview()
    expect(getMountedPlayers()).toMatchObject([{ playing: false, currentTime: 1 }])
    expect(services.joiner.calls.requests).toEqual([])
  })

  test('the frame has the shape of the rotated first clip', async () => {
    await renderPreview()
    await fireLayout('preview-stage', 350, 320)
    expect(screen.getByTestId('preview-frame')).toHaveStyle({ width: 180, height: 320 })
  })

  test('only the next clip is preloaded, paused at its start', async () => {
    await renderPlayingPreview()
    expect(getMountedPlayers()).toMatchObject([{ playing: true }, { playing: false, currentTime: 4 }])
  })

  test('the preloaded player takes over at the end of the trim', async () => {
    const { getPlayer } = await renderPlayingPreview()
    const preloadedPlayer = getPlayer(1)
    await playUntil(getPlayer(0), 3)
    expect(getMountedPlayers()).toHaveLength(1)
    expect(preloadedPlayer).toMatchObject({ playing: true, currentTime: 4 })
    expect(screen.getByText('Clip 2 of 3')).toBeOnTheScreen()
  })

  test('the next clip follows the end of an untrimmed file', async () => {
    const { getPlayer } = await renderPlayingPreview([{}, {}])
    getPlayer(0).duration = 10
    await playUntil(getPlayer(0), 9.96)
    act(() => getPlayer(0).simulatePlayToEnd())
    expect(getPlayer(1).playing).toBe(true)
  })

  test('only the muted clip is silent', async () => {
    await renderPlayingPreview()
    expect(getMountedPlayers()).toMatchObject([{ muted: false }, { muted: true }])
  })

  test('it pauses and rewinds after the last clip', async () => {
    const { getPlayer } = await renderPlayingPreview()
    await playUntil(getPlayer(0), 3)
    await playUntil(getPlayer(1), 7)
    await playUntil(getPlayer(2), 10)
    expect(getMountedPlayers()).toMatchObject([{ playing: false, currentTime: 1 }])
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
  })

  test('a single clip plays and rewinds with one player', async () => {
    const { getPlayer } = await renderPlayingPreview(CLIPS.slice(0, 1))
    await playUntil(getPlayer(0), 3)
    expect(getMountedPlayers()).toMatchObject([{ playing: false, currentTime: 1 }])
  })

  test('Close releases the players and resumes idle work', async () => {
    const { services } = await renderPlayingPreview()
    await pressButton('Close')
    expect(getMountedPlayers()).toEqual([])
    expect(services.joiner.calls.activeSuspensionCount).toBe(0)
  })
})

describe('seek bar', () => {
  test('its segments are proportional to the trimmed clips', async () => {
    await renderPreview()
    const segments = screen.getAllByTestId('clip-segment', { includeHiddenElements: true })
    expect(segments.map((segment) => segment.props.style.width)).toEqual([40, 60, 100])
  })

  test('a tap continues playback in another clip', async () => {
    const { getPlayer } = await renderPlayingPreview()
    await fireTap('seek-tap', getTouchX(7))
    expect(getMountedPlayers()).toHaveLength(1)
    expect(getPlayer(2)).toMatchObject({ playing: true, currentTime: 7 })
  })

  test('a drag scrubs across clips', async () => {
    const { getPlayer } = await renderPlayingPreview()
    const drag = await beginDrag('seek-pan', getTouchX(1))
    await drag.moveTo(getTouchX(3))
    expect(getPlayer(1)).toMatchObject({
      playing: false,
      currentTime: 5,
      scrubbingModeOptions: { scrubbingModeEnabled: true }
    })
    await drag.release()
    expect(getPlayer(1)).toMatchObject({ scrubbingModeOptions: { scrubbingModeEnabled: false } })
  })

  test('Play at the very end starts from the beginning', async () => {
    const { getPlayer } = await renderPreview()
    await fireTap('seek-tap', getTouchX(10))
    await pressButton('Play')
    expect(getPlayer(0)).toMatchObject({ playing: true, currentTime: 1 })
  })

  test('screen readers adjust it and hear the clip', async () => {
    await renderPreview()
    await fireTap('seek-tap', getTouchX(1.9))
    adjustSlider('Playhead', 'increment')
    expect(screen.getByLabelText('Playhead')).toHaveAccessibilityValue({ text: '00:02.1, Clip 2' })
  })
})

describe('failures', () => {
  test('an empty draft leads back to Create', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/preview' })
    expect(screen.getByText('Nothing to preview')).toBeOnTheScreen()
    await pressButton('Back to Create')
    expect(getPathname()).toBe('/')
  })

  test('a missing clip is named', async () => {
    const { services, stores, getClips } = await renderWithClips(CLIPS)
    await services.files.delete(getClips()[1].sourceUri)
    await act(() => stores.draft.checkSources())
    await openRoute('/preview')
    expect(screen.getByText('Clip 2 is missing. Remove it and add it again.')).toBeOnTheScreen()
  })

  test('a player error names the clip until Try again', async () => {
    const { getPlayer } = await renderPlayingPreview()
    act(() => getPlayer(0).simulateStatusChange('error'))
    expect(screen.getByRole('alert')).toHaveTextContent('Clip 1 couldn’t be played.')
    await pressButton('Try again')
    await pressButton('Play')
    expect(getPlayer(0).playing).toBe(true)
  })

  test('a clip that fails to preload gets a new player at the cut', async () => {
    const { getPlayer } = await renderPlayingPreview()
    act(() => getPlayer(1).simulateStatusChange('error'))
    await playUntil(getPlayer(0), 2.5)
    expect(getMountedPlayers()).toHaveLength(1)
    await playUntil(getPlayer(0), 3)
    expect(getPlayer(1)).toMatchObject({ status: 'readyToPlay', playing: true, currentTime: 4 })
  })
})
