import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState icon="compass" title="Nothing here" message="This link doesn’t lead anywhere in Reelknit.">
        <Button label="Go to Create" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  )
}
