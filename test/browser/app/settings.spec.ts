import type { Page } from '@playwright/test'
import {
  expect,
  findAccessibilityViolations,
  getSystemRequests,
  openApp,
  pressButton,
  setCondition,
  test
} from './support'

const MESSAGE = '100% useful & fast #1 🎬 Captions next?'

async function sendFeedback(page: Page) {
  await pressButton(page, /^Send feedback/)
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE)
  await pressButton(page, 'Send')
}

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await pressButton(page, 'Settings')
})

test('feedback opens the mail composer with the message as typed', async ({ page }) => {
  await sendFeedback(page)

  await expect
    .poll(() => getSystemRequests(page))
    .toEqual([{ title: 'Mail composer', detail: expect.stringContaining(MESSAGE) }])
})

test('feedback opens the share sheet when there is no mail app', async ({ page }) => {
  await setCondition(page, 'isMailAppMissing', true)

  await sendFeedback(page)

  await expect
    .poll(() => getSystemRequests(page))
    .toEqual([{ title: 'Share sheet', detail: expect.stringContaining(MESSAGE) }])
})

test('Settings and the feedback form have no serious accessibility violation', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])

  await sendFeedback(page)
  expect(await findAccessibilityViolations(page)).toEqual([])
})
