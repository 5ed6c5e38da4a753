import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { FailureScreen } from '../components/navigation/FailureScreen'
import { loadStores, type Stores } from '../stores/loadStores'
import { fontSources } from '../theme/fonts'
import { useServices } from './ServicesContext'
import { StoresContext } from './StoresContext'

type LoadState = { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; stores: Stores }

/** Holds the splash screen until the fonts and stores are loaded, then provides the stores. */
export function LaunchGate({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices()
  const [areFontsLoaded, fontError] = useFonts(fontSources)
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' })
  // After a font error, the app is still usable in the system font.
  const isSettled = loadState.status !== 'loading' && (areFontsLoaded || fontError !== null)

  const startLoading = useCallback(
    () =>
      loadStores(services).then(
        (stores) => setLoadState({ status: 'loaded', stores }),
        (error: unknown) => {
          console.warn('loadStores failed', error)
          setLoadState({ status: 'failed' })
        }
      ),
    [services]
  )

  useEffect(() => {
    void startLoading()
  }, [startLoading])

  useEffect(() => {
    if (isSettled) SplashScreen.hide()
  }, [isSettled])

  useEffect(() => {
    if (loadState.status !== 'loaded') return
    return services.system.addForegroundListener(() => void loadState.stores.draft.handleForeground())
  }, [loadState, services])

  if (!isSettled) return null
  if (loadState.status === 'loaded') return <StoresContext value={loadState.stores}>{children}</StoresContext>

  return (
    <FailureScreen
      title="Reelknit couldn’t start"
      message="Your videos couldn’t be loaded. Check that your phone has some free space, then try again."
      onRetry={startLoading}
    />
  )
}
