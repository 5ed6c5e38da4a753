import { screen } from '@testing-library/react-native'
import { createCorruptFile, createFakeVideo } from '../doubles'
import { createVideos, pickVideos, renderCreate } from './support/create'
import {
  advanceTime,
  doubleTapButton,
  getButton,
  pressButton,
  pressDialogButton,
  recordAnnouncements
} from './support/interactions'
import { JOIN_DURATION_MS } from './support/joinedVideos'
import { relaunchApp } from './support/renderApp'

/** 20 seconds of clips, which require 48 MB of free space. The join never completes. */
async function renderJoinableDraft() {
  const app = await renderCreate(createVideos(10, 10))
  app.services.joiner.queueStall()
  return app
}

describe('disabled Join', () => {
  it.each([
    ['no clips', [], 'Add at least 2 videos'],
    ['one clip', createVideos(1), 'Add at least 2 videos'],
    ['a damaged clip', [createFakeVideo(), createCorruptFile()], /^Clip 2 is damaged/],
    ['more than 30 minutes', createVideos(1800, 5), /up to 30 minutes\. Trim 00:05 more/]
  ])('shows the reason with %s', async (_description, videos, reason) => {
    await renderCreate(videos)

    expect(getButton('Join')).toBeDisabled()
    expect(screen.getByText(reason)).toBeOnTheScreen()
  })

  it('shows the reason during an import', async () => {
    const app = await renderCreate()

    await pickVideos(app, new Promise(() => {}))

    expect(getButton('Join')).toBeDisabled()
    expect(screen.getByText('Wait until importing finishes')).toBeOnTheScreen()
  })

  it('announces the reason on a tap instead of joining', async () => {
    const { getPathname } = await renderCreate(createVideos(1))
    const getAnnouncements = recordAnnouncements()

    await pressButton('Join')

    expect(getAnnouncements()).toEqual(['Add at least 2 videos'])
    expect(getPathname()).toBe('/')
  })
})

describe('enabled Join', () => {
  it('starts the job and opens Processing', async () => {
    const { services, getPathname } = await renderJoinableDraft()

    await pressButton('Join')

    expect(services.joiner.calls.requests).toHaveLength(1)
    expect(getPathname()).toBe('/processing')
  })

  it('opens Processing once on a double tap', async () => {
    await renderJoinableDraft()

    await doubleTapButton('Join')

    expect(screen.getAllByRole('button', { name: 'Cancel', includeHiddenElements: true })).toHaveLength(1)
  })
})

describe('the low-space warning', () => {
  async function renderWarning() {
    const app = await renderJoinableDraft()
    app.services.files.setFreeBytes(47_000_000)
    await pressButton('Join')
    return app
  }

  it('gives the required and the free space', async () => {
    await renderWarning()

    expect(screen.getByText(/may need 48\.0 MB, and only 47\.0 MB is free/)).toBeOnTheScreen()
  })

  it.each([
    ['Join anyway', 1, '/processing'],
    ['Cancel', 0, '/']
  ])('answered with "%s" starts %d jobs', async (answer, expectedJobCount, expectedPathname) => {
    const { services, getPathname } = await renderWarning()

    await pressDialogButton(answer)

    expect(services.joiner.calls.requests).toHaveLength(expectedJobCount)
    expect(getPathname()).toBe(expectedPathname)
  })
})

describe('the summary', () => {
  it('gives the duration, shape and estimated size', async () => {
    await renderCreate(createVideos(60, 30))

    expect(screen.getByText('01:30 · Landscape · about 90.0 MB')).toBeOnTheScreen()
  })

  it('says when a small first clip shrinks the others', async () => {
    await renderCreate([createFakeVideo({ width: 640, height: 360 }), createFakeVideo()])

    expect(screen.getByText(/^Clip 1 is small and will shrink the others/)).toBeOnTheScreen()
  })
})

describe('Preview', () => {
  it('opens the preview', async () => {
    const { getPathname } = await renderCreate()

    await pressButton('Preview')

    expect(getPathname()).toBe('/preview')
  })

  it('is not offered with a flagged clip', async () => {
    await renderCreate([createFakeVideo(), createCorruptFile()])

    expect(screen.queryByText('Preview')).not.toBeOnTheScreen()
  })
})

describe('an unsaved result', () => {
  async function relaunchWithResult(initialUrl = '/') {
    const app = await renderCreate()
    await pressButton('Join')
    await advanceTime(JOIN_DURATION_MS)
    return relaunchApp(app, initialUrl)
  }

  it('reopens at launch', async () => {
    const { getPathname } = await relaunchWithResult()

    expect(getPathname()).toBe('/result')
  })

  it('opens once when the app is launched at Result', async () => {
    await relaunchWithResult('/result')

    expect(screen.getAllByText('Discard', { includeHiddenElements: true })).toHaveLength(1)
  })

  it('leads back to Create when it is discarded after a launch', async () => {
    const { getPathname } = await relaunchWithResult()

    await pressButton('Discard')
    await pressDialogButton('Discard')

    expect(getPathname()).toBe('/')
  })
})
