import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { z } from 'zod'

import type { BuildConfig } from '../system'

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    feedbackEmail: z.string().optional(),
    appStoreUrl: z.string().optional(),
    playStoreUrl: z.string().optional()
  })
})

/** Reads the values that `app.config.ts` had when the app was built. */
export function readBuildConfig(): BuildConfig {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig)
  return {
    appVersion: version,
    feedbackEmail: extra.feedbackEmail ?? null,
    storeUrl: Platform.select({ ios: extra.appStoreUrl, android: extra.playStoreUrl }) ?? null
  }
}
