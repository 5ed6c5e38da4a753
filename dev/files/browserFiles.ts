import { transfer, wrap } from 'comlink'
import type { Remote } from 'comlink'
import { DiskFullError } from '../../src/services/files'
import type { FileService, RandomAccessReader, RandomAccessWriter } from '../../src/services/files'
import { listDirectory } from './entries'
import type { FilesWorker } from './files.worker'
import {
  DEVICE_PATH,
  getDirectoryHandle,
  ignoreMissing,
  isQuotaError,
  readFile,
  writeFile
} from './opfs'

function rethrowWriteError(error: unknown): never {
  throw isQuotaError(error) ? new DiskFullError(error.message) : error
}

/** A page starts uncontrolled on a first visit and after a hard reload, and asks to be claimed. */
async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator
  await serviceWorker.register('/serviceWorker.js')
  const { active } = await serviceWorker.ready
  if (serviceWorker.controller) return
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true })
    active?.postMessage('claim')
  })
}

async function openReader(worker: Remote<FilesWorker>, uri: string): Promise<RandomAccessReader> {
  const reader = await worker.openReader(uri)
  return {
    sizeBytes: await reader.sizeBytes,
    read: (start, end) => reader.read(start, end),
    close: () => reader.close()
  }
}

async function openWriter(worker: Remote<FilesWorker>, uri: string): Promise<RandomAccessWriter> {
  const writer = await worker.openWriter(uri).catch(rethrowWriteError)
  return {
    write(position, bytes) {
      // The caller keeps `bytes`, and cloning a view would copy its whole buffer.
      const copy = bytes.slice()
      return writer.write(position, transfer(copy, [copy.buffer])).catch(rethrowWriteError)
    },
    close: () => writer.close()
  }
}

/** The app's private files on the origin private file system. Their URIs are loadable URLs. */
export async function createBrowserFiles(): Promise<FileService> {
  const worker = wrap<FilesWorker>(new Worker('/generated/files.worker.js'))
  const files: FileService = {
    documentDirectoryUri: `${location.origin}${DEVICE_PATH}/documents`,
    cacheDirectoryUri: `${location.origin}${DEVICE_PATH}/cache`,
    getFileSize: async (uri) => (await ignoreMissing(readFile(uri)))?.size ?? null,
    listDirectory,
    async createDirectory(uri) {
      await getDirectoryHandle(uri, { create: true }).catch(rethrowWriteError)
    },
    move: (sourceUri, targetUri) => worker.move(sourceUri, targetUri).catch(rethrowWriteError),
    delete: (uri) => worker.delete(uri),
    readText: async (uri) => (await readFile(uri)).text(),
    writeText: (uri, text) => writeFile(uri, new Blob([text])).catch(rethrowWriteError),
    openReader: (uri) => openReader(worker, uri),
    openWriter: (uri) => openWriter(worker, uri),
    async getFreeBytes() {
      const { quota, usage = 0 } = await navigator.storage.estimate()
      return quota === undefined ? null : Math.max(0, quota - usage)
    },
    // A browser makes no backups.
    excludeFromBackup: async () => {}
  }
  await Promise.all([
    startServiceWorker(),
    files.createDirectory(files.documentDirectoryUri),
    files.createDirectory(files.cacheDirectoryUri)
  ])
  return files
}
