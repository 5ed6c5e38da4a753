import type { Page } from '@playwright/test'
import {
  addSamples,
  expect,
  findAccessibilityViolations,
  listStoredFiles,
  openApp,
  pressButton,
  test
} from './support'
import {
  generateVideos,
  getButton,
  getCardDurations,
  getCards,
  openWithVideos
} from './support/create'

async function listDraftFiles(page: Page) {
  const files = await listStoredFiles(page)
  return files.filter(({ path }) => path.startsWith('documents/draft/'))
}

/** Runs in the page. */
function breakStorageMethod(methodName: 'getItem' | 'setItem') {
  Storage.prototype[methodName] = () => {
    throw new Error(`Injected ${methodName} failure`)
  }
}

test('the clips and their thumbnails survive a restart', async ({ page }) => {
  await openWithVideos(page, generateVideos(2, 1))

  await openApp(page)

  await expect(getCardDurations(page)).toHaveText(['00:02', '00:01'])
  await expect(getCards(page).first().locator('img')).toHaveJSProperty('naturalWidth', 320)
})

test('deleted clips and a deleted MP3 are flagged after a restart', async ({ page }) => {
  await openApp(page)
  await addSamples(page)
  for (const file of await listDraftFiles(page)) {
    await page.evaluate((uri) => window.previewApi.files.delete(uri), file.uri)
  }

  await openApp(page)

  await expect(getCards(page).first()).toContainText('This file is missing')
  await expect(getButton(page, /^Soundtrack/)).toContainText('The MP3 file is missing')
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test('Start over asks, then deletes the files of the draft', async ({ page }) => {
  await openWithVideos(page, generateVideos(1, 2))
  await pressButton(page, 'Start over')
  await expect.poll(() => findAccessibilityViolations(page)).toEqual([])

  await pressButton(page.getByTestId('dialog'), 'Start over')

  await expect(page.getByText('Add at least 2 videos to begin')).toBeVisible()
  await expect.poll(() => listDraftFiles(page)).toEqual([])
})

test('a failed write is reported', async ({ page }) => {
  await openWithVideos(page, generateVideos(1, 2))
  await page.evaluate(breakStorageMethod, 'setItem' as const)

  await pressButton(page, 'Remove Clip 1')

  await expect(page.getByText(/changes aren’t saved/)).toBeInViewport()
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test('a failed read is reported', async ({ page }) => {
  await page.addInitScript(breakStorageMethod, 'getItem' as const)

  await openApp(page)

  await expect(page.getByText('Your clips couldn’t be loaded')).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
})
