import { screen } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { createCorruptFile, createFakeVideo, createUnsupportedVideo } from '../doubles'
import { createVideos, editClip, getCard, getCardDurations, getDraft, renderCreate } from './support/create'
import { pressButton, pressDialogButton, recordAnnouncements } from './support/interactions'
import { relaunchApp, renderApp } from './support/renderApp'

describe('a card', () => {
  it('shows the trimmed duration', async () => {
    const app = await renderCreate(createVideos(300))

    await editClip(app, 0, { startMs: 60_000, endMs: 120_000 })

    expect(getCardDurations()).toEqual(['01:00'])
  })

  it('rotates its thumbnail with the clip', async () => {
    const app = await renderCreate()

    await editClip(app, 0, { rotation: 90 })

    expect(getCard(0).UNSAFE_getByType(Image).props.style.transform).toEqual([{ rotate: '90deg' }])
  })

  it('marks a clip that gets black bars', async () => {
    await renderCreate([createFakeVideo(), createFakeVideo({ width: 1080, height: 1920 })])

    expect(getCard(0).queryByText('Black bars')).not.toBeOnTheScreen()
    expect(getCard(1).getByText('Black bars')).toBeOnTheScreen()
  })

  it('marks a muted clip', async () => {
    const app = await renderCreate()

    await editClip(app, 1, { isMuted: true })

    expect(getCard(0).queryByText('Muted')).not.toBeOnTheScreen()
    expect(getCard(1).getByText('Muted')).toBeOnTheScreen()
  })

  it.each(['Trim Clip 2', 'Clip 2'])('opens Trim from the button "%s"', async (name) => {
    const app = await renderCreate()

    await pressButton(name)

    expect(app.getPathname()).toBe(`/trim/${getDraft(app).clips[1].id}`)
  })
})

describe('a flagged card', () => {
  it.each([
    ['damaged', createCorruptFile({ name: 'عيد ميلاد #1.mp4' })],
    ['format this device can’t play', createUnsupportedVideo()]
  ])('shows the file name and the cause "%s"', async (cause, file) => {
    await renderCreate([file])

    expect(getCard(0).getByText(file.name)).toBeOnTheScreen()
    expect(getCard(0).getByText(cause, { exact: false })).toBeOnTheScreen()
  })

  it('appears after a restart for a source that is gone', async () => {
    const app = await renderCreate()
    await app.services.files.delete(getDraft(app).clips[1].sourceUri)

    await relaunchApp(app)

    expect(getCard(1).getByText(/is missing/)).toBeOnTheScreen()
  })

  it('has no trim button', async () => {
    await renderCreate([createCorruptFile()])

    expect(screen.queryByRole('button', { name: 'Trim Clip 1' })).not.toBeOnTheScreen()
  })
})

describe('removing a clip', () => {
  it('removes its card', async () => {
    await renderCreate(createVideos(1, 2, 3))

    await pressButton('Remove Clip 2')

    expect(getCardDurations()).toEqual(['00:01', '00:03'])
  })

  it('can be undone with its index and trim', async () => {
    const app = await renderCreate(createVideos(1, 20, 3))
    await editClip(app, 1, { endMs: 2000 })
    await pressButton('Remove Clip 2')

    await pressButton('Undo')

    expect(getCardDurations()).toEqual(['00:01', '00:02', '00:03'])
  })

  it('can be undone when it empties the draft', async () => {
    await renderCreate(createVideos(1))
    await pressButton('Remove Clip 1')

    await pressButton('Undo')

    expect(getCardDurations()).toEqual(['00:01'])
  })

  it('is announced each time, even with the same message', async () => {
    await renderCreate()
    const getAnnouncements = recordAnnouncements()

    await pressButton('Remove Clip 1')
    await pressButton('Remove Clip 1')

    expect(getAnnouncements()).toEqual(['Clip 1 removed.', 'Clip 1 removed.'])
  })
})

describe('Start over', () => {
  it('is not offered for an empty draft', async () => {
    await renderApp()

    expect(screen.queryByText('Start over')).not.toBeOnTheScreen()
  })

  it.each([
    ['Start over', []],
    ['Cancel', ['00:01', '00:02']]
  ])('answered with "%s" leaves the clips %j', async (answer, expected) => {
    await renderCreate(createVideos(1, 2))
    await pressButton('Start over')

    await pressDialogButton(answer)

    expect(getCardDurations()).toEqual(expected)
  })
})

describe('storage failures', () => {
  async function renderFailedWrite() {
    const app = await renderCreate(createVideos(1, 2))
    jest.spyOn(app.services.keyValue, 'setItem').mockRejectedValueOnce(new Error('I/O error'))
    await pressButton('Remove Clip 1')
    return app
  }

  it('loads the draft on Retry after a failed read', async () => {
    const app = await renderCreate(createVideos(1, 2))
    const getItem = jest.spyOn(app.services.keyValue, 'getItem').mockRejectedValue(new Error('I/O error'))
    await relaunchApp(app)
    expect(screen.getByText('Your clips couldn’t be loaded')).toBeOnTheScreen()

    getItem.mockRestore()
    await pressButton('Retry')

    expect(getCardDurations()).toEqual(['00:01', '00:02'])
  })

  it('reports a failed write until Retry succeeds', async () => {
    await renderFailedWrite()
    expect(screen.getByText(/changes aren’t saved/)).toBeOnTheScreen()

    await pressButton('Retry')

    expect(screen.queryByText(/changes aren’t saved/)).not.toBeOnTheScreen()
  })

  it('stores the edit on Retry after a failed write', async () => {
    const app = await renderFailedWrite()

    await pressButton('Retry')
    await relaunchApp(app)

    expect(getCardDurations()).toEqual(['00:02'])
  })
})
