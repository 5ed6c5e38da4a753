import type { ReactElement } from 'react'
import { goBack } from '../navigation/goBack'
import { Header } from '../navigation/Header'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import type { IconName } from '../ui/Icon'
import { Screen } from '../ui/Screen'

interface UnavailableScreenProps {
  screenTitle: string
  icon: IconName
  title: string
  message: string
}

/** Trim or Preview when there is nothing to play. */
export function UnavailableScreen({ screenTitle, icon, title, message }: UnavailableScreenProps): ReactElement {
  return (
    <Screen header={<Header title={screenTitle} backIcon="x" backLabel="Close" onBack={goBack} />}>
      <EmptyState icon={icon} title={title} message={message}>
        <Button label="Back to Create" onPress={goBack} />
      </EmptyState>
    </Screen>
  )
}
