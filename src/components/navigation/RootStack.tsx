import { Stack, ThemeProvider, type NativeStackNavigationOptions } from 'expo-router'
import type { ReactElement } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { navigationTheme } from '../../theme/navigationTheme'

export function RootStack(): ReactElement {
  const isMotionReduced = useReducedMotion()
  // Full screen, because the swipe that dismisses an iOS page sheet competes with the sliders.
  const modalOptions: NativeStackNavigationOptions = {
    presentation: 'fullScreenModal',
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom'
  }

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="trim/[id]" options={modalOptions} />
        <Stack.Screen name="preview" options={modalOptions} />
        <Stack.Screen name="processing" options={{ gestureEnabled: false }} />
        <Stack.Screen name="result" options={{ gestureEnabled: false }} />
      </Stack>
    </ThemeProvider>
  )
}
