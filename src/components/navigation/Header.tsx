import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { PressHandler } from '../../hooks/useGuardedPress'
import { mergeClasses } from '../../theme/mergeClasses'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'

/** The header does not scroll, so its text grows less than the body's. */
const MAX_FONT_SCALE = 1.5

interface HeaderProps {
  title: string
  subtitle?: string
  /** Shows the leading button. */
  onBack?: PressHandler
  backIcon?: 'chevron-left' | 'x'
  backLabel?: string
  actions?: ReactNode
  hasSettingsButton?: boolean
}

export function Header({
  title,
  subtitle,
  onBack,
  backIcon = 'chevron-left',
  backLabel = 'Back',
  actions,
  hasSettingsButton
}: HeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-2 py-1.5">
      {onBack && <IconButton icon={backIcon} label={backLabel} iconSize={24} onPress={onBack} />}
      <View className={mergeClasses('flex-1', !onBack && 'pl-3')}>
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {hasSettingsButton && (
        <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
      )}
    </View>
  )
}
