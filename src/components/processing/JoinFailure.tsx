import { router } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useState, type ReactElement } from 'react'
import { useStores } from '../../context/StoresContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'

interface JoinFailureProps {
  message: string
  wasBackgrounded: boolean
}

export function JoinFailure({ message, wasBackgrounded }: JoinFailureProps): ReactElement {
  const { join } = useStores()
  const [isRetrying, setIsRetrying] = useState(false)

  async function retryJoin(): Promise<void> {
    setIsRetrying(true)
    const hasStarted = await join.retryJoin()
    setIsRetrying(false)
    // Create flags the source that still blocks the join.
    if (!hasStarted) router.dismissTo('/')
  }

  useAnnouncement(message)
  // Leaving while the sources are rechecked would let the job start behind another screen.
  usePreventRemove(isRetrying, () => {})

  return (
    <Screen
      footer={
        <>
          <Button label="Retry" icon="refresh-cw" isBusy={isRetrying} onPress={retryJoin} />
          <Button label="Back" variant="quiet" isDisabled={isRetrying} onPress={() => router.dismissTo('/')} />
        </>
      }
    >
      {wasBackgrounded ? (
        <EmptyState icon="pause-circle" iconColor="warning" title="Join interrupted" message={message} />
      ) : (
        <EmptyState icon="alert-circle" iconColor="danger" title="Couldn’t join" message={message} />
      )}
    </Screen>
  )
}
