import type { Page } from '@playwright/test'
import { generateVideo } from '../../media/generate'
import { inspectMedia, readColorName, readFrameIndexes } from '../../media/inspect'
import {
  downloadStoredFile,
  expect,
  findAccessibilityViolations,
  listStoredFiles,
  pressButton,
  test
} from './support'
import { generateVideos, getButton, getCardDurations, openWithVideos } from './support/create'
import {
  captureElement,
  clickTrack,
  enterTrim,
  getTimeField,
  recordPresentedFrames
} from './support/editing'
import { joinDraft, listStoredMp4s } from './support/joinedVideos'
import { getCenter, MOVE_STEP_COUNT, startTouchDrag, type Point } from './support/pointer'

const SEEK_PAINT_DELAY_MS = 400

const generateFiveMinuteVideo = () => generateVideo({ durationSeconds: 300, tone: null })
const listIndexes = (first: number, count: number) =>
  Array.from({ length: count }, (_, offset) => first + offset)

async function openTrim(page: Page, path = generateVideo({ durationSeconds: 10 })) {
  await openWithVideos(page, [path])
  await pressButton(page, 'Trim Clip 1')
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4)
}

async function readVisibleFrameIndex(page: Page) {
  const letterboxCrop = 'crop=iw:iw*9/16'
  return readFrameIndexes(await captureElement(page.locator('video')), letterboxCrop)[0]
}

async function startMouseDrag(page: Page, start: Point, end: Point) {
  await page.mouse.move(start.x, start.y)
  await page.mouse.down()
  const lastStepX = (end.x - start.x) / MOVE_STEP_COUNT
  await page.mouse.move(end.x - lastStepX, end.y, { steps: MOVE_STEP_COUNT - 1 })
  // Chromium can keep showing the earlier frame when two seeks end almost together.
  await expect(page.locator('video')).toHaveJSProperty('seeking', false)
  await page.waitForTimeout(SEEK_PAINT_DELAY_MS)
  await page.mouse.move(end.x, end.y)
  return () => page.mouse.up()
}

/** Drags a handle by `fraction` of the track. Resolves with the function that releases it. */
async function dragHandle(page: Page, name: string, fraction: number, startDrag = startTouchDrag) {
  const track = await page.getByTestId('trim-track').boundingBox()
  const { x, y } = await getCenter(page.getByRole('slider', { name }))
  return startDrag(page, { x, y }, { x: x + fraction * track.width, y })
}

test('acceptance 4: a 5:00 clip trimmed to 1:00–2:00 and a 0:30 clip join to 1:30', async ({
  page
}) => {
  await openWithVideos(page, [
    generateFiveMinuteVideo(),
    generateVideo({ durationSeconds: 30, color: 'blue' })
  ])
  await enterTrim(page, 1, '1:00', '2:00')
  await pressButton(page, 'Save')
  await expect(getCardDurations(page)).toHaveText(['01:00', '00:30'])

  await joinDraft(page)
  const [result] = await listStoredMp4s(page, 'pending')
  const path = await downloadStoredFile(page, result)
  expect(Math.abs(inspectMedia(path).durationSeconds - 90)).toBeLessThanOrEqual(0.1)
  expect(readFrameIndexes(path)).toEqual([...listIndexes(1800, 1800), ...listIndexes(0, 900)])
  expect([59.9, 60].map((seconds) => readColorName(path, seconds))).toEqual(['red', 'blue'])
})

test('acceptance 5: start 2:00 and end 1:00 disable Save and show an error', async ({ page }) => {
  await openWithVideos(page, [generateFiveMinuteVideo()])
  await enterTrim(page, 1, '2:00', '1:00')
  await expect(getButton(page, 'Save')).toBeDisabled()
  await expect(page.getByRole('alert')).toHaveText('End must be after start')
  await expect(getTimeField(page, 'End')).toHaveValue('1:00')
})

