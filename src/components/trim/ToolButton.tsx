import type { ReactElement } from 'react'
import { mergeClasses } from '../../theme/mergeClasses'
import { Icon, type IconName } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** Four tools share one row. */
const MAX_FONT_SCALE = 1.3

interface ToolButtonProps {
  icon: IconName
  label: string
  isActive?: boolean
  isDisabled?: boolean
  /** Spoken by screen readers after the label. */
  valueText?: string
  onPress: () => void
}

export function ToolButton({ icon, label, isActive, isDisabled, valueText, onPress }: ToolButtonProps): ReactElement {
  const color = isActive ? 'accent' : 'primary'

  return (
    <Touchable
      isRepeatable
      isDisabled={isDisabled}
      accessibilityValue={{ text: valueText }}
      className={mergeClasses(
        'min-h-[60px] flex-1 items-center justify-center gap-1 rounded-control border border-line bg-card py-1.5 active:opacity-70',
        isActive && 'border-accent/40 bg-accent/10',
        isDisabled && 'opacity-50'
      )}
      onPress={onPress}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center font-medium">
        {label}
      </Text>
    </Touchable>
  )
}
