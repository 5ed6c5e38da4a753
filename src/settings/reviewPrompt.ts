import { differenceInDays } from 'date-fns/differenceInDays'

import type { AppPrefs } from '../storage/schemas'

const MIN_SAVE_COUNT = 3
const MIN_INTERVAL_DAYS = 90

export function isReviewPromptDue(
  { joinsCompleted, reviewPromptedAt }: AppPrefs,
  now: Date
): boolean {
  if (joinsCompleted < MIN_SAVE_COUNT) return false
  return reviewPromptedAt === null || differenceInDays(now, reviewPromptedAt) >= MIN_INTERVAL_DAYS
}
