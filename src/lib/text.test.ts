import { countCharacters, formatMegabytes } from './text'

test.each([
  ['an accented letter', 'é'],
  ['a decomposed accented letter', 'é'.normalize('NFD')],
  ['a decomposed Hangul syllable', '한'.normalize('NFD')],
  ['a CRLF line break', '\r\n'],
  ['an emoji', '🎉']
])('countCharacters counts %s once', (_, text) => {
  expect(countCharacters(text)).toBe(1)
})

test.each([
  [0, '0 MB'],
  [1, '0.1 MB'],
  [12_340_000, '12.3 MB'],
  [99_990_000, '100 MB'],
  [2_160_000_000, '2160 MB']
])('formatMegabytes(%d) is %s', (sizeBytes, expected) => {
  expect(formatMegabytes(sizeBytes)).toBe(expected)
})
