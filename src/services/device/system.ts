import { randomUUID } from 'expo-crypto'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { openSettings, openURL } from 'expo-linking'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import * as StoreReview from 'expo-store-review'
import { AppState, Platform } from 'react-native'

import { ignoreRejection } from '../../lib/promises'
import type { SystemService } from '../system'
import { playHaptic } from './haptics'

const ANDROID_11_API_LEVEL = 30
const KEEP_AWAKE_TAG = 'reelknit'

async function requestAddOnlyAccess(): Promise<boolean> {
  // Android 11 and later add media without a permission, though 11 and 12 would still prompt.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true
  const isWriteOnly = true
  return (await requestPermissionsAsync(isWriteOnly)).granted
}

export const deviceSystem: SystemService = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async saveToPhotos(uri) {
    if (!(await requestAddOnlyAccess())) return 'denied'
    await Asset.create(uri)
    return 'saved'
  },

  async openUrl(url) {
    await openURL(url)
  },

  openSettings,

  async requestReview() {
    if (!(await StoreReview.isAvailableAsync())) return false
    try {
      await StoreReview.requestReview()
      return true
    } catch {
      // Google Play refused the request, or iOS has no foreground scene.
      return false
    }
  },

  setKeepAwake: (isEnabled) =>
    void ignoreRejection(
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG)
    ),

  playHaptic: (kind) => void ignoreRejection(playHaptic(kind)),

  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener()
    })
    return () => subscription.remove()
  },

  createId: randomUUID,

  getCurrentDate: () => new Date()
}
