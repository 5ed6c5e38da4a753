import { screen } from '@testing-library/react-native'
import { createTestServices } from '../doubles'
import { pressButton } from './support/interactions'
import { renderWithVideos } from './support/joinedVideos'
import { renderApp } from './support/renderApp'

const STORE_URL = 'https://store.example/reelknit'

async function renderSettings(config = {}) {
  const app = await renderApp({ services: createTestServices({ config }), initialUrl: '/videos' })
  await pressButton('Settings')
  return app
}

it('shows the version', async () => {
  await renderSettings({ appVersion: '4.5.6' })

  expect(screen.getByText('4.5.6')).toBeOnTheScreen()
})

it('opens the feedback form', async () => {
  const { getPathname } = await renderSettings()

  await pressButton('Send feedback')

  expect(getPathname()).toBe('/feedback')
})

describe('space used', () => {
  it('shows the sizes of the saved videos and of the draft', async () => {
    const { services, stores } = await renderWithVideos(['Trip'])
    await services.files.writeText(stores.draft.getState().draft.clips[0].sourceUri, 'a'.repeat(300_000))

    await pressButton('Settings')

    expect(screen.getByText('0.1 MB')).toBeOnTheScreen()
    expect(screen.getByText('0.3 MB')).toBeOnTheScreen()
  })

  it('says that the size of the draft is unknown after a failed read', async () => {
    const { services } = await renderWithVideos([])
    jest.spyOn(services.files, 'getFileSize').mockRejectedValue(new Error('I/O error'))

    await pressButton('Settings')

    expect(screen.getByText('Unknown')).toBeOnTheScreen()
  })

  it('warns that uninstalling removes videos', async () => {
    await renderSettings()

    expect(screen.getByText(/^Uninstalling Reelknit removes videos/)).toBeOnTheScreen()
  })
})

describe('Rate the app', () => {
  it('requests the review prompt', async () => {
    const { services } = await renderSettings()

    await pressButton('Rate the app')

    expect(services.system.calls.reviewRequestCount).toBe(1)
  })

  it('reveals a link to the store page', async () => {
    const { services } = await renderSettings({ storeUrl: STORE_URL })
    expect(screen.queryByText('Open store page')).not.toBeOnTheScreen()
    await pressButton('Rate the app')

    await pressButton('Open store page')

    expect(services.system.calls.openedUrls).toEqual([STORE_URL])
  })

  it('reveals no link without a store URL', async () => {
    await renderSettings({ storeUrl: null })

    await pressButton('Rate the app')

    expect(screen.queryByText('Open store page')).not.toBeOnTheScreen()
  })

  it('opens the store page when the prompt is unavailable', async () => {
    const { services } = await renderSettings({ storeUrl: STORE_URL })
    services.system.setReviewAvailable(false)

    await pressButton('Rate the app')

    expect(services.system.calls.openedUrls).toEqual([STORE_URL])
  })

  it('says so when neither the prompt nor a store page is available', async () => {
    const { services } = await renderSettings({ storeUrl: null })
    services.system.setReviewAvailable(false)

    await pressButton('Rate the app')

    expect(screen.getByText(/^Rating isn’t available/)).toBeOnTheScreen()
  })

  it('reports a store page that does not open', async () => {
    const { services } = await renderSettings()
    jest.spyOn(services.system, 'openUrl').mockRejectedValue(new Error('No activity found'))
    await pressButton('Rate the app')

    await pressButton('Open store page')

    expect(screen.getByText(/^Couldn’t open the store page/)).toBeOnTheScreen()
  })
})
