import { waitFor } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { useEffect } from 'react'
import { AppProviders } from '../../../src/context/AppProviders'
import { useStores } from '../../../src/context/StoresContext'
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

/** Closes the app, and launches it again with the same files and records. */
export function relaunchApp({ services: { files, keyValue }, unmount }, initialUrl = '/') {
  unmount()
  return renderApp({ services: createTestServices({ files, keyValue }), initialUrl })
}
