import { expose, proxy, transfer } from 'comlink'
import type { ProxyMarked } from 'comlink'
import type { RandomAccessReader, RandomAccessWriter } from '../../src/services/files'
import { deleteEntry, moveEntry } from './entries'
import { closeHandlesUnder, openReader, openWriter } from './randomAccess'

/** The file operations that open a synchronous access handle or conflict with an open one. */
const filesWorker = {
  async openReader(uri: string): Promise<RandomAccessReader & ProxyMarked> {
    const reader = await openReader(uri)
    return proxy({
      ...reader,
      async read(start: number, end: number) {
        const bytes = await reader.read(start, end)
        return transfer(bytes, [bytes.buffer])
      }
    })
  },

  async openWriter(uri: string): Promise<RandomAccessWriter & ProxyMarked> {
    closeHandlesUnder(uri)
    return proxy(await openWriter(uri))
  },

  move(sourceUri: string, targetUri: string): Promise<void> {
    closeHandlesUnder(sourceUri)
    return moveEntry(sourceUri, targetUri)
  },

  delete(uri: string): Promise<void> {
    closeHandlesUnder(uri)
    return deleteEntry(uri)
  }
}

export type FilesWorker = typeof filesWorker

expose(filesWorker)
