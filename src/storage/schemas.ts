import { z } from 'zod'

// Stored records hold paths relative to the document directory in their `Uri` fields; the
// repositories resolve them on load. The patterns keep a damaged record from naming another's files.
const idSchema = z.string().regex(/^[\w-]+$/)
const draftPathSchema = z.string().regex(/^draft\/[\w-]+\.\w+$/)
const videoPathSchema = z.string().regex(/^videos\/[\w-]+\/[\w-]+\.\w+$/)
const countSchema = z.int().nonnegative()
const timestampSchema = z.iso.datetime()

const draftClipSchema = z.object({
  id: idSchema,
  sourceUri: draftPathSchema,
  /** 0, like `width` and `height`, when the source could not be probed. */
  durationMs: countSchema,
  width: countSchema,
  height: countSchema,
  hasAudio: z.boolean(),
  startMs: countSchema,
  endMs: countSchema,
  order: countSchema,
  thumbnailUri: draftPathSchema.nullable(),
  fileName: z.string().nullable().default(null),
  isMuted: z.boolean().default(false),
  rotation: z.literal([0, 90, 180, 270]).default(0)
})

export const DEFAULT_MUSIC_VOLUME = 0.5

export const draftSchema = z.object({
  id: idSchema,
  clips: z.array(draftClipSchema),
  audioMode: z.enum(['original', 'clip', 'file']),
  audioClipId: idSchema.nullable(),
  audioFileUri: draftPathSchema.nullable(),
  audioFileName: z.string().nullable(),
  audioFileDurationMs: countSchema.nullable(),
  loopAudio: z.boolean(),
  updatedAt: timestampSchema,
  audioFileStartMs: countSchema.default(0),
  fadeOutAudio: z.boolean().default(false),
  keepClipAudio: z.boolean().default(false),
  /** Applies only with `keepClipAudio`. */
  musicVolume: z.number().min(0).max(1).default(DEFAULT_MUSIC_VOLUME)
})

export const joinedVideoSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  fileUri: videoPathSchema,
  thumbnailUri: videoPathSchema.nullable(),
  durationMs: countSchema,
  sizeBytes: countSchema,
  width: countSchema,
  height: countSchema,
  /** Null, like `audioMode`, when the record was rebuilt from the MP4 alone. */
  clipCount: countSchema.nullable(),
  audioMode: z.string().nullable(),
  createdAt: timestampSchema
})

export const feedbackDraftSchema = z.object({
  message: z.string(),
  contact: z.string().nullable(),
  createdAt: timestampSchema
})

export const appPrefsSchema = z.object({
  joinsCompleted: countSchema,
  reviewPromptedAt: timestampSchema.nullable()
})

export type DraftClip = z.infer<typeof draftClipSchema>
export type Draft = z.infer<typeof draftSchema>
export type JoinedVideo = z.infer<typeof joinedVideoSchema>
export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>
export type AppPrefs = z.infer<typeof appPrefsSchema>
