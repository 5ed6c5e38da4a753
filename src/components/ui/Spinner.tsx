import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { colors, type ColorName } from '../../theme/tokens'

/** Decorative: the text next to it says what is loading. */
export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  )
}
