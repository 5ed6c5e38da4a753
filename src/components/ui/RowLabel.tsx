import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text, type TextColor } from './Text'

export const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 px-4 py-2.5'

export interface RowLabelProps {
  title: string
  subtitle?: string
  /** Truncates a subtitle of unbounded length, such as a file name. */
  maxSubtitleLines?: number
}

/** The text column that the list, radio and switch rows share. */
export function RowLabel({
  title,
  subtitle,
  maxSubtitleLines,
  color
}: RowLabelProps & { color?: TextColor }): ReactElement {
  return (
    <View className="flex-1">
      <Text variant="label" color={color}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" numberOfLines={maxSubtitleLines} className="text-left">
          {subtitle}
        </Text>
      ) : null}
    </View>
  )
}
