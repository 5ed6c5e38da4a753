import { act, screen } from '@testing-library/react-native'
import { View } from 'react-native'
import { encodeVideo } from '../../src/storage/videoDirectories'
import { createTestServices } from '../doubles'
import { getTab, pressButton, pressElement } from './support/interactions'
import { renderWithVideos, startJoin } from './support/joinedVideos'
import { renderApp } from './support/renderApp'

const getRows = () => screen.getAllByRole('button', { name: /2 clips$/ })

const openLibraryTab = () => pressElement(getTab('Joined Videos'))

// Views have no size in Jest, and FlashList renders every row whose height is 0.
beforeAll(() => {
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation((_ancestor, onSuccess) => onSuccess(0, 0, 390, 84))
})

describe('the list', () => {
  it('leads from the empty state to Create', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/videos' })
    expect(screen.getByText('No joined videos yet')).toBeOnTheScreen()

    await pressButton('Go to Create')

    expect(getPathname()).toBe('/')
  })

  it('puts the newest video first', async () => {
    await renderWithVideos(['Older', 'Newer'], '/videos')

    const [firstRow, secondRow] = getRows()

    expect(firstRow).toHaveTextContent(/Newer/)
    expect(secondRow).toHaveTextContent(/Older/)
  })

  it('shows the length, size, clip count and date', async () => {
    await renderWithVideos(['Trip'], '/videos')

    expect(screen.getByText('00:20 · 0.1 MB · 2 clips')).toBeOnTheScreen()
    expect(screen.getByText('1 May 2024, 14:33')).toBeOnTheScreen()
  })

  it('opens a video on a tap', async () => {
    const { videos, getPathname } = await renderWithVideos(['Trip'], '/videos')

    await pressButton('Trip')

    expect(getPathname()).toBe(`/video/${videos[0].id}`)
  })

  it('flags a video whose file is gone', async () => {
    const { services, videos } = await renderWithVideos(['Trip'])
    await services.files.delete(videos[0].fileUri)

    await openLibraryTab()

    expect(screen.getByRole('button', { name: 'Trip' })).toHaveTextContent(/File missing/)
  })

  it('renders only the rows near the viewport among 5,000 videos', async () => {
    const { services, stores, videos } = await renderWithVideos(['Trip'])
    for (let index = 1; index < 5000; index++) {
      const id = services.system.createId()
      await services.keyValue.setItem(`video:${id}`, encodeVideo({ ...videos[0], id }))
    }
    await act(() => stores.library.loadVideos())

    await openLibraryTab()

    expect(stores.library.getState().videos).toHaveLength(5000)
    expect(screen.getAllByText('Trip').length).toBeLessThan(40)
  })
})

describe('a failed load', () => {
  it('is not shown as an empty library', async () => {
    const services = createTestServices()
    jest.spyOn(services.keyValue, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'))

    await renderApp({ services, initialUrl: '/videos' })

    expect(screen.getByText('Couldn’t load your videos')).toBeOnTheScreen()
  })

  it('shows the videos after a retry', async () => {
    const { services, unmount } = await renderWithVideos(['Trip'])
    unmount()
    jest.spyOn(services.keyValue, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'))
    await renderApp({ services, initialUrl: '/videos' })

    await pressButton('Try again')

    expect(screen.getByText('Trip')).toBeOnTheScreen()
  })

  it('is reported above the videos that did load', async () => {
    const { services, stores } = await renderWithVideos(['Trip'], '/videos')
    jest.spyOn(services.keyValue, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'))

    await act(() => stores.library.loadVideos())

    expect(screen.getByText('Some videos couldn’t be loaded.')).toBeOnTheScreen()
    expect(screen.getByText('Trip')).toBeOnTheScreen()
  })
})

describe('after Save', () => {
  async function renderAfterSave() {
    const app = await renderWithVideos(['Older'])
    await startJoin(app)
    await pressButton('Save')
    return { ...app, savedVideo: app.stores.library.getState().videos.find(({ title }) => title !== 'Older') }
  }

  it('offers to share the new video', async () => {
    const { services, savedVideo } = await renderAfterSave()

    await pressButton('Share')

    expect(services.system.calls.sharedFiles).toMatchObject([{ uri: savedVideo.fileUri }])
  })

  it('offers to save the new video to Photos', async () => {
    const { services, savedVideo } = await renderAfterSave()

    await pressButton('Save to Photos')

    expect(services.system.calls.savedPhotoUris).toEqual([savedVideo.fileUri])
  })

  it('withdraws the offer on Close', async () => {
    await renderAfterSave()

    await pressButton('Close')

    expect(screen.queryByText('Video saved')).not.toBeOnTheScreen()
  })

  it('withdraws the offer when the new video is deleted', async () => {
    const { stores, savedVideo } = await renderAfterSave()

    await act(() => stores.library.deleteVideos([savedVideo.id]))

    expect(screen.queryByText('Video saved')).not.toBeOnTheScreen()
  })
})
