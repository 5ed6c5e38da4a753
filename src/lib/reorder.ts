// Geometry of a vertical list whose rows can be dragged. Lengths are in points, measured from the
// top of the list. The functions are worklets, because gestures call them on the UI thread.

export interface Row {
  id: string
  /** Includes the gap below the row. */
  height: number
}

export interface RowMove {
  id: string
  targetIndex: number
}

export interface RowDrag {
  row: Row
  /** The row's distance from the top of the viewport when the drag started. */
  startViewportTop: number
  translationY: number
}

export interface Viewport {
  scrollOffset: number
  height: number
}

/** A row that is dragged this close to an edge of the viewport scrolls the list. */
const AUTO_SCROLL_MARGIN = 24
/** Points per millisecond, for each point that the row reaches into the margin or beyond it. */
const AUTO_SCROLL_RATE = 0.008

export function getListHeight(rows: Row[]): number {
  'worklet'
  return rows.reduce((total, row) => total + row.height, 0)
}

export function getRowIndex(rows: Row[], id: string): number {
  'worklet'
  return rows.findIndex((row) => row.id === id)
}

export function getRowTop(rows: Row[], id: string): number {
  'worklet'
  return getListHeight(rows.slice(0, getRowIndex(rows, id)))
}

export function moveRow(rows: Row[], { id, targetIndex }: RowMove): Row[] {
  'worklet'
  const movedRows = rows.filter((row) => row.id === id)
  const otherRows = rows.filter((row) => row.id !== id)
  return otherRows.slice(0, targetIndex).concat(movedRows, otherRows.slice(targetIndex))
}

/** The top of the dragged row, clamped to the list. */
export function getDragTop(rows: Row[], drag: RowDrag, scrollOffset: number): number {
  'worklet'
  const top = scrollOffset + drag.startViewportTop + drag.translationY
  return Math.max(0, Math.min(top, getListHeight(rows) - drag.row.height))
}

/** The index at which row `id` would rest closest to `top`. */
export function findDropIndex(rows: Row[], id: string, top: number): number {
  'worklet'
  const distances = rows.map((_row, targetIndex) =>
    Math.abs(getRowTop(moveRow(rows, { id, targetIndex }), id) - top)
  )
  return distances.indexOf(Math.min(...distances))
}

/**
 * The signed distance to scroll in a frame of `elapsedMs`. The list scrolls only in the direction
 * of the drag, so that lifting a partly hidden row does not move it.
 */
export function getAutoScrollDistance(
  rows: Row[],
  drag: RowDrag,
  viewport: Viewport,
  elapsedMs: number
): number {
  'worklet'
  const top = drag.startViewportTop + drag.translationY
  const isDownward = drag.translationY > 0
  const edgeDistance = isDownward ? viewport.height - top - drag.row.height : top
  const hiddenHeight = isDownward
    ? getListHeight(rows) - viewport.height - viewport.scrollOffset
    : viewport.scrollOffset
  const overlap = Math.min(AUTO_SCROLL_MARGIN - edgeDistance, Math.abs(drag.translationY))
  const distance = Math.min(overlap * AUTO_SCROLL_RATE * elapsedMs, hiddenHeight)
  if (distance <= 0) return 0
  return isDownward ? distance : -distance
}
