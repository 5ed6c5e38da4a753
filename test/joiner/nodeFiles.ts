import fs from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import type { FileService } from '../../src/services/files'

export interface NodeFiles extends FileService {
  getOpenHandleCount(): number
  /** The files below the root, such as `cache/joiner/a.mp4`. */
  listAllFiles(): string[]
  deleteRoot(): void
}

/** A file service on a new temporary directory. URIs are paths, and I/O is synchronous as on phones. */
export function createNodeFiles(): NodeFiles {
  const root = fs.mkdtempSync(path.join(tmpdir(), 'reelknit-joiner-'))
  const openDescriptors = new Set<number>()
  fs.mkdirSync(`${root}/documents`)

  function openFile(uri: string, flags: string) {
    const descriptor = fs.openSync(uri, flags)
    openDescriptors.add(descriptor)
    async function close() {
      openDescriptors.delete(descriptor)
      fs.closeSync(descriptor)
    }
    return { descriptor, close }
  }

  return {
    documentDirectoryUri: `${root}/documents`,
    cacheDirectoryUri: `${root}/cache`,
    getFileSize: async (uri) => fs.statSync(uri, { throwIfNoEntry: false })?.size ?? null,
    async listDirectory(uri) {
      const entries = fs.existsSync(uri) ? fs.readdirSync(uri, { withFileTypes: true }) : []
      return entries.map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }))
    },
    createDirectory: async (uri) => void fs.mkdirSync(uri, { recursive: true }),
    move: async (sourceUri, targetUri) => fs.renameSync(sourceUri, targetUri),
    delete: async (uri) => fs.rmSync(uri, { recursive: true, force: true }),
    readText: async (uri) => fs.readFileSync(uri, 'utf8'),
    writeText: async (uri, text) => fs.writeFileSync(uri, text),
    async openReader(uri) {
      const { descriptor, close } = openFile(uri, 'r')
      return {
        sizeBytes: fs.fstatSync(descriptor).size,
        async read(start, end) {
          const bytes = new Uint8Array(end - start)
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, bytes.length, start))
        },
        close
      }
    },
    async openWriter(uri) {
      const { descriptor, close } = openFile(uri, 'w')
      return {
        write: async (position, bytes) =>
          void fs.writeSync(descriptor, bytes, 0, bytes.length, position),
        close
      }
    },
    getFreeBytes: async () => 100e9,
    excludeFromBackup: async () => {},
    getOpenHandleCount: () => openDescriptors.size,
    listAllFiles: () =>
      fs
        .readdirSync(root, { recursive: true, encoding: 'utf8' })
        .filter((name) => fs.statSync(path.join(root, name)).isFile())
        .sort(),
    deleteRoot: () => fs.rmSync(root, { recursive: true })
  }
}
