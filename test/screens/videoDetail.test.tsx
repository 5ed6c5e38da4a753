import { screen } from '@testing-library/react-native'
import { getMountedPlayers } from './support/expoVideo'
import { doubleTapButton, pressButton, pressDialogButton } from './support/interactions'
import { renderVideoDetail, renderWithVideos } from './support/joinedVideos'
import { renderApp } from './support/renderApp'

async function deleteVideo() {
  await pressButton('Delete')
  await pressDialogButton('Delete')
}

it('shows the title, the length and a paused player', async () => {
  const { video } = await renderVideoDetail('Trip')

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Trip')
  expect(screen.getByText('00:20')).toBeOnTheScreen()
  expect(getMountedPlayers()).toMatchObject([{ source: video.fileUri, playing: false }])
})

it('leads from an unknown id to Joined Videos', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/video/unknown' })
  expect(screen.getByText('Video not found')).toBeOnTheScreen()

  await pressButton('Go to Joined Videos')

  expect(getPathname()).toBe('/videos')
})

describe('Share', () => {
  it('opens one share sheet with the MP4 on a double tap', async () => {
    const { services, video } = await renderVideoDetail('Trip')

    await doubleTapButton('Share')

    expect(services.system.calls.sharedFiles).toMatchObject([{ uri: video.fileUri, mimeType: 'video/mp4' }])
  })

  it('reports a failure', async () => {
    const { services } = await renderVideoDetail('Trip')
    jest.spyOn(services.system, 'shareFile').mockRejectedValueOnce(new Error('No activity found'))

    await pressButton('Share')

    expect(screen.getByText('Couldn’t share the video. Try again.')).toBeOnTheScreen()
  })
})

describe('Save to Photos', () => {
  it('adds one copy on a double tap', async () => {
    const { services, video } = await renderVideoDetail('Trip')

    await doubleTapButton('Save to Photos')

    expect(services.system.calls.savedPhotoUris).toEqual([video.fileUri])
  })

  it('confirms success', async () => {
    await renderVideoDetail('Trip')

    await pressButton('Save to Photos')

    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen()
  })

  it('offers the system settings when access is denied', async () => {
    const { services } = await renderVideoDetail('Trip')
    services.system.setPhotosAccess(false)
    await pressButton('Save to Photos')

    await pressButton('Open settings')

    expect(services.system.calls.openSettingsCount).toBe(1)
  })

  it('reports a failure', async () => {
    const { services } = await renderVideoDetail('Trip')
    jest.spyOn(services.system, 'saveToPhotos').mockRejectedValueOnce(new Error('I/O error'))

    await pressButton('Save to Photos')

    expect(screen.getByText(/^Couldn’t save to Photos/)).toBeOnTheScreen()
  })
})

describe('Delete', () => {
  it('removes the file and returns to the list', async () => {
    const { services, video } = await renderVideoDetail('Trip')

    await deleteVideo()

    expect(await services.files.getFileSize(video.fileUri)).toBeNull()
    expect(screen.getByText('No joined videos yet')).toBeOnTheScreen()
  })

  it('keeps the video when it is declined', async () => {
    const { stores, video } = await renderVideoDetail('Trip')
    await pressButton('Delete')

    await pressDialogButton('Cancel')

    expect(stores.library.getState().videos).toEqual([video])
  })

  it('releases the player before it deletes the file', async () => {
    const { services } = await renderVideoDetail('Trip')
    let playerCount
    jest.spyOn(services.files, 'delete').mockImplementationOnce(async () => {
      playerCount = getMountedPlayers().length
    })

    await deleteVideo()

    expect(playerCount).toBe(0)
  })

  it('reports a failure, with the video still playable', async () => {
    const { services } = await renderVideoDetail('Trip')
    jest.spyOn(services.files, 'delete').mockRejectedValueOnce(new Error('I/O error'))

    await deleteVideo()

    expect(screen.getByText('Couldn’t delete the video. Try again.')).toBeOnTheScreen()
    expect(getMountedPlayers()).toHaveLength(1)
  })
})

describe('a missing file', () => {
  async function renderMissingVideo() {
    const { services, videos } = await renderWithVideos(['Trip'], '/videos')
    await services.files.delete(videos[0].fileUri)
    await pressButton('Trip')
  }

  it('is explained instead of played', async () => {
    await renderMissingVideo()

    expect(screen.getByRole('heading', { name: 'File missing' })).toBeOnTheScreen()
    expect(getMountedPlayers()).toEqual([])
  })

  it.each(['Share', 'Save to Photos'])('disables %s', async (name) => {
    await renderMissingVideo()

    expect(screen.getByRole('button', { name })).toBeDisabled()
  })

  it('can be deleted', async () => {
    await renderMissingVideo()

    await deleteVideo()

    expect(screen.getByText('No joined videos yet')).toBeOnTheScreen()
  })

  it('is detected when Share fails', async () => {
    const { services, video } = await renderVideoDetail('Trip')
    await services.files.delete(video.fileUri)

    await pressButton('Share')

    expect(screen.getByRole('heading', { name: 'File missing' })).toBeOnTheScreen()
  })
})
