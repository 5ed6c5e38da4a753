import { act, screen } from '@testing-library/react-native'
import { getMountedPlayers } from './support/expoVideo'
import { doubleTapButton, navigateBack, pressButton, pressDialogButton, typeText } from './support/interactions'
import { renderWithVideos, startJoin, UNUSUAL_TITLES } from './support/joinedVideos'
import { relaunchApp, renderApp } from './support/renderApp'

async function renderResult(savedTitles: string[] = []) {
  const app = await renderWithVideos(savedTitles)
  await startJoin(app)
  return { ...app, result: app.stores.join.getState().result }
}

it('goes to Create when opened with no result', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/result' })

  expect(getPathname()).toBe('/')
})

it('shows the default title, the length and the size', async () => {
  await renderResult()

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Joined 2024-05-01 14:32')
  expect(screen.getByText('00:20')).toBeOnTheScreen()
  expect(screen.getByText('0.1 MB')).toBeOnTheScreen()
})

describe('the player', () => {
  it('plays the result at once', async () => {
    const { result } = await renderResult()

    expect(getMountedPlayers()).toMatchObject([{ source: result.fileUri, playing: true }])
  })

  it('stays paused after a seek', async () => {
    await renderResult()
    const [player] = getMountedPlayers()
    act(() => player.pause())

    act(() => player.simulateStatusChange('loading'))
    act(() => player.simulateStatusChange('readyToPlay'))

    expect(player.playing).toBe(false)
  })

  it('starts paused for a result that is reopened at launch', async () => {
    const app = await renderResult()

    await relaunchApp(app)

    expect(getMountedPlayers()).toMatchObject([{ playing: false }])
  })

  it('starts again on a retry after a playback error', async () => {
    await renderResult()
    act(() => getMountedPlayers()[0].simulateStatusChange('error'))
    expect(screen.getByText('This video couldn’t be played.')).toBeOnTheScreen()

    await pressButton('Try again')

    expect(getMountedPlayers()).toMatchObject([{ status: 'readyToPlay', playing: true }])
  })
})

describe('Save', () => {
  it.each([...UNUSUAL_TITLES, '🎬'.repeat(60)])('lists the video as %j', async (title) => {
    const { getPathname } = await renderResult()
    await typeText('Title', title)

    await pressButton('Save')

    expect(getPathname()).toBe('/videos')
    expect(screen.getByRole('button', { name: title })).toBeOnTheScreen()
  })

  it('keeps the title out of the file path', async () => {
    const { stores, result } = await renderResult()
    await typeText('Title', '../../draft/clip')

    await pressButton('Save')

    expect(stores.library.getState().videos[0].fileUri).toContain(`/videos/${result.id}/Joined-20240501-1432.mp4`)
  })

  it.each([
    ['   ', 'Enter a title'],
    ['a'.repeat(61), 'Use 60 characters or fewer']
  ])('rejects the title %j', async (title, expectedError) => {
    const { getPathname } = await renderResult()
    await typeText('Title', title)

    await pressButton('Save')

    expect(screen.getByText(expectedError)).toBeOnTheScreen()
    expect(getPathname()).toBe('/result')
  })

  it('stores one video on a double tap', async () => {
    const { stores } = await renderResult()

    await doubleTapButton('Save')

    expect(stores.library.getState().videos).toHaveLength(1)
  })

  it('releases the player before it moves the file', async () => {
    const { services } = await renderResult()
    let playerCount
    jest.spyOn(services.files, 'move').mockImplementationOnce(async () => {
      playerCount = getMountedPlayers().length
    })

    await pressButton('Save')

    expect(playerCount).toBe(0)
  })

  it('ignores going back while it runs', async () => {
    const { services } = await renderResult()
    jest.spyOn(services.keyValue, 'setItem').mockReturnValueOnce(new Promise(() => {}))
    await pressButton('Save')

    await navigateBack()

    expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen()
  })

  it.each([
    { savedTitles: ['First'], expectedCount: 0 },
    { savedTitles: ['First', 'Second'], expectedCount: 1 },
    { savedTitles: ['First', 'Second', 'Third'], expectedCount: 0 }
  ])('requests $expectedCount review prompts after $savedTitles', async ({ savedTitles, expectedCount }) => {
    const { services } = await renderResult(savedTitles)

    await pressButton('Save')

    expect(services.system.calls.reviewRequestCount).toBe(expectedCount)
  })
})

describe('a failed save', () => {
  async function renderFailedSave() {
    const app = await renderResult()
    jest.spyOn(app.services.keyValue, 'setItem').mockRejectedValueOnce(new Error('I/O error'))
    await typeText('Title', 'Beach day')
    await pressButton('Save')
    return app
  }

  it('is reported, with the video still playable', async () => {
    const { result } = await renderFailedSave()

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen()
    expect(getMountedPlayers()).toMatchObject([{ source: result.fileUri }])
  })

  it('can be repeated with the typed title', async () => {
    const { stores } = await renderFailedSave()

    await pressButton('Save')

    expect(stores.library.getState().videos).toMatchObject([{ title: 'Beach day' }])
  })
})

describe('Discard', () => {
  it.each([
    ['the Discard button', () => pressButton('Discard')],
    ['the Back button', () => pressButton('Back')],
    ['going back', navigateBack]
  ])('deletes the file once %s is confirmed', async (_name, requestDiscard) => {
    const { services, result } = await renderResult()
    await requestDiscard()

    await pressDialogButton('Discard')

    expect(await services.files.getFileSize(result.fileUri)).toBeNull()
  })

  it('returns to Create with the clips kept', async () => {
    const { stores, getPathname } = await renderResult()
    await pressButton('Discard')

    await pressDialogButton('Discard')

    expect(getPathname()).toBe('/')
    expect(stores.draft.getState().draft.clips).toHaveLength(2)
  })

  it('keeps the result when it is declined', async () => {
    const { stores, getPathname, result } = await renderResult()
    await navigateBack()

    await pressDialogButton('Keep')

    expect(getPathname()).toBe('/result')
    expect(stores.join.getState().result).toBe(result)
  })

  it('reports a failure', async () => {
    const { services } = await renderResult()
    jest.spyOn(services.files, 'delete').mockRejectedValueOnce(new Error('I/O error'))
    await pressButton('Discard')

    await pressDialogButton('Discard')

    expect(screen.getByText('Couldn’t discard the video. Try again.')).toBeOnTheScreen()
  })
})
