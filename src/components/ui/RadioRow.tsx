import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { PressHandler } from '../../hooks/useGuardedPress'
import { mergeClasses } from '../../theme/mergeClasses'
import { ROW_CLASSES, RowLabel, type RowLabelProps } from './RowLabel'
import { Touchable } from './Touchable'

interface RadioRowProps extends RowLabelProps {
  isSelected: boolean
  isDisabled?: boolean
  /** Must not be interactive: the whole row is one control. */
  trailing?: ReactNode
  onPress: PressHandler
}

export function RadioRow({
  title,
  subtitle,
  maxSubtitleLines,
  isSelected,
  isDisabled,
  trailing,
  onPress
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      className={mergeClasses(ROW_CLASSES, 'active:bg-white/5', isDisabled && 'opacity-50')}
      onPress={onPress}
    >
      <View
        className={mergeClasses(
          'h-[22px] w-[22px] items-center justify-center rounded-full border-2',
          isSelected ? 'border-accent' : 'border-outline'
        )}
      >
        {isSelected && <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
      </View>
      <RowLabel title={title} subtitle={subtitle} maxSubtitleLines={maxSubtitleLines} />
      {trailing}
    </Touchable>
  )
}
