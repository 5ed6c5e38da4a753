import { describeRemainingTime } from './job'

test.each([
  [null, 'Starting…'],
  [0, 'A few seconds left'],
  [5000, 'A few seconds left'],
  [5001, 'About 10 seconds left'],
  [55_000, 'About 55 seconds left'],
  [55_001, 'About 1 minute left'],
  [90_000, 'About 2 minutes left']
])('%s ms remaining reads "%s"', (remainingMs, expected) => {
  expect(describeRemainingTime(remainingMs)).toBe(expected)
})
