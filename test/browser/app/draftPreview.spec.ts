import type { Page } from '@playwright/test'
import { generateMp3, generateVideo } from '../../media/generate'
import { readColorName, readFrameIndexes } from '../../media/inspect'
import {
  addSamples,
  expect,
  findAccessibilityViolations,
  openApp,
  pressButton,
  pressControl,
  test
} from './support'
import { getButton, openWithVideos, pickMp3 } from './support/create'
import { captureElement, clickTrack, enterTrim, recordPresentedFrames } from './support/editing'

/** Red from 2 s to 4 s, then blue from 5 s to 8 s. */
async function createTrimmedDraft(page: Page) {
  await openWithVideos(
    page,
    ['red', 'blue'].map((color) => generateVideo({ durationSeconds: 10, color }))
  )
  await enterTrim(page, 1, '2', '4')
  await pressButton(page, 'Save')
  await enterTrim(page, 2, '5', '8')
  await pressButton(page, 'Save')
}

const captureFrame = (page: Page) => captureElement(page.getByTestId('preview-frame'))

test('the preview plays the trimmed clips in order', async ({ page }) => {
  await createTrimmedDraft(page)
  await pressButton(page, 'Preview')
  const listFrames = await recordPresentedFrames(page)
  await pressButton(page, 'Play')
  await expect(page.getByText('Clip 2 of 2')).toBeVisible()
  await expect(getButton(page, 'Play')).toBeVisible()

  const frames = await listFrames()
  const [firstTimes, secondTimes] = [...new Set(frames.map(({ uri }) => uri))].map((uri) =>
    frames.filter((frame) => frame.uri === uri).map((frame) => frame.mediaTime)
  )
  expect(Math.min(...firstTimes)).toBeGreaterThanOrEqual(2)
  expect(Math.min(...secondTimes)).toBeGreaterThanOrEqual(5)
  // The margin allows for a late time update on a busy machine.
  expect(Math.max(...firstTimes)).toBeCloseTo(4, 0)
  expect(Math.max(...secondTimes)).toBeCloseTo(8, 0)
})

test('a tap on the seek bar shows the frame that the output has there', async ({ page }) => {
  await createTrimmedDraft(page)
  await pressButton(page, 'Preview')
  await clickTrack(page.getByTestId('seek-track'), 0.6)
  await expect.poll(async () => readFrameIndexes(await captureFrame(page))).toEqual([180])
  expect(readColorName(await captureFrame(page), 0)).toBe('blue')
})

test('a turned clip is letterboxed into the frame of the first clip', async ({ page }) => {
  await createTrimmedDraft(page)
  await pressButton(page, 'Trim Clip 2')
  await pressButton(page, 'Turn')
  await pressButton(page, 'Save')
  await pressButton(page, 'Preview')
  await clickTrack(page.getByTestId('seek-track'), 0.6)
  await expect.poll(async () => readColorName(await captureFrame(page), 0)).toBe('blue')

  const path = await captureFrame(page)
  expect([0.3, 0.7].map((x) => readColorName(path, 0, x))).toEqual(['black', 'black'])
  expect(readColorName(path, 0, 0.63, 0.06), 'the orientation marker').toBe('white')
})

test('looped music restarts while the video continues', async ({ page }) => {
  await createTrimmedDraft(page)
  await pressButton(page, /^Soundtrack/)
  await pickMp3(page, generateMp3({ durationSeconds: 3 }))
  await expect(page.getByRole('switch', { name: 'Fade out at the end' })).toBeVisible()
  await pressControl(page.getByRole('switch', { name: 'Loop music if shorter than video' }))
  await pressButton(page, 'Done')
  await pressButton(page, 'Preview')
  await pressButton(page, 'Play')

  // 7 s of the second clip is 4 s of the output and 1 s of the second loop.
  const sample = await page.waitForFunction(() => {
    const clip = [
      ...document.querySelectorAll<HTMLVideoElement>('[data-testid=preview-frame] video')
    ].at(-1)
    const music = document.querySelector<HTMLVideoElement>('[data-testid=preview-music] video')
    return (
      clip.currentTime >= 7 && {
        isClipMuted: clip.muted,
        isMusicAudible: !music.paused && !music.muted,
        driftSeconds: music.currentTime - (clip.currentTime - 6)
      }
    )
  })
  expect(await sample.jsonValue()).toEqual({
    isClipMuted: true,
    isMusicAudible: true,
    driftSeconds: expect.closeTo(0, 0)
  })
})

test('the preview has no serious accessibility violation', async ({ page }) => {
  await openApp(page, '/preview')
  await expect(page.getByText('Nothing to preview')).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
  await addSamples(page)
  await expect(page.getByText('Clip 1 of 3')).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
})
