import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { Platform, Pressable, View } from 'react-native'
import { mergeClasses } from '../../theme/mergeClasses'
import { Icon, type IconName } from '../ui/Icon'
import { Text } from '../ui/Text'

const TABS_BY_ROUTE_NAME: Record<string, { label: string; icon: IconName }> = {
  index: { label: 'Create', icon: 'scissors' },
  videos: { label: 'Joined Videos', icon: 'film' }
}

// iOS has no trait for the `tab` role, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-page px-2"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      {state.routes.map((route, index) => {
        const { label, icon } = TABS_BY_ROUTE_NAME[route.name]
        const isSelected = index === state.index
        const color = isSelected ? 'accent' : 'secondary'

        function handlePress(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name)
        }

        return (
          <Pressable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            className="min-h-14 flex-1 items-center gap-0.5 active:opacity-70"
            onPress={handlePress}
          >
            <View className={mergeClasses('mb-1.5 h-[3px] w-10 rounded-b-chip', isSelected && 'bg-accent')} />
            <Icon name={icon} color={color} />
            <Text
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.4}
              className={isSelected ? 'font-bold' : 'font-medium'}
            >
              {label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
