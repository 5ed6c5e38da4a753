import type { ReactElement } from 'react'
import { ScrollView } from 'react-native'
import type { PressHandler } from '../../hooks/useGuardedPress'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'

interface FailureScreenProps {
  title: string
  message: string
  onRetry: PressHandler
}

/** Replaces the whole app, so it depends on no provider. Its padding clears the system bars. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <ScrollView className="flex-1 bg-page" contentContainerClassName="grow px-5 py-16">
      <EmptyState icon="alert-triangle" iconColor="warning" title={title} message={message}>
        <Button label="Try again" icon="refresh-cw" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  )
}
