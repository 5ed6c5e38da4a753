import type { Page } from '@playwright/test'
import { generateVideos, pickVideos } from './create'
import { pressButton, pressControl } from './preview'
import { listStoredFiles } from './storedFiles'
import { expect } from './test'

const JOIN_TIMEOUT_MS = 90_000

export function getVideoRows(page: Page) {
  return page.getByTestId('video-list').getByRole('button', { name: /\d clips/ })
}

export function getTitleField(page: Page) {
  return page.getByRole('textbox', { name: 'Title' })
}

export async function openTab(page: Page, name: 'Create' | 'Joined Videos') {
  await pressControl(page.getByRole('tab', { name }))
}

export async function waitForResult(page: Page) {
  await expect(page.getByRole('heading', { name: 'Your video is ready' })).toBeVisible({
    timeout: JOIN_TIMEOUT_MS
  })
}

export async function joinDraft(page: Page) {
  await pressButton(page, 'Join')
  await waitForResult(page)
}

export async function saveResult(page: Page, title: string) {
  await getTitleField(page).fill(title)
  await pressButton(page, 'Save')
  await expect(page).toHaveURL('/videos')
}

/** Joins one new clip for each duration and saves the result. Ends on Joined Videos. */
export async function createSavedVideo(page: Page, title: string, durationsSeconds = [1, 1]) {
  await openTab(page, 'Create')
  await pickVideos(page, generateVideos(...durationsSeconds))
  await joinDraft(page)
  await saveResult(page, title)
}

/** `pending` holds the unsaved result, and `videos` the saved ones. */
export async function listStoredMp4s(page: Page, directoryName: 'pending' | 'videos') {
  const files = await listStoredFiles(page)
  return files.filter(
    ({ path }) => path.startsWith(`documents/${directoryName}/`) && path.endsWith('.mp4')
  )
}
