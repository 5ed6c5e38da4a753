import { getAdjustStepMs, getTrackTimeMs, getTrackX } from './track'

const track = { width: 200, durationMs: 10_033 }

test('getTrackX maps the duration to the width', () => {
  expect([0, 10_033].map((timeMs) => getTrackX(track, timeMs))).toEqual([0, 200])
})

describe('getTrackTimeMs', () => {
  test.each([
    ['rounds to a tenth of a second', 51, 2600],
    ['gives 0 left of the track', -30, 0],
    ['gives the exact duration right of the track', 230, 10_033]
  ])('%s', (_description, x, expected) => {
    expect(getTrackTimeMs(track, x)).toBe(expected)
  })

  test('never rounds past the duration', () => {
    expect(getTrackTimeMs({ width: 200, durationMs: 990 }, 199)).toBe(990)
  })

  test('gives 0 before the first layout', () => {
    expect(getTrackTimeMs({ ...track, width: 0 }, 0)).toBe(0)
  })
})

test.each([
  [500, 100],
  [10_033, 200],
  [1_800_000, 36_000]
])('getAdjustStepMs for %i ms is %i ms', (durationMs, expected) => {
  expect(getAdjustStepMs({ width: 200, durationMs })).toBe(expected)
})
