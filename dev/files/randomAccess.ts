import type { RandomAccessReader, RandomAccessWriter } from '../../src/services/files'
import { getFileHandle } from './opfs'

// Synchronous access handles exist only in dedicated workers.

const openHandleUris = new Map<FileSystemSyncAccessHandle, string>()

function closeHandle(handle: FileSystemSyncAccessHandle): void {
  handle.close()
  openHandleUris.delete(handle)
}

/** An open handle locks its file against moving and deleting, which a phone allows. */
export function closeHandlesUnder(uri: string): void {
  for (const [handle, handleUri] of openHandleUris) {
    if (handleUri === uri || handleUri.startsWith(`${uri}/`)) closeHandle(handle)
  }
}

export async function openReader(uri: string): Promise<RandomAccessReader> {
  const handle = await (await getFileHandle(uri)).createSyncAccessHandle({ mode: 'read-only' })
  openHandleUris.set(handle, uri)
  return {
    sizeBytes: handle.getSize(),
    async read(start, end) {
      const bytes = new Uint8Array(end - start)
      return bytes.subarray(0, handle.read(bytes, { at: start }))
    },
    close: async () => closeHandle(handle)
  }
}

export async function openWriter(uri: string): Promise<RandomAccessWriter> {
  const handle = await (await getFileHandle(uri, { create: true })).createSyncAccessHandle()
  openHandleUris.set(handle, uri)
  handle.truncate(0)
  return {
    async write(position, bytes) {
      if (handle.write(bytes, { at: position }) !== bytes.length) {
        throw new DOMException(`Short write at ${position} of ${uri}`, 'QuotaExceededError')
      }
    },
    close: async () => closeHandle(handle)
  }
}
