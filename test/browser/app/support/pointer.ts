import type { Locator, Page } from '@playwright/test'

export const MOVE_STEP_COUNT = 12

export interface Point {
  x: number
  y: number
}

export async function getCenter(element: Locator): Promise<Point> {
  const { x, y, width, height } = await element.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

/** Moves one touch point from `start` to `end`. Resolves with the function that releases it. */
export async function startTouchDrag(page: Page, start: Point, end: Point) {
  const session = await page.context().newCDPSession(page)
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] })
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    const fraction = step / MOVE_STEP_COUNT
    const x = start.x + (end.x - start.x) * fraction
    const y = start.y + (end.y - start.y) * fraction
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] })
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
