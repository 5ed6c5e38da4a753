import { act, screen } from '@testing-library/react-native'
import { advanceTime, doubleTapButton, navigateBack, pressButton, recordAnnouncements } from './support/interactions'
import { JOIN_DURATION_MS, renderWithVideos, startJoin } from './support/joinedVideos'
import { renderApp } from './support/renderApp'

async function renderStalledJoin() {
  const app = await renderWithVideos([])
  const initialFiles = app.services.files.listAllFiles()
  const resumeJoin = app.services.joiner.queueStall()
  await startJoin(app)
  return { ...app, initialFiles, resumeJoin }
}

async function renderFailedJoin(errorCode) {
  const app = await renderWithVideos([])
  const { draft } = app.stores.draft.getState()
  app.services.joiner.queueFailure(errorCode, draft.clips[1].sourceUri)
  await startJoin(app)
  return { ...app, initialDraft: draft }
}

async function renderJoinWithMissingClip() {
  const app = await renderWithVideos([])
  const { files } = app.services
  const { sourceUri } = app.stores.draft.getState().draft.clips[1]
  const content = await files.readText(sourceUri)
  await files.delete(sourceUri)
  await startJoin(app)
  return { ...app, restoreClip: () => files.writeText(sourceUri, content) }
}

it('goes to Create when opened with no job', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/processing' })

  expect(getPathname()).toBe('/')
})

describe('a running job', () => {
  it('shows its progress as a bar and a percentage', async () => {
    await renderStalledJoin()

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 })
    expect(screen.getByText('50%')).toBeOnTheScreen()
  })

  it('shows the time left', async () => {
    const app = await renderWithVideos([])
    jest.spyOn(app.services.joiner, 'join').mockImplementation((_request, { onProgress }) => {
      app.services.system.advanceClock(10_000)
      onProgress(0.25)
      return new Promise(() => {})
    })

    await startJoin(app)

    expect(screen.getByText('About 30 seconds left')).toBeOnTheScreen()
  })

  it('announces progress in quarters only', async () => {
    const app = await renderWithVideos([])
    const join = jest.spyOn(app.services.joiner, 'join').mockReturnValue(new Promise(() => {}))
    const getAnnouncements = recordAnnouncements()
    await startJoin(app)
    const { onProgress } = join.mock.calls[0][1]

    for (let percent = 5; percent < 100; percent += 5) act(() => onProgress(percent / 100))

    expect(getAnnouncements()).toEqual(['Joining your clips', '25% joined', '50% joined', '75% joined'])
  })

  it('keeps the screen awake until it ends', async () => {
    const { services, resumeJoin } = await renderStalledJoin()
    expect(services.system.calls.isKeptAwake).toBe(true)

    resumeJoin()
    await advanceTime(JOIN_DURATION_MS)

    expect(services.system.calls.isKeptAwake).toBe(false)
  })

  it('leads to Result when it succeeds', async () => {
    const app = await renderWithVideos([])

    await startJoin(app)

    expect(app.getPathname()).toBe('/result')
  })
})

describe.each([
  ['Cancel', () => pressButton('Cancel')],
  ['going back', navigateBack]
])('%s', (_name, cancelJoin) => {
  it('stops the job and returns to Create', async () => {
    const { stores, getPathname } = await renderStalledJoin()

    await cancelJoin()

    expect(stores.join.getState().job.status).toBe('cancelled')
    expect(getPathname()).toBe('/')
  })

  it('leaves no partial output', async () => {
    const { services, initialFiles } = await renderStalledJoin()

    await cancelJoin()

    expect(services.files.listAllFiles()).toEqual(initialFiles)
  })
})

describe('a failed job', () => {
  it.each([
    ['source_unreadable', /^Clip 2 is damaged/],
    ['source_unsupported', /^Clip 2 is in a format this device can’t play/],
    ['audio_unsupported', /^Audio file not supported/],
    ['no_space', /^There isn’t enough free space/],
    ['backgrounded', /^Joining stopped when you left the app/],
    ['encoder_failed', /^This device couldn’t finish the video/]
  ])('explains %s', async (errorCode, expectedMessage) => {
    await renderFailedJoin(errorCode)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  it('lets the screen sleep', async () => {
    const { services } = await renderFailedJoin('encoder_failed')

    expect(services.system.calls.isKeptAwake).toBe(false)
  })

  it('returns to the unchanged draft on Back', async () => {
    const { stores, getPathname, initialDraft } = await renderFailedJoin('encoder_failed')

    await pressButton('Back')

    expect(getPathname()).toBe('/')
    expect(stores.draft.getState().draft).toEqual(initialDraft)
  })
})

describe('Retry', () => {
  it.each(['encoder_failed', 'backgrounded'])('joins again after %s', async (errorCode) => {
    const { getPathname } = await renderFailedJoin(errorCode)

    await pressButton('Retry')
    await advanceTime(JOIN_DURATION_MS)

    expect(getPathname()).toBe('/result')
  })

  it('starts one job on a double tap', async () => {
    const { services } = await renderFailedJoin('encoder_failed')
    const join = jest.spyOn(services.joiner, 'join')

    await doubleTapButton('Retry')
    await advanceTime(JOIN_DURATION_MS)

    expect(join).toHaveBeenCalledTimes(1)
  })

  it('returns to Create while a clip is still missing', async () => {
    const { getPathname } = await renderJoinWithMissingClip()

    await pressButton('Retry')

    expect(getPathname()).toBe('/')
  })

  it('joins once the flagged clip is readable again', async () => {
    const { getPathname, restoreClip } = await renderJoinWithMissingClip()
    await restoreClip()

    await pressButton('Retry')
    await advanceTime(JOIN_DURATION_MS)

    expect(getPathname()).toBe('/result')
  })

  it('ignores going back while the sources are rechecked', async () => {
    const { services, getPathname } = await renderFailedJoin('encoder_failed')
    jest.spyOn(services.joiner, 'probe').mockReturnValue(new Promise(() => {}))
    await pressButton('Retry')

    await navigateBack()

    expect(getPathname()).toBe('/processing')
  })
})
