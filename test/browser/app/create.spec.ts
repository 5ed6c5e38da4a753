import { editFile } from '../../media/fixtureCache'
import { generateVideo } from '../../media/generate'
import {
  expect,
  findAccessibilityViolations,
  getSystemRequests,
  openApp,
  pressButton,
  pressControl,
  setCondition,
  test
} from './support'
import {
  generateVideos,
  getButton,
  getCardDurations,
  getCards,
  openWithVideos,
  pickVideos
} from './support/create'

test('acceptance 1: a fresh install shows the hint, a disabled Join and no joined videos', async ({
  page
}) => {
  await openApp(page)

  await expect(page.getByText('Add at least 2 videos to begin')).toBeVisible()
  await expect(getButton(page, 'Join')).toBeDisabled()
  expect(await findAccessibilityViolations(page)).toEqual([])

  await pressControl(page.getByRole('tab', { name: 'Joined Videos' }))

  await expect(page.getByText('No joined videos yet')).toBeVisible()
})

test('acceptance 2: with one clip, Join stays disabled on a tap and highlights the reason', async ({
  page
}) => {
  await openWithVideos(page, generateVideos(1))
  const reason = page.getByText('Add at least 2 videos', { exact: true })
  const initialColor = await reason.evaluate((element) => getComputedStyle(element).color)

  await pressControl(getButton(page, 'Join'), { force: true })

  await expect(getButton(page, 'Join')).toBeDisabled()
  await expect(reason).toBeInViewport()
  await expect(reason).not.toHaveCSS('color', initialColor)
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test('acceptance 3: picking three videos with four clips adds one and skips two', async ({
  page
}) => {
  await openWithVideos(page, generateVideos(1, 2, 3, 4))

  await pickVideos(page, generateVideos(5, 1, 2))

  await expect(getCardDurations(page)).toHaveText(['00:01', '00:02', '00:03', '00:04', '00:05'])
  await expect(page.getByRole('alert')).toContainText('2 videos were skipped')
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test('acceptance 12: denied access shows the prompt, whose button opens the settings', async ({
  page
}) => {
  await openApp(page)
  await setCondition(page, 'isAccessDenied', true)

  await pressButton(page, 'Add videos')

  await expect(page.getByText('Allow access to your videos')).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])

  await pressButton(page, 'Open settings')

  await expect.poll(() => getSystemRequests(page)).toMatchObject([{ title: 'System settings' }])
})

test('a truncated file is flagged on its card and blocks Join', async ({ page }) => {
  const truncatedPath = editFile(generateVideo(), (bytes) => bytes.subarray(0, 200))

  await openWithVideos(page, [generateVideo(), truncatedPath])

  await expect(getCards(page).nth(1)).toContainText('This file is damaged')
  await expect(getButton(page, 'Join')).toBeDisabled()
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test('a larger portrait clip after a small one shows black bars and the downscaling note', async ({
  page
}) => {
  const portraitPath = generateVideo({ durationSeconds: 1, width: 640, height: 360, rotation: 90 })

  await openWithVideos(page, [generateVideo(), portraitPath])

  await expect(getCards(page).nth(1)).toContainText('Black bars')
  await expect(page.getByText(/^00:03 · Landscape · about [\d.]+ MB$/)).toBeVisible()
  await expect(page.getByText(/^Clip 1 is small/)).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test('low space warns before joining, and Join anyway continues', async ({ page }) => {
  await openWithVideos(page, generateVideos(1, 2))
  await setCondition(page, 'isSpaceLow', true)

  await pressButton(page, 'Join')

  await expect(page.getByTestId('dialog')).toContainText('low on space')
  // Polled, because text has low contrast while the dialog fades in.
  await expect.poll(() => findAccessibilityViolations(page)).toEqual([])

  await pressButton(page, 'Join anyway')

  await expect(page).toHaveURL(/\/(processing|result)$/)
})

test('Join is disabled while the picker is open', async ({ page }) => {
  await openWithVideos(page, generateVideos(1, 2))

  await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Add videos')])

  await expect(getButton(page, 'Importing…')).toBeVisible()
  await expect(getButton(page, 'Join')).toBeDisabled()
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test('a double tap on a remove button removes one clip', async ({ page }) => {
  await openWithVideos(page, generateVideos(1, 2, 3))

  await getButton(page, 'Remove Clip 1').dblclick()

  await expect(getCardDurations(page)).toHaveText(['00:02', '00:03'])
})

test.describe('on a 320 × 568 screen with five clips', () => {
  test.use({ viewport: { width: 320, height: 568 } })

  test.beforeEach(({ page }) => openWithVideos(page, generateVideos(1, 2, 3, 4, 5)))

  for (const clipLabel of ['Clip 1', 'Clip 5']) {
    test(`Undo is in view after removing ${clipLabel}, and restores it`, async ({ page }) => {
      await pressButton(page, `Remove ${clipLabel}`)
      await expect(getButton(page, 'Undo')).toBeInViewport({ ratio: 1 })
      expect(await findAccessibilityViolations(page)).toEqual([])

      await pressButton(page, 'Undo')

      await expect(getCardDurations(page)).toHaveText(['00:01', '00:02', '00:03', '00:04', '00:05'])
    })
  }

  test('the removal notice does not move the cards above the removed one', async ({ page }) => {
    const expectedBox = await getCards(page).first().boundingBox()

    await pressButton(page, 'Remove Clip 2')

    await expect(getButton(page, 'Undo')).toBeVisible()
    expect(await getCards(page).first().boundingBox()).toEqual(expectedBox)
  })
})
