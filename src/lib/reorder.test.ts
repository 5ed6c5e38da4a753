import { findDropIndex, getAutoScrollDistance, getDragTop, getRowTop, moveRow } from './reorder'

const rows = [
  { id: 'a', height: 80 },
  { id: 'b', height: 200 },
  { id: 'c', height: 80 }
]

test('a row starts below the rows before it', () => {
  expect(rows.map(({ id }) => getRowTop(rows, id))).toEqual([0, 80, 280])
})

test('applying a move twice gives the same order as applying it once', () => {
  const move = { id: 'a', targetIndex: 1 }

  expect(moveRow(moveRow(rows, move), move).map(({ id }) => id)).toEqual(['b', 'a', 'c'])
})

test.each([
  ['a', 99, 0],
  ['a', 101, 1],
  ['a', 280, 2],
  ['b', 0, 0],
  ['b', 160, 2]
])('row %s dropped at %d gets index %d', (id, top, expected) => {
  expect(findDropIndex(rows, id, top)).toBe(expected)
})

test.each([
  [-50, 0, 0],
  [50, 0, 50],
  [50, 30, 80],
  [900, 0, 280]
])('a drag by %d at scroll offset %d has top %d', (translationY, scrollOffset, expected) => {
  const drag = { row: rows[0], startViewportTop: 0, translationY }

  expect(getDragTop(rows, drag, scrollOffset)).toBe(expected)
})

describe('getAutoScrollDistance', () => {
  function getDistance({ startViewportTop = 80, translationY, scrollOffset = 60 }) {
    const drag = { row: rows[0], startViewportTop, translationY }
    return getAutoScrollDistance(rows, drag, { scrollOffset, height: 240 }, 16)
  }

  test('is zero away from the edges', () => {
    expect(getDistance({ translationY: 20 })).toBe(0)
  })

  test('is positive at the bottom edge', () => {
    expect(getDistance({ translationY: 80 })).toBeGreaterThan(0)
  })

  test('is negative at the top edge', () => {
    expect(getDistance({ translationY: -80 })).toBeLessThan(0)
  })

  test('is zero for a partly hidden row that has not moved', () => {
    expect(getDistance({ startViewportTop: -40, translationY: 0 })).toBe(0)
  })

  test('stops at the end of the list', () => {
    expect(getDistance({ translationY: 200, scrollOffset: 119 })).toBe(1)
  })
})
