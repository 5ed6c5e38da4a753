import { addDays } from 'date-fns/addDays'

import { isReviewPromptDue } from './reviewPrompt'

const promptedAt = new Date(2027, 0, 8, 12)

test.each([
  [2, false],
  [3, true],
  [7, true]
])('without an earlier prompt, %d saves give %s', (joinsCompleted, expected) => {
  expect(isReviewPromptDue({ joinsCompleted, reviewPromptedAt: null }, promptedAt)).toBe(expected)
})

test.each([
  [-200, false],
  [89, false],
  [90, true]
])('%d days after a prompt gives %s', (dayCount, expected) => {
  const prefs = { joinsCompleted: 9, reviewPromptedAt: promptedAt.toISOString() }
  expect(isReviewPromptDue(prefs, addDays(promptedAt, dayCount))).toBe(expected)
})
