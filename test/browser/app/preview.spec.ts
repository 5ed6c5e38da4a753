import type { Page } from '@playwright/test'
import { inspectMedia } from '../../media/inspect'
import {
  addSamples,
  downloadStoredFile,
  expect,
  findAccessibilityViolations,
  listStoredFiles,
  openApp,
  pressButton,
  test
} from './support'

const SAMPLES_BUTTON_NAME = 'Add sample clips and music'

function getFramedApp(page: Page) {
  return page.frameLocator('iframe').locator('body')
}

test.describe('on a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 960 } })

  test('shows the app in a phone-sized frame', async ({ page }) => {
    await openApp(page)
    await getFramedApp(page).getByRole('tablist').waitFor()

    expect(await getFramedApp(page).boundingBox()).toMatchObject({ width: 390, height: 844 })
  })

  test('adds the sample clips and music in one step', async ({ page }) => {
    await openApp(page)

    await pressButton(page, SAMPLES_BUTTON_NAME)

    await expect(getFramedApp(page).getByRole('button', { name: /^Remove/ })).toHaveCount(3)
    await expect(getFramedApp(page).getByText('Daydream.mp3')).toBeVisible()
  })

  test('lists the settings request of an app that is denied access', async ({ page }) => {
    await openApp(page)
    await page.getByRole('switch', { name: 'Photo access denied' }).check()

    await pressButton(getFramedApp(page), 'Add videos')
    await pressButton(getFramedApp(page), /open settings/i)

    await expect(page.getByRole('complementary')).toContainText('System settings')
  })
})

test.describe('on a narrow window', () => {
  test('fills the window with the app and keeps the controls below it', async ({ page }) => {
    await openApp(page)

    await expect(page.getByRole('tablist')).toBeInViewport({ ratio: 1 })
    await expect(page.getByText('Developer controls')).not.toBeInViewport()
  })

  test('opens the controls on request', async ({ page }) => {
    await openApp(page)

    await page.getByText('Developer controls').click()

    await expect(page.getByRole('button', { name: SAMPLES_BUTTON_NAME })).toBeVisible()
    expect(await findAccessibilityViolations(page)).toEqual([])
  })

  test('stores a landscape, a portrait and a square sample clip', async ({ page }) => {
    await openApp(page)

    await addSamples(page)

    const clipFiles = (await listStoredFiles(page)).filter(({ path }) =>
      /^documents\/.*\.mp4$/.test(path)
    )
    const frameSizes: string[] = []
    for (const file of clipFiles) {
      const { video } = inspectMedia(await downloadStoredFile(page, file))
      frameSizes.push(`${video.width}x${video.height}`)
    }
    expect(frameSizes.sort()).toEqual(['1280x720', '720x1280', '720x720'])
  })
})
