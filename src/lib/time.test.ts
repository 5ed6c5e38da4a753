import * as fc from 'fast-check'

import { formatDuration, formatTimecode, parseTimecode } from './time'

test.each([
  [0, '00:00'],
  [500, '00:01'],
  [60_000, '01:00'],
  [119_600, '02:00'],
  [7_507_000, '125:07']
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected)
})

test.each([
  [0, '00:00.0'],
  [3067, '00:03.0'],
  [59_999, '00:59.9'],
  [6_000_000, '100:00.0']
])('formatTimecode(%d) is %s', (timeMs, expected) => {
  expect(formatTimecode(timeMs)).toBe(expected)
})

test.each([
  ['1:00', 60_000],
  ['75', 75_000],
  ['1:02,5', 62_500],
  [' 1 : 02 . 5 ', 62_500],
  ['125:07', 7_507_000],
  ['1:02:03', 3_723_000],
  ['.5', 500],
  ['2.', 2000],
  ['0:01.234', 1234],
  ['１：０２．５', 62_500],
  ['١:٠٢٫٥', 62_500],
  ['١:٠٢،٥', 62_500],
  ['1：02。5', 62_500],
  ['\u200e1:02.5\u202c', 62_500],
  [':30', 30_000]
])('parseTimecode(%j) is %d', (text, expected) => {
  expect(parseTimecode(text)).toBe(expected)
})

test.each(['', 'abc', '-1', '1:', '1:75', '1 30', '1.2.3', '1e3', '1:2:3:4', '9'.repeat(30)])(
  'parseTimecode(%j) is null',
  (text) => {
    expect(parseTimecode(text)).toBeNull()
  }
)

test('parseTimecode inverts formatTimecode to a tenth of a second', () => {
  fc.assert(
    fc.property(fc.nat(36_000_000), (timeMs) => {
      expect(parseTimecode(formatTimecode(timeMs))).toBe(timeMs - (timeMs % 100))
    }),
    { seed: 1 }
  )
})