for (const [pointerName, drag] of Object.entries({
  mouse: startMouseDrag,
  touch: startTouchDrag
})) {
  test(`the video follows both handles in a ${pointerName} drag`, async ({ page }) => {
    await openTrim(page)
    const releaseStart = await dragHandle(page, 'Start handle', 0.2, drag)
    await expect.poll(() => readVisibleFrameIndex(page)).toBe(60)
    await releaseStart()
    await expect.poll(() => readVisibleFrameIndex(page)).toBe(60)
    await expect(getTimeField(page, 'Start')).toHaveValue('00:02.0')

    const releaseEnd = await dragHandle(page, 'End handle', -0.3, drag)
    await expect.poll(() => readVisibleFrameIndex(page)).toBe(209)
    await releaseEnd()
    await expect.poll(() => readVisibleFrameIndex(page)).toBe(209)
    await expect(getTimeField(page, 'End')).toHaveValue('00:07.0')
  })
}

test('both handles can be dragged apart where they meet on a long clip', async ({ page }) => {
  await openTrim(page, generateFiveMinuteVideo())
  for (const [name, fraction, expected] of [
    ['Start', -0.2, '01:30.0'],
    ['End', 0.2, '03:30.5']
  ] as const) {
    await getTimeField(page, 'Start').fill('2:30')
    await getTimeField(page, 'End').fill('2:30.5')
    await expect(page.getByText('Length 00:00.5')).toBeVisible()
    const release = await dragHandle(page, `${name} handle`, fraction)
    await release()
    await expect(getTimeField(page, name)).toHaveValue(expected)
  }
})

test('a tap on the filmstrip seeks, and "Start here" cuts there', async ({ page }) => {
  await openTrim(page)
  await clickTrack(page.getByTestId('trim-track'), 0.4)
  await expect.poll(() => readVisibleFrameIndex(page)).toBe(120)
  await pressButton(page, 'Start here')
  await expect(getTimeField(page, 'Start')).toHaveValue('00:04.0')
})

test('Play shows only the selected range, then rewinds', async ({ page }) => {
  await openWithVideos(page, generateVideos(10))
  await enterTrim(page, 1, '3', '5')
  const listFrames = await recordPresentedFrames(page)
  await pressButton(page, 'Play')
  await expect(getButton(page, 'Pause')).toBeVisible()
  await expect(getButton(page, 'Play')).toBeVisible()

  const mediaTimes = (await listFrames()).map((frame) => frame.mediaTime)
  expect(Math.min(...mediaTimes)).toBeGreaterThanOrEqual(3)
  // The margin allows for a late time update on a busy machine.
  expect(Math.max(...mediaTimes)).toBeCloseTo(5, 0)
  await expect.poll(() => readVisibleFrameIndex(page)).toBe(90)
})

test('Turn rotates the video clockwise', async ({ page }) => {
  await openTrim(page)
  await pressButton(page, 'Turn')
  const path = await captureElement(page.locator('video'))
  // The white marker moves to the top right corner of the pillarboxed picture.
  expect([0.06, 0.94].map((y) => readColorName(path, 0, 0.73, y))).toEqual(['white', 'red'])
})

test('the filmstrip shows six frames and leaves no file behind', async ({ page }) => {
  const countCachedJpegs = async () =>
    (await listStoredFiles(page)).filter(({ path }) => /^cache\/.*\.jpg$/.test(path)).length
  await openTrim(page)
  await expect(page.getByTestId('trim-track').locator('img[src*="cache"]')).toHaveCount(6)
  expect(await countCachedJpegs()).toBe(6)
  await pressButton(page, 'Cancel')
  await expect.poll(countCachedJpegs).toBe(0)
})

test('the fields are visible without scrolling, and the handles are 32 points from the edges', async ({
  page
}) => {
  await openTrim(page)
  await expect(getTimeField(page, 'End')).toBeInViewport({ ratio: 1 })
  const start = await page.getByRole('slider', { name: 'Start handle' }).boundingBox()
  const end = await page.getByRole('slider', { name: 'End handle' }).boundingBox()
  expect([start.x, page.viewportSize().width - end.x - end.width]).toEqual([32, 32])
})

test('Trim has no serious accessibility violation', async ({ page }) => {
  await openWithVideos(page, generateVideos(10))
  await enterTrim(page, 1, '5', '2')
  await expect(page.getByRole('alert')).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
})
