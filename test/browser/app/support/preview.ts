import { AxeBuilder } from '@axe-core/playwright'
import type { Locator, Page } from '@playwright/test'
import type { DeviceConditions } from '../../../../dev/preview/simulatedDevice'
import { DOUBLE_TAP_INTERVAL_MS } from '../../../../src/hooks/useGuardedPress'

/** The first request waits for Metro to build the bundle. */
const LAUNCH_TIMEOUT_MS = 110_000

/** Launches the app at `path`. Calling it again is a restart: stored files and records remain. */
export async function openApp(page: Page, path = '/') {
  await page.goto(path, { timeout: LAUNCH_TIMEOUT_MS })
  await page.getByRole('heading').first().waitFor()
}

/** Clicks long enough after the previous click that the app does not ignore it as a double tap. */
export async function pressControl(control: Locator, options?: Parameters<Locator['click']>[0]) {
  await control.page().waitForTimeout(DOUBLE_TAP_INTERVAL_MS)
  await control.click(options)
}

export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await pressControl(scope.getByRole('button', { name, exact: true }))
}

/** Presses `trigger` and answers the file chooser that it opens. */
export async function chooseFiles(trigger: Locator, filePaths: string[]) {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    pressControl(trigger)
  ])
  await chooser.setFiles(filePaths)
}

/** Resolves once the three sample clips and the sample MP3 are in the draft. */
export async function addSamples(page: Page) {
  await page.evaluate(() => window.previewApi.addSamples())
}

/** Sets one of the control panel's switches, until the next launch. */
export async function setCondition(page: Page, name: keyof DeviceConditions, isActive: boolean) {
  await page.evaluate(
    (condition) => window.previewApi.device.setCondition(condition.name, condition.isActive),
    { name, isActive }
  )
}

/** Returns what the app asked the system to open, oldest first. */
export function getSystemRequests(page: Page) {
  return page.evaluate(() => window.previewApi.device.getState().requests)
}

/** Returns axe's serious and critical violations, one line for each element. */
export async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}
