// Expo transpiles only this file; tsx lets it import other TypeScript files.
import 'tsx/cjs'

import type { ConfigContext, ExpoConfig } from 'expo/config'

import { readReleaseSettings } from './plugins/releaseSettings'
import { colors } from './src/theme/tokens'

const APPLICATION_ID = 'app.reelknit'
const READ_PHOTOS_REASON =
  'Reelknit opens the videos you choose, so that you can trim and join them.'
const ADD_PHOTOS_REASON = 'Reelknit adds your joined video to Photos when you tap Save to Photos.'

/** Apple's required-reason APIs that the app and its libraries call, with the reason for each. */
const PRIVACY_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1', // Check for free space before writing
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1', // Read metadata of the app's own files
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1', // Measure elapsed time
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1' // Read and write the app's own settings
}

/** Adds the phone settings to `app.json`, which the browser preview shares. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    backgroundColor: colors.page,
    primaryColor: colors.accent,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      // iOS backs up the saved videos, so a restore must bring their records too.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS).map(([category, reason]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: [reason]
        }))
      }
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      // One video exceeds the 25 MB quota of Android's cloud backup.
      allowBackup: false,
      softwareKeyboardLayoutMode: 'resize',
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: colors.page
      },
      blockedPermissions: [
        'android.permission.ACCESS_MEDIA_LOCATION',
        'android.permission.READ_MEDIA_AUDIO',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.READ_MEDIA_VIDEO',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.VIBRATE'
      ]
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      // The generated exp+reelknit scheme would be registered by release builds too.
      ['expo-dev-client', { addGeneratedScheme: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: colors.page }
      ],
      [
        'expo-image-picker',
        {
          photosPermission: READ_PHOTOS_REASON,
          cameraPermission: false,
          microphonePermission: false
        }
      ],
      [
        'expo-media-library',
        {
          photosPermission: READ_PHOTOS_REASON,
          savePhotosPermission: ADD_PHOTOS_REASON,
          preventAutomaticLimitedAccessAlert: true,
          granularPermissions: []
        }
      ],
      ['./plugins/withAsyncStorageSize', { sizeMegabytes: 64 }],
      [
        './plugins/withDebugOnlyPermissions',
        { permissions: ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'] }
      ]
    ],
    experiments: { typedRoutes: true },
    extra: readReleaseSettings(process.env)
  }
}
