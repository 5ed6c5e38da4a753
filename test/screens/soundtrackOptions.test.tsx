import { fireEvent, screen } from '@testing-library/react-native'
import { createJoinRequest } from '../../src/join/request'
import { createFakeVideo } from '../doubles'
import { getDraft } from './support/create'
import { advanceTime, pressElement, runAccessibilityAction } from './support/interactions'
import { getRadio, pickMp3, renderSoundtrackSheet } from './support/soundtrack'

const SONG_START = 'Start the song at'
const LOOP = 'Loop music if shorter than video'
const FADE_OUT = 'Fade out at the end'
const KEEP_CLIP_AUDIO = 'Keep clip sound under the music'
const VOLUME = 'Music volume'

function listVisibleOptions() {
  return [SONG_START, LOOP, FADE_OUT, KEEP_CLIP_AUDIO, VOLUME].filter((label) => screen.queryByText(label))
}

async function enableOption(label: string) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true)
  await advanceTime(0)
}

async function renderWithMp3(videos?) {
  const app = await renderSoundtrackSheet(videos)
  await pickMp3(app)
  return { getRequest: () => createJoinRequest(getDraft(app)) }
}

describe('the visible options', () => {
  it('are only the loop toggle for the original audio', async () => {
    await renderSoundtrackSheet()

    expect(listVisibleOptions()).toEqual([LOOP])
  })

  it('omit the song start for a clip’s audio', async () => {
    await renderSoundtrackSheet()

    await pressElement(getRadio('Use audio of clip 1'))

    expect(listVisibleOptions()).toEqual([LOOP, FADE_OUT, KEEP_CLIP_AUDIO])
  })

  it('include the song start for an MP3', async () => {
    await renderWithMp3()

    expect(listVisibleOptions()).toEqual([SONG_START, LOOP, FADE_OUT, KEEP_CLIP_AUDIO])
  })

  it('omit the clip sound when no clip has audio', async () => {
    await renderWithMp3([createFakeVideo({ hasAudio: false })])

    expect(listVisibleOptions()).toEqual([SONG_START, LOOP, FADE_OUT])
  })
})

describe('the join request', () => {
  it('has every option off by default', async () => {
    const { getRequest } = await renderWithMp3()

    expect(getRequest().music).toMatchObject({ startMs: 0, isLooping: false, hasFadeOut: false, volume: 1 })
  })

  it.each([
    [LOOP, { isLooping: true, hasFadeOut: false }],
    [FADE_OUT, { isLooping: false, hasFadeOut: true }]
  ])('follows "%s"', async (label, expected) => {
    const { getRequest } = await renderWithMp3()

    await enableOption(label)

    expect(getRequest().music).toMatchObject(expected)
  })

  it('follows the song start', async () => {
    const { getRequest } = await renderWithMp3()

    await runAccessibilityAction(SONG_START, 'increment')

    expect(getRequest().music.startMs).toBe(1000)
  })

  it('keeps the clips audible under the music', async () => {
    const { getRequest } = await renderWithMp3()

    await enableOption(KEEP_CLIP_AUDIO)

    expect(getRequest().clips.map((clip) => clip.isAudible)).toEqual([true, true, true])
  })

  it('follows the music volume', async () => {
    const { getRequest } = await renderWithMp3()
    await enableOption(KEEP_CLIP_AUDIO)

    await runAccessibilityAction(VOLUME, 'decrement')

    expect(getRequest().music.volume).toBe(0.45)
  })
})
