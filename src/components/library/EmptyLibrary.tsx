import { router } from 'expo-router'
import type { ReactElement } from 'react'
import type { PressHandler } from '../../hooks/useGuardedPress'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'

interface EmptyLibraryProps {
  hasLoadFailed: boolean
  onReload: PressHandler
}

export function EmptyLibrary({ hasLoadFailed, onReload }: EmptyLibraryProps): ReactElement {
  if (hasLoadFailed) {
    return (
      <EmptyState
        icon="alert-triangle"
        iconColor="warning"
        title="Couldn’t load your videos"
        message="Nothing was deleted."
      >
        <Button label="Try again" icon="refresh-cw" onPress={onReload} />
      </EmptyState>
    )
  }

  return (
    <EmptyState
      icon="film"
      title="No joined videos yet"
      message="Join a few clips and save the result. You’ll find it here, ready to share."
    >
      <Button label="Go to Create" icon="scissors" onPress={() => router.navigate('/')} />
    </EmptyState>
  )
}
