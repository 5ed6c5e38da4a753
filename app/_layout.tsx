import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'
import { FailureScreen } from '../src/components/navigation/FailureScreen'

export { RootStack as default } from '../src/components/navigation/RootStack'

/** Keeps the tabs beneath a screen that is opened by a deep link. */
export const unstable_settings = { anchor: '(tabs)' }

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FailureScreen title="Something went wrong" message="Your clips and saved videos are still here." onRetry={retry} />
  )
}
