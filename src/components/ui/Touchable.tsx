import type { ReactElement } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import { useGuardedPress, type PressHandler } from '../../hooks/useGuardedPress'

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'disabled'> {
  onPress: PressHandler
  isDisabled?: boolean
  /** Lets every tap through, for steppers and toggles. */
  isRepeatable?: boolean
}

/** An unstyled button that ignores double taps. Callers add an `active:` class as pressed feedback. */
export function Touchable({ onPress, isDisabled, isRepeatable, ...props }: TouchableProps): ReactElement {
  const handleGuardedPress = useGuardedPress(onPress)

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={isRepeatable ? () => onPress() : handleGuardedPress}
      {...props}
    />
  )
}
