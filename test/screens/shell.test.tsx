import { render, screen } from '@testing-library/react-native'
import * as SplashScreen from 'expo-splash-screen'
import { Slot } from 'expo-router'
import { Text } from 'react-native'
import { ErrorBoundary } from '../../app/_layout'
import { AppProviders } from '../../src/context/AppProviders'
import * as storeLoader from '../../src/stores/loadStores'
import { createFakeVideo, createTestServices } from '../doubles'
import { advanceTime, getTab, pressButton, pressElement } from './support/interactions'
import { renderApp } from './support/renderApp'

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }))

function renderProviders() {
  render(
    <AppProviders services={createTestServices()}>
      <Text>Loaded</Text>
    </AppProviders>
  )
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.mocked(SplashScreen.hide).mockClear()
})

describe('launch', () => {
  it('holds the splash screen until the stores are loaded', async () => {
    renderProviders()
    expect(SplashScreen.hide).not.toHaveBeenCalled()

    await screen.findByText('Loaded')

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1)
  })

  it('starts on a retry after loading failed', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    jest.spyOn(storeLoader, 'loadStores').mockRejectedValueOnce(new Error('I/O error'))
    renderProviders()
    await screen.findByText('Reelknit couldn’t start')

    await pressButton('Try again')

    expect(await screen.findByText('Loaded')).toBeOnTheScreen()
  })

  it('loads the stores once, however the user navigates', async () => {
    const loadStores = jest.spyOn(storeLoader, 'loadStores').mockClear()
    await renderApp()

    await pressElement(getTab('Joined Videos'))

    expect(loadStores).toHaveBeenCalledTimes(1)
  })

  it('imports a pending selection when the app returns to the foreground', async () => {
    const { services, stores } = await renderApp()
    services.pickers.setPendingVideos([createFakeVideo()])

    services.system.emitForeground()
    await advanceTime(100)

    expect(stores.draft.getState().draft.clips).toHaveLength(1)
  })
})

describe('navigation', () => {
  it('marks the open tab as selected', async () => {
    await renderApp()

    await pressElement(getTab('Joined Videos'))

    expect(getTab('Joined Videos')).toBeSelected()
    expect(getTab('Create')).not.toBeSelected()
  })

  it('leads from an unknown link to Create', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/unknown' })

    await pressButton('Go to Create')

    expect(getPathname()).toBe('/')
  })

  it('renders a crashed screen again on a retry', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
    let shouldThrow = true
    function UnstableScreen() {
      if (shouldThrow) throw new Error('Render failed')
      return <Text>Recovered</Text>
    }
    await renderApp({ routes: { _layout: { default: () => <Slot />, ErrorBoundary }, index: UnstableScreen } })
    await screen.findByText('Something went wrong')

    shouldThrow = false
    await pressButton('Try again')

    expect(screen.getByText('Recovered')).toBeOnTheScreen()
    consoleError.mockRestore()
  })
})
