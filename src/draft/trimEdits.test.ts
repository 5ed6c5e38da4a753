import * as fc from 'fast-check'

import { getTrackX } from '../lib/track'
import { createTrimSchema } from './rules'
import {
  findHandle,
  HANDLE_WIDTH,
  isEdgeAtLimit,
  markEdge,
  moveEdge,
  type TrimEdge
} from './trimEdits'

const DURATION_MS = 10_000
const trim = { startMs: 2000, endMs: 6000 }

test.each<[TrimEdge, number, number]>([
  ['startMs', 3000, 3000],
  ['startMs', -100, 0],
  ['startMs', 9000, 5500],
  ['endMs', 0, 2500],
  ['endMs', 10_100, 10_000]
])('moveEdge of %s towards %i stops at %i', (edge, timeMs, expectedMs) => {
  expect(moveEdge(trim, edge, timeMs, DURATION_MS)).toEqual({ ...trim, [edge]: expectedMs })
})

describe('markEdge', () => {
  test.each<[string, TrimEdge, number, object | null]>([
    ['keeps the exact milliseconds', 'startMs', 3456, { startMs: 3456, endMs: 6000 }],
    ['extends the range', 'endMs', 8000, { startMs: 2000, endMs: 8000 }],
    ['resets the end for a later start', 'startMs', 7000, { startMs: 7000, endMs: 10_000 }],
    ['resets the start for an earlier end', 'endMs', 1000, { startMs: 0, endMs: 1000 }],
    ['accepts exactly 500 ms', 'endMs', 2500, { startMs: 2000, endMs: 2500 }],
    ['rejects 499 ms', 'endMs', 2499, null],
    ['rejects a start on the end', 'startMs', 6000, null]
  ])('%s', (_description, edge, timeMs, expected) => {
    expect(markEdge(trim, edge, timeMs, DURATION_MS)).toEqual(expected)
  })
})

test('no sequence of moves and marks gives an invalid trim', () => {
  const edit = fc.tuple(
    fc.constantFrom(moveEdge, markEdge),
    fc.constantFrom<TrimEdge>('startMs', 'endMs'),
    fc.nat(DURATION_MS)
  )
  const property = fc.property(fc.array(edit), (edits) => {
    const result = edits.reduce(
      (current, [applyEdit, edge, timeMs]) =>
        applyEdit(current, edge, timeMs, DURATION_MS) ?? current,
      trim
    )
    return createTrimSchema(DURATION_MS).safeParse(result).success
  })
  fc.assert(property, { seed: 1 })
})

describe('findHandle', () => {
  const track = { width: 200, durationMs: DURATION_MS }

  test('gives each handle a 44-point target', () => {
    const edges = [6, 7, 51, 52, 108, 109, 153, 154].map((x) => findHandle(track, trim, x))
    expect(edges).toEqual([null, 'startMs', 'startMs', null, null, 'endMs', 'endMs', null])
  })

  test('finds both handles when they meet anywhere on a 30-minute clip', () => {
    const longTrack = { width: 200, durationMs: 1_800_000 }
    const property = fc.property(
      fc.nat(1_799_500),
      fc.integer({ min: 1, max: HANDLE_WIDTH }),
      (startMs, offset) => {
        const shortTrim = { startMs, endMs: startMs + 500 }
        const x = getTrackX(longTrack, startMs)
        expect(findHandle(longTrack, shortTrim, x - offset)).toBe('startMs')
        expect(findHandle(longTrack, shortTrim, x + offset)).toBe('endMs')
      }
    )
    fc.assert(property, { seed: 1 })
  })
})

test.each<[number, number, TrimEdge, boolean]>([
  [0, 6000, 'startMs', true],
  [0, 6000, 'endMs', false],
  [2000, 10_000, 'endMs', true],
  [2000, 2500, 'startMs', true]
])('isEdgeAtLimit for %i to %i at %s is %s', (startMs, endMs, edge, expected) => {
  expect(isEdgeAtLimit({ startMs, endMs }, edge, DURATION_MS)).toBe(expected)
})
