import type { ReactElement } from 'react'
import { View } from 'react-native'
import { mergeClasses } from '../../theme/mergeClasses'
import { Icon, type IconName } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** Four tools share one row. */
const MAX_FONT_SCALE = 1.3

interface ToolButtonProps {
  icon: IconName
  /** Draws a vertical bar beside the icon, which Feather has no glyph for. */
  barSide?: 'left' | 'right'
  label: string
  isActive?: boolean
  isDisabled?: boolean
  /** Spoken by screen readers after the label. */
  valueText?: string
  onPress: () => void
}

export function ToolButton({
  icon,
  barSide,
  label,
  isActive,
  isDisabled,
  valueText,
  onPress
}: ToolButtonProps): ReactElement {
  const color = isActive ? 'accent' : 'primary'
  const bar = <View className="h-4 w-0.5 rounded-full bg-primary" />

  return (
    <Touchable
      isRepeatable
      isDisabled={isDisabled}
      accessibilityValue={{ text: valueText }}
      className={mergeClasses(
        'min-h-[60px] flex-1 items-center justify-center gap-0.5 py-1.5 active:bg-white/10',
        isDisabled && 'opacity-40'
      )}
      onPress={onPress}
    >
      <View className="flex-row items-center">
        {barSide === 'left' && bar}
        <Icon name={icon} size={20} color={color} />
        {barSide === 'right' && bar}
      </View>
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center font-medium">
        {label}
      </Text>
    </Touchable>
  )
}
