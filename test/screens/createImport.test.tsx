import { screen } from '@testing-library/react-native'
import { createVideos, getCardDurations, pickVideos, renderCreate } from './support/create'
import { advanceTime, doubleTapButton, getButton, pressButton, recordAnnouncements } from './support/interactions'
import { renderApp } from './support/renderApp'

const ACCESS_PROMPT = 'Allow access to your videos'

describe('adding videos', () => {
  it('shows the hint while the draft is empty', async () => {
    await renderApp()

    expect(screen.getByText('Add at least 2 videos to begin')).toBeOnTheScreen()
  })

  it('adds a card for each video, in the picked order', async () => {
    await renderCreate(createVideos(75, 2))

    expect(getCardDurations()).toEqual(['01:15', '00:02'])
  })

  it('limits the picker to the free slots', async () => {
    const { services } = await renderCreate(createVideos(1, 2, 3))

    await pressButton('Add videos')

    expect(services.pickers.selectionLimits).toEqual([5, 2])
  })

  it('opens one picker on a double tap', async () => {
    const { services } = await renderApp()

    await doubleTapButton('Add videos')

    expect(services.pickers.selectionLimits).toHaveLength(1)
  })

  it('shows a busy button until the videos are imported', async () => {
    const app = await renderApp()
    await pickVideos(app, new Promise((resolve) => setTimeout(() => resolve(createVideos(1)), 5000)))
    expect(getButton('Importing…')).toBeBusy()

    await advanceTime(5000)

    expect(getButton('Add videos')).toBeEnabled()
  })

  it('names the likely causes when the picker fails', async () => {
    const { services } = await renderApp()
    services.pickers.queueVideoFailure()

    await pressButton('Add videos')

    expect(screen.getByText(/couldn’t be added.*iCloud.*free space/)).toBeOnTheScreen()
  })
})

describe('five clips', () => {
  it('disable Add videos with a message', async () => {
    await renderCreate(createVideos(1, 2, 3, 4, 5))

    expect(getButton('Add videos')).toBeDisabled()
    expect(screen.getByText('Maximum 5 videos')).toBeOnTheScreen()
  })

  it('make a tap on Add videos announce the limit', async () => {
    await renderCreate(createVideos(1, 2, 3, 4, 5))
    const getAnnouncements = recordAnnouncements()

    await pressButton('Add videos')

    expect(getAnnouncements()).toEqual(['Maximum 5 videos'])
  })
})

describe('the skipped notice', () => {
  it('counts the videos that did not fit', async () => {
    const app = await renderCreate(createVideos(1, 2, 3, 4))

    await pickVideos(app, createVideos(5, 6, 7))

    expect(getCardDurations()).toEqual(['00:01', '00:02', '00:03', '00:04', '00:05'])
    expect(screen.getByText(/^2 videos were skipped/)).toBeOnTheScreen()
  })

  it('explains a video that is too short', async () => {
    await renderCreate(createVideos(0.4))

    expect(screen.getByText(/^1 video was skipped.*0\.5 seconds/)).toBeOnTheScreen()
  })

  it('can be dismissed', async () => {
    await renderCreate(createVideos(0.4))

    await pressButton('Dismiss')

    expect(screen.queryByText(/skipped/)).not.toBeOnTheScreen()
  })
})

describe.each([
  ['an empty draft', []],
  ['a draft with a clip', createVideos(1)]
])('denied access with %s', (_description, videos) => {
  async function renderDenied() {
    const app = await renderCreate(videos)
    app.services.pickers.setVideoAccess(false)
    const getAnnouncements = recordAnnouncements()
    await pressButton('Add videos')
    return { ...app, getAnnouncements }
  }

  it('shows and announces the prompt', async () => {
    const { getAnnouncements } = await renderDenied()

    expect(screen.getByText(ACCESS_PROMPT)).toBeOnTheScreen()
    expect(getAnnouncements()).toContain(ACCESS_PROMPT)
  })

  it('offers the system settings', async () => {
    const { services } = await renderDenied()

    await pressButton('Open settings')

    expect(services.system.calls.openSettingsCount).toBe(1)
  })

  it('hides the prompt when the user returns with access', async () => {
    const { services } = await renderDenied()

    services.pickers.setVideoAccess(true)
    services.system.emitForeground()
    await advanceTime(0)

    expect(screen.queryByText(ACCESS_PROMPT)).not.toBeOnTheScreen()
  })
})
