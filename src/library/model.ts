import { format } from 'date-fns/format'
import { z } from 'zod'

import { countCharacters } from '../lib/text'
import type { JoinedVideo } from '../storage/schemas'

export type { JoinedVideo }

export const MAX_TITLE_LENGTH = 60

export const titleSchema = z
  .string()
  .trim()
  .min(1, 'Enter a title')
  .refine(
    (title) => countCharacters(title) <= MAX_TITLE_LENGTH,
    `Use ${MAX_TITLE_LENGTH} characters or fewer`
  )

/** `1 May 2024, 14:32`, in local time. */
export function formatCreationDate({ createdAt }: JoinedVideo): string {
  return format(createdAt, 'd MMM yyyy, HH:mm')
}

export function sortNewestFirst(videos: readonly JoinedVideo[]): JoinedVideo[] {
  // UTC ISO timestamps sort as strings.
  return [...videos].sort((first, second) => {
    if (first.createdAt === second.createdAt) return 0
    return first.createdAt < second.createdAt ? 1 : -1
  })
}
