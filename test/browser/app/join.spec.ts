import type { Page } from '@playwright/test'
import { generateMp3, generateVideo } from '../../media/generate'
import {
  inspectMedia,
  measureAudio,
  measureToneAmplitude,
  readFrameIndexes
} from '../../media/inspect'
import {
  downloadStoredFile,
  expect,
  findAccessibilityViolations,
  listStoredFiles,
  openApp,
  pressButton,
  setCondition,
  test
} from './support'
import { generateVideos, getCardDurations, openWithVideos, pickMp3 } from './support/create'
import { enterTrim } from './support/editing'
import {
  getVideoRows,
  joinDraft,
  listStoredMp4s,
  openTab,
  saveResult,
  waitForResult
} from './support/joinedVideos'

const CLIP_FREQUENCY = 440
const MUSIC_FREQUENCY = 1000
const TONE_AMPLITUDE = 0.5
const MAX_SILENCE_AMPLITUDE = 0.01

const createRange = (start: number, length: number) =>
  Array.from({ length }, (_, index) => start + index)

async function pickMusic(page: Page, durationSeconds: number) {
  await pressButton(page, /^Soundtrack/)
  await pickMp3(page, generateMp3({ frequency: MUSIC_FREQUENCY, durationSeconds }))
  await expect(page.getByRole('radio', { name: 'Use MP3 file' })).toBeChecked()
  await pressButton(page, 'Done')
}

/** The clips differ in shape, so they are re-encoded, which leaves time to interrupt the job. */
async function openWithSlowDraft(page: Page) {
  await openWithVideos(page, [
    generateVideo({ width: 1280, height: 720, durationSeconds: 1 }),
    generateVideo({ width: 180, height: 320, durationSeconds: 20 })
  ])
}

async function waitForProgress(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Join progress' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/
  )
}

test('a trimmed join with music is watched, saved and found after a restart', async ({ page }) => {
  await openWithVideos(page, generateVideos(4, 2))
  await enterTrim(page, 1, '00:01.0', '00:03.0')
  await pressButton(page, 'Save')
  await pickMusic(page, 20)

  await joinDraft(page)
  await expect(page.locator('video')).toHaveJSProperty('ended', true)
  await saveResult(page, 'Beach day')
  await openApp(page)
  await openTab(page, 'Joined Videos')

  await expect(getVideoRows(page)).toContainText(['Beach day'])
  const [savedFile] = await listStoredMp4s(page, 'videos')
  const path = await downloadStoredFile(page, savedFile)
  expect(inspectMedia(path)).toMatchObject({
    durationSeconds: expect.closeTo(4, 1),
    video: { codec: 'h264' },
    audio: { codec: 'aac' }
  })
  expect(readFrameIndexes(path)).toEqual([...createRange(30, 60), ...createRange(0, 60)])
  expect(measureToneAmplitude(path, [0.5, 3.5], MUSIC_FREQUENCY)).toBeCloseTo(TONE_AMPLITUDE, 1)
})

test('acceptance 6: a 20 s MP3 without loop replaces the audio of 60 s of clips, then falls silent', async ({
  page
}) => {
  const clip = generateVideo({ durationSeconds: 30, tone: { frequency: CLIP_FREQUENCY } })
  await openWithVideos(page, [clip, clip])
  await pickMusic(page, 20)

  await joinDraft(page)

  const [resultFile] = await listStoredMp4s(page, 'pending')
  const path = await downloadStoredFile(page, resultFile)
  expect(inspectMedia(path).durationSeconds).toBeCloseTo(60, 1)
  expect(measureToneAmplitude(path, [0.1, 1], MUSIC_FREQUENCY)).toBeCloseTo(TONE_AMPLITUDE, 1)
  expect(measureToneAmplitude(path, [19, 19.9], MUSIC_FREQUENCY)).toBeCloseTo(TONE_AMPLITUDE, 1)
  expect(measureToneAmplitude(path, [0, 20], CLIP_FREQUENCY)).toBeLessThan(MAX_SILENCE_AMPLITUDE)
  expect(measureAudio(path, [20.1, 60]).peak).toBeLessThan(MAX_SILENCE_AMPLITUDE)
})

test('acceptance 11: Cancel saves nothing, keeps the draft and leaves no temporary file', async ({
  page
}) => {
  await openWithSlowDraft(page)
  const draftFiles = (await listStoredFiles(page)).filter(({ path }) =>
    path.startsWith('documents/draft/')
  )
  await pressButton(page, 'Join')
  await waitForProgress(page)

  await pressButton(page, 'Cancel')

  await expect(page).toHaveURL('/')
  await expect(getCardDurations(page)).toHaveText(['00:01', '00:20'])
  await expect.poll(() => listStoredFiles(page)).toEqual(draftFiles)
  await openTab(page, 'Joined Videos')
  await expect(page.getByText('No joined videos yet')).toBeVisible()
})

test('a join that was interrupted by backgrounding finishes after Retry', async ({ page }) => {
  await openWithSlowDraft(page)
  await pressButton(page, 'Join')
  await waitForProgress(page)
  await setCondition(page, 'isInBackground', true)
  await expect(page.getByText('Joining stopped when you left the app')).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
  await setCondition(page, 'isInBackground', false)

  await pressButton(page, 'Retry')

  await waitForResult(page)
  const [resultFile] = await listStoredMp4s(page, 'pending')
  expect(inspectMedia(await downloadStoredFile(page, resultFile)).durationSeconds).toBeCloseTo(
    21,
    1
  )
})

test('Processing has no serious accessibility violation', async ({ page }) => {
  await openWithSlowDraft(page)

  await pressButton(page, 'Join')

  await expect(page.getByRole('heading', { name: 'Joining your clips' })).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test('an unsaved result reopens after a restart and can be saved', async ({ page }) => {
  await openWithVideos(page, generateVideos(1, 2))
  await joinDraft(page)

  await openApp(page)

  await waitForResult(page)
  expect(await findAccessibilityViolations(page)).toEqual([])
  await saveResult(page, 'Recovered')
  await expect(getVideoRows(page)).toContainText(['00:03'])
})

test('Discard deletes a result that was reopened by a reload', async ({ page }) => {
  await openWithVideos(page, generateVideos(1, 2))
  await joinDraft(page)
  await openApp(page, '/result')
  await pressButton(page, 'Discard')

  await pressButton(page.getByTestId('dialog'), 'Discard')

  await expect(page).toHaveURL('/')
  expect(await listStoredMp4s(page, 'pending')).toEqual([])
})
