import type { Page } from '@playwright/test'
import { inspectMedia } from '../../media/inspect'
import {
  captureDownload,
  downloadStoredFile,
  expect,
  findAccessibilityViolations,
  getSystemRequests,
  listStoredFiles,
  openApp,
  pressButton,
  pressControl,
  test
} from './support'
import {
  createSavedVideo,
  getTitleField,
  getVideoRows,
  listStoredMp4s
} from './support/joinedVideos'

async function longPressFirstRow(page: Page) {
  await getVideoRows(page).first().hover()
  await page.mouse.down()
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible()
  await page.mouse.up()
}

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await createSavedVideo(page, 'Older', [1, 2])
})

test('acceptance 8: a saved video is listed first, with its duration and clip count', async ({
  page
}) => {
  const [olderFile] = await listStoredMp4s(page, 'videos')

  await createSavedVideo(page, 'Newer', [1, 2, 2])

  await expect(getVideoRows(page)).toHaveText([
    /Newer00:05 · .+ · 3 clips/,
    /Older00:03 · .+ · 2 clips/
  ])
  const newerFile = (await listStoredMp4s(page, 'videos')).find(
    ({ path }) => path !== olderFile.path
  )
  expect(inspectMedia(await downloadStoredFile(page, newerFile)).durationSeconds).toBeCloseTo(5, 1)
})

test('acceptance 9: deleting two selected videos removes their rows and files', async ({
  page
}) => {
  await createSavedVideo(page, 'Newer')
  expect(await listStoredMp4s(page, 'videos')).toHaveLength(2)
  await longPressFirstRow(page)
  await pressControl(page.getByRole('checkbox', { name: 'Older' }))
  await pressButton(page, 'Delete 2 videos')

  await pressButton(page.getByTestId('dialog'), 'Delete')

  await expect(page.getByText('No joined videos yet')).toBeVisible()
  expect(await listStoredFiles(page)).toEqual([])
})

test('acceptance 10: Share opens the share sheet with the MP4', async ({ page }) => {
  await pressControl(getVideoRows(page))

  const path = await captureDownload(page, () => pressButton(page, 'Share'))

  expect(await getSystemRequests(page)).toEqual([
    { title: 'Share sheet', detail: expect.stringMatching(/^Joined-\d{8}-\d{4}\.mp4$/) }
  ])
  expect(inspectMedia(path)).toMatchObject({
    durationSeconds: expect.closeTo(3, 1),
    video: { codec: 'h264' },
    audio: { codec: 'aac' }
  })
})

test('a scrolled list is back at its top after Save', async ({ page }) => {
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('video:'))
    const id = key.replace('video:', '')
    for (let copyCount = 0; copyCount < 30; copyCount++) {
      const copyId = crypto.randomUUID()
      localStorage.setItem(`video:${copyId}`, localStorage.getItem(key).replaceAll(id, copyId))
    }
  })
  await openApp(page, '/videos')
  await page.getByText('Older').first().hover()
  await page.mouse.wheel(0, 2000)
  await expect(page.getByTestId('video-list')).not.toHaveJSProperty('scrollTop', 0)

  await createSavedVideo(page, 'Newer')

  await expect(page.getByText('Video saved')).toBeInViewport()
})

test('a title that is typed just before Back survives a restart', async ({ page }) => {
  const title = '../a/b %20 #1 & <b>why?</b> 🎬 رحلة'
  await pressControl(getVideoRows(page))
  await getTitleField(page).fill(title)

  await pressButton(page, 'Back')

  await expect(page).toHaveURL('/videos')
  await openApp(page, '/videos')
  await expect(getVideoRows(page)).toContainText([title])
})

test('Joined Videos and Video Detail have no serious accessibility violation', async ({ page }) => {
  expect(await findAccessibilityViolations(page)).toEqual([])

  await longPressFirstRow(page)
  expect(await findAccessibilityViolations(page)).toEqual([])

  await pressButton(page, 'Cancel selection')
  await pressControl(getVideoRows(page))
  await expect(getTitleField(page)).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
})
