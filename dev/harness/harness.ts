import { randomUUID } from 'node:crypto'
import path from 'node:path'
import { chromium } from '@playwright/test'
import type { JSHandle, Page } from '@playwright/test'
import { getLaunchOptions } from '../commands/chromium'
import { listInputPaths } from './job'
import type { Job, JobResult } from './job'
import type { InputUris } from './jobRequest'
import type { HarnessApi } from './page'
import { startServer } from './server'

/** The joiner in one headless Chromium, for any number of jobs. Calls must not overlap. */
export interface Harness {
  page: Page
  api: JSHandle<HarnessApi>
  /** Streams a local file into the browser's files, and resolves with its URI. */
  importFile(filePath: string): Promise<string>
  importInputs(job: Job): Promise<InputUris>
  /** Streams the file at `uri` out of the browser. */
  exportFile(uri: string, filePath: string): Promise<void>
  /** Writes `outputPath` only on success. Rejects when `job` is invalid. */
  runJob(job: Job, outputPath: string): Promise<JobResult>
  close(): Promise<void>
}

export async function startHarness(): Promise<Harness> {
  const server = await startServer()
  // Any other context keeps its files in memory. An empty path selects a temporary profile.
  const context = await chromium.launchPersistentContext('', getLaunchOptions())
  const [page] = context.pages()
  await page.goto(server.url)
  const api = await page.evaluateHandle(() => window.createHarnessApi())
  const directoryUri = await api.evaluate(({ files }) => files.documentDirectoryUri)
  const createUri = (extension: string): string =>
    `${directoryUri}/${randomUUID()}${encodeURIComponent(extension)}`

  async function importFile(filePath: string): Promise<string> {
    const uri = createUri(path.extname(filePath))
    const input = page.locator('input')
    await input.setInputFiles(filePath)
    await input.evaluate(
      async ({ files }: HTMLInputElement, { api, uri }) => {
        for (const file of files ?? []) await api.writeFile(uri, file)
      },
      { api, uri }
    )
    return uri
  }

  async function importInputs(job: Job): Promise<InputUris> {
    const uris: InputUris = {}
    for (const inputPath of listInputPaths(job)) uris[inputPath] = await importFile(inputPath)
    return uris
  }

  async function exportFile(uri: string, filePath: string): Promise<void> {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      api.evaluate(async ({ readFile }, uri) => {
        const href = URL.createObjectURL(await readFile(uri))
        Object.assign(document.createElement('a'), { href, download: 'export' }).click()
      }, uri)
    ])
    await download.saveAs(filePath)
    await download.delete()
  }

  async function runJob(job: Job, outputPath: string): Promise<JobResult> {
    const uris = await importInputs(job)
    const outputUri = createUri('.mp4')
    try {
      const result = await api.evaluate(
        (api, { job, uris, outputUri }) => api.runJob(job, uris, outputUri),
        { job, uris, outputUri }
      )
      if ('joinMs' in result) await exportFile(outputUri, outputPath)
      return result
    } finally {
      for (const uri of [...Object.values(uris), outputUri]) {
        await api.evaluate(({ files }, uri) => files.delete(uri), uri)
      }
    }
  }

  async function close(): Promise<void> {
    await context.close()
    server.close()
  }

  return { page, api, importFile, importInputs, exportFile, runJob, close }
}
