import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { useEffect } from 'react'
import { AppProviders } from '../../../src/context/AppProviders'
import { useStores } from '../../../src/context/StoresContext'
import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/hooks/useGuardedPress'
import type { Stores } from '../../../src/stores/loadStores'
import { createTestServices, type TestServices } from '../../doubles'

interface RenderAppOptions {
  services?: TestServices
  initialUrl?: string
  /** Replaces the app's routes, such as `{ index: ComponentUnderTest }`. */
  routes?: Parameters<typeof renderRouter>[0]
}

function StoresProbe({ onLoad }: { onLoad: (stores: Stores) => void }) {
  const stores = useStores()
  useEffect(() => onLoad(stores), [onLoad, stores])
  return null
}

/** Launches the app with Jest's fake timers on, and resolves once the stores are loaded. */
export async function renderApp({
  services = createTestServices(),
  initialUrl = '/',
  routes = './app'
}: RenderAppOptions = {}) {
  const onLoad = jest.fn<void, [Stores]>()
  const view = renderRouter(routes, {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services}>
        {children}
        <StoresProbe onLoad={onLoad} />
      </AppProviders>
    )
  })
  await waitFor(() => expect(onLoad).toHaveBeenCalled())
  return { services, stores: onLoad.mock.calls[0][0], getPathname: view.getPathname, unmount: view.unmount }
}

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Presses `element` long enough after the previous press that the two are not a double tap. */
export async function pressElement(element) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS)
  fireEvent.press(element)
  await advanceTime(0)
}

export async function pressButton(name: string | RegExp) {
  await pressElement(await screen.findByRole('button', { name }))
}
