import '../global.css'

import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { AppProviders } from './context/AppProviders'
import type { Services } from './services'

const routes = require.context('../app', true, /\.tsx$/)

void SplashScreen.preventAutoHideAsync()

interface AppProps {
  /** Must keep its identity while the app is mounted: a new object reloads the stores. */
  services: Services
  /** Rendered inside the providers, next to the routes. */
  children?: ReactNode
}

export function App({ services, children }: AppProps): ReactElement {
  return (
    <>
      <StatusBar style="light" />
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
        {children}
      </AppProviders>
    </>
  )
}
