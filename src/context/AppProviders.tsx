import type { ReactElement, ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import type { Services } from '../services'
import { colors } from '../theme/tokens'
import { ConfirmProvider } from './ConfirmContext'
import { LaunchGate } from './LaunchGate'
import { ServicesContext } from './ServicesContext'

interface AppProvidersProps {
  services: Services
  children: ReactNode
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <LaunchGate>
            <ConfirmProvider>{children}</ConfirmProvider>
          </LaunchGate>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
