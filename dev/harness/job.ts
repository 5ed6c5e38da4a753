import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { z } from 'zod'
import { MAX_CLIP_COUNT, MIN_CLIP_COUNT } from '../../src/draft/model'
import type { JoinErrorCode } from '../../src/services/joiner'

const timeMsSchema = z.int().nonnegative()

const clipSchema = z.strictObject({
  path: z.string(),
  startMs: timeMsSchema.optional(),
  endMs: timeMsSchema.optional(),
  muted: z.boolean().optional(),
  /** Degrees clockwise. */
  turn: z.literal([0, 90, 180, 270]).optional()
})

const musicOptionsSchema = z.strictObject({
  loop: z.boolean().optional(),
  fadeOut: z.boolean().optional(),
  keepClipAudio: z.boolean().optional(),
  /** The music's gain when `keepClipAudio` is set. */
  volume: z.number().min(0).max(1).optional()
})

const audioSchema = z.discriminatedUnion('mode', [
  musicOptionsSchema.extend({ mode: z.literal('original').optional() }),
  musicOptionsSchema.extend({ mode: z.literal('clip'), clip: z.int().nonnegative() }),
  musicOptionsSchema.extend({
    mode: z.literal('file'),
    path: z.string(),
    startMs: timeMsSchema.optional()
  })
])

const jobSchema = z.object({
  clips: z.array(clipSchema).min(MIN_CLIP_COUNT).max(MAX_CLIP_COUNT),
  audio: audioSchema.optional(),
  /** Lets the joiner finish its idle work before the join is timed. */
  prepared: z.boolean().optional()
})

export type Job = z.infer<typeof jobSchema>

/** `joinMs` runs from the call to `join` to its verified output. */
export type JobResult = { joinMs: number } | { errorCode: JoinErrorCode; message: string }

/** The distinct input paths of `job`. */
export function listInputPaths({ clips, audio }: Job): string[] {
  const musicPaths = audio?.mode === 'file' ? [audio.path] : []
  return [...new Set([...clips.map((clip) => clip.path), ...musicPaths])]
}

/** Validates the job file, and resolves its input paths against its directory. */
export async function readJob(jobPath: string): Promise<Job> {
  const { data: job, error } = jobSchema.safeParse(JSON.parse(await readFile(jobPath, 'utf8')))
  if (error) throw new Error(z.prettifyError(error))
  const resolvePath = <Input extends { path: string }>(input: Input): Input => ({
    ...input,
    path: path.resolve(path.dirname(jobPath), input.path)
  })
  return {
    ...job,
    clips: job.clips.map(resolvePath),
    audio: job.audio?.mode === 'file' ? resolvePath(job.audio) : job.audio
  }
}
