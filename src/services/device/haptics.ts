import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync
} from 'expo-haptics'
import { Platform } from 'react-native'

import type { HapticKind } from '../system'

const IOS_HAPTICS: Record<HapticKind, () => Promise<void>> = {
  lift: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
  drop: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success)
}

/** Unlike the vibrator, these follow the user's touch feedback setting and need no permission. */
const ANDROID_HAPTICS: Record<HapticKind, AndroidHaptics> = {
  lift: AndroidHaptics.Long_Press,
  selection: AndroidHaptics.Clock_Tick,
  drop: AndroidHaptics.Context_Click,
  success: AndroidHaptics.Confirm
}

/** Rejects for `success` before Android 11, which has no such effect. */
export function playHaptic(kind: HapticKind): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(ANDROID_HAPTICS[kind])
    : IOS_HAPTICS[kind]()
}
