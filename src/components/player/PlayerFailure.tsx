import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

interface PlayerFailureProps {
  clipLabel: string
  onRetry: () => void
}

/** Replaces the picture after a player error. */
export function PlayerFailure({ clipLabel, onRetry }: PlayerFailureProps): ReactElement {
  const message = `${clipLabel} couldn’t be played.`
  useAnnouncement(message)

  return (
    <View className="grow items-center justify-center gap-3 rounded-control border border-line bg-black p-4">
      <Icon name="video-off" size={24} color="danger" />
      <Text role="alert" className="text-center">
        {message}
      </Text>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </View>
  )
}
