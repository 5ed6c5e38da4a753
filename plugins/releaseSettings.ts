import { z } from 'zod'

/** Unset values are undefined, because Expo serializes a null in `extra` as `{}`. */
export interface ReleaseSettings {
  feedbackEmail?: string
  appStoreUrl?: string
  playStoreUrl?: string
}

const storeUrlSchema = z.url({ protocol: /^https$/ }).optional()

const environmentSchema = z.object({
  REELKNIT_FEEDBACK_EMAIL: z.email().optional(),
  REELKNIT_APP_STORE_URL: storeUrlSchema,
  REELKNIT_PLAY_STORE_URL: storeUrlSchema
})

/** An empty variable counts as unset. Throws when a variable is malformed. */
export function readReleaseSettings(
  environment: Record<string, string | undefined>
): ReleaseSettings {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '')
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyVariables))
  if (error) throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`)
  return {
    feedbackEmail: data.REELKNIT_FEEDBACK_EMAIL,
    appStoreUrl: data.REELKNIT_APP_STORE_URL,
    playStoreUrl: data.REELKNIT_PLAY_STORE_URL
  }
}
