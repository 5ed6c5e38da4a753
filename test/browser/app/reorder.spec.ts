import type { Locator, Page } from '@playwright/test'
import { generateFile } from '../../media/fixtureCache'
import { expect, openApp, test } from './support'
import {
  generateVideos,
  getButton,
  getCardDurations,
  getCards,
  openWithVideos
} from './support/create'
import { getCenter, MOVE_STEP_COUNT, startTouchDrag } from './support/pointer'

const ROW_HEIGHT = 84
const CARD_GAP = 8

function getGrip(page: Page, index: number) {
  return page.getByTestId('drag-grip').nth(index)
}

/** Holds the mouse button on `element` until its card is lifted, then moves it by `distanceY`. */
async function startMouseDrag(element: Locator, distanceY: number) {
  const page = element.page()
  const { x, y } = await getCenter(element)
  await page.mouse.move(x, y)
  await page.mouse.down()
  await page.mouse.move(x, y + 1)
  await getCards(page)
    .getByRole('button', { name: /^Remove/, disabled: true })
    .waitFor()
  await page.mouse.move(x, y + distanceY, { steps: MOVE_STEP_COUNT })
}

async function dragWithMouse(element: Locator, distanceY: number) {
  await startMouseDrag(element, distanceY)
  await element.page().mouse.up()
}

async function dragWithTouch(element: Locator, distanceY: number) {
  const { x, y } = await getCenter(element)
  const releaseTouch = await startTouchDrag(element.page(), { x, y }, { x, y: y + distanceY })
  await releaseTouch()
}

function measureCardGaps(page: Page) {
  return getCards(page).evaluateAll((cards) => {
    const boxes = cards.map((card) => card.getBoundingClientRect())
    return boxes.slice(1).map((box, index) => Math.round(box.top - boxes[index].bottom))
  })
}

test('the order from a mouse drag of the grip survives a restart', async ({ page }) => {
  await openWithVideos(page, generateVideos(1, 2, 3))

  await dragWithMouse(getGrip(page, 0), 2 * ROW_HEIGHT)
  await expect(getCardDurations(page)).toHaveText(['00:02', '00:03', '00:01'])
  await openApp(page)

  await expect(getCardDurations(page)).toHaveText(['00:02', '00:03', '00:01'])
})

test('a long press drags a card without opening Trim', async ({ page }) => {
  await openWithVideos(page, generateVideos(1, 2, 3))

  await dragWithMouse(getCards(page).nth(2), -ROW_HEIGHT)

  await expect(getCardDurations(page)).toHaveText(['00:01', '00:03', '00:02'])
  await expect(getButton(page, 'Trim Clip 2')).toBeEnabled()
  await expect(page).toHaveURL('/')
})

test('cards of unequal height rest evenly spaced after a drop', async ({ page }) => {
  await openWithVideos(page, [generateFile('not a video', 'mp4'), ...generateVideos(1, 2)])

  await dragWithMouse(getGrip(page, 0), ROW_HEIGHT)

  await expect(getCards(page).nth(1)).toContainText('damaged')
  await expect.poll(() => measureCardGaps(page)).toEqual([CARD_GAP, CARD_GAP])
})

test('a displaced card does not move in any frame of the drop', async ({ page }) => {
  await openWithVideos(page, generateVideos(1, 2, 3))
  const { y: expectedTop } = await getCards(page).first().boundingBox()
  const displacedCard = getCards(page).filter({ hasText: '00:02' })
  await startMouseDrag(getGrip(page, 0), ROW_HEIGHT)
  await expect.poll(async () => (await displacedCard.boundingBox()).y).toBe(expectedTop)
  const recordedTops = await displacedCard.evaluateHandle((card) => {
    const tops = new Set<number>()
    requestAnimationFrame(function recordTop() {
      tops.add(card.getBoundingClientRect().top)
      requestAnimationFrame(recordTop)
    })
    return tops
  })

  await page.mouse.up()
  await expect(displacedCard).toContainText('Clip 1')
  await expect(getButton(page, 'Trim Clip 2')).toBeEnabled()

  expect(await recordedTops.evaluate((tops) => [...tops])).toEqual([expectedTop])
})

test.describe('on a 320 × 568 touch screen with five clips', () => {
  test.use({ viewport: { width: 320, height: 568 }, hasTouch: true })

  test.beforeEach(({ page }) => openWithVideos(page, generateVideos(1, 2, 3, 4, 5)))

  test('a touch drag of the grip reorders the clips', async ({ page }) => {
    await dragWithTouch(getGrip(page, 2), -2 * ROW_HEIGHT)

    await expect(getCardDurations(page)).toHaveText(['00:03', '00:01', '00:02', '00:04', '00:05'])
  })

  test('a swipe on a card scrolls the list instead of reordering', async ({ page }) => {
    await dragWithTouch(getCards(page).nth(3), -3 * ROW_HEIGHT)

    await expect(getCards(page).last()).toBeInViewport({ ratio: 1 })
    await expect(getCardDurations(page)).toHaveText(['00:01', '00:02', '00:03', '00:04', '00:05'])
  })

  test('holding a card at the bottom edge scrolls it to the end of the list', async ({ page }) => {
    const { height: viewportHeight } = await page.getByTestId('clip-list').boundingBox()
    await startMouseDrag(getGrip(page, 0), viewportHeight - ROW_HEIGHT)

    await expect
      .poll(() => page.getByTestId('clip-list').evaluate((list) => list.scrollTop))
      .toBe(5 * ROW_HEIGHT - viewportHeight)
    await page.mouse.up()

    await expect(getCardDurations(page)).toHaveText(['00:02', '00:03', '00:04', '00:05', '00:01'])
  })
})
