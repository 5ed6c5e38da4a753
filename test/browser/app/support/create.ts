import type { Page } from '@playwright/test'
import { generateVideo } from '../../../media/generate'
import { chooseFiles, openApp } from './preview'
import { expect } from './test'

/** One video for each duration in seconds, so that a card's duration identifies it. */
export function generateVideos(...durationsSeconds: number[]) {
  return durationsSeconds.map((durationSeconds) => generateVideo({ durationSeconds }))
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

export function getCards(page: Page) {
  return page.getByTestId('clip-card')
}

export function getCardDurations(page: Page) {
  return getCards(page).getByText(/^\d+:\d\d$/)
}

/** Picks `filePaths` on Create and resolves once they are imported. */
export async function pickVideos(page: Page, filePaths: string[]) {
  const previousCount = await getCards(page).count()
  await chooseFiles(getButton(page, 'Add videos'), filePaths)
  await expect(getCards(page)).not.toHaveCount(previousCount)
  await expect(getButton(page, 'Add videos')).toBeVisible()
}

export async function openWithVideos(page: Page, filePaths: string[]) {
  await openApp(page)
  await pickVideos(page, filePaths)
}

/** Picks `filePath` in the open Soundtrack sheet. */
export function pickMp3(page: Page, filePath: string) {
  return chooseFiles(page.getByRole('radio', { name: 'Pick MP3 file' }), [filePath])
}
