import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { mergeClasses } from '../../theme/mergeClasses'
import type { ColorName } from '../../theme/tokens'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface EmptyStateProps {
  icon: IconName
  iconColor?: ColorName
  title: string
  message?: string
  className?: string
  /** Usually the button that leads on. */
  children?: ReactNode
}

/** Fills its parent and centres its content. */
export function EmptyState({
  icon,
  iconColor = 'accent',
  title,
  message,
  className,
  children
}: EmptyStateProps): ReactElement {
  return (
    <View className={mergeClasses('grow items-center justify-center gap-5 py-6', className)}>
      <View className="h-[70px] w-[70px] items-center justify-center rounded-sheet bg-raised">
        <Icon name={icon} size={30} color={iconColor} />
      </View>
      <View className="w-full max-w-[280px] gap-2">
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.5} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}
