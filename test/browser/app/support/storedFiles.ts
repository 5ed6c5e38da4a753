import type { Page } from '@playwright/test'

interface StoredFile {
  /** Starts with `documents/` or `cache/`. */
  path: string
  uri: string
  sizeBytes: number
}

/** Returns every file in the app's document and cache directories, sorted by path. */
export function listStoredFiles(page: Page): Promise<StoredFile[]> {
  return page.evaluate(async () => {
    const { files } = window.previewApi
    const storedFiles: StoredFile[] = []
    const directoryQueue = [
      { path: 'documents', uri: files.documentDirectoryUri },
      { path: 'cache', uri: files.cacheDirectoryUri }
    ]
    for (const directory of directoryQueue) {
      for (const { name, isDirectory } of await files.listDirectory(directory.uri)) {
        const entry = { path: `${directory.path}/${name}`, uri: `${directory.uri}/${name}` }
        if (isDirectory) directoryQueue.push(entry)
        else storedFiles.push({ ...entry, sizeBytes: await files.getFileSize(entry.uri) })
      }
    }
    return storedFiles.sort((first, second) => first.path.localeCompare(second.path))
  })
}

/** Runs `action` and returns the local path of the download that it starts. */
export async function captureDownload(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()])
  return download.path()
}

/** Copies a stored file out of the browser and returns its local path. */
export function downloadStoredFile(page: Page, file: StoredFile) {
  return captureDownload(page, () =>
    page.evaluate(async (uri) => {
      const link = document.createElement('a')
      link.href = URL.createObjectURL(await (await fetch(uri)).blob())
      link.download = ''
      link.click()
    }, file.uri)
  )
}
