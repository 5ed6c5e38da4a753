import type { ReactElement } from 'react'
import { View } from 'react-native'
import { mergeClasses } from '../../theme/mergeClasses'
import { Icon, type IconName } from './Icon'
import { Text, type TextColor } from './Text'

interface ChipProps {
  label: string
  icon?: IconName
  color?: TextColor
  className?: string
}

/** A small status label. It is not interactive. */
export function Chip({ label, icon, color = 'secondary', className }: ChipProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 self-start rounded-chip bg-raised px-1.5 py-px',
        className
      )}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" color={color} className="shrink font-medium">
        {label}
      </Text>
    </View>
  )
}
