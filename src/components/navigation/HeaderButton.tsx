import type { ReactElement } from 'react'
import type { PressHandler } from '../../hooks/useGuardedPress'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** Leaves room for the header's title on a narrow phone. */
const MAX_FONT_SCALE = 1.3

/** A text button for the `actions` of a `Header`. */
export function HeaderButton({ label, onPress }: { label: string; onPress: PressHandler }): ReactElement {
  return (
    <Touchable className="min-h-11 justify-center rounded-control px-3 active:bg-white/10" onPress={onPress}>
      <Text variant="label" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  )
}
