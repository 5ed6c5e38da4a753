import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from './Text'

/** A small status label. It is not interactive. */
export function Chip({ label }: { label: string }): ReactElement {
  return (
    <View className="max-w-full self-start rounded-chip bg-raised px-1.5 py-px">
      <Text variant="caption" className="font-medium">
        {label}
      </Text>
    </View>
  )
}
