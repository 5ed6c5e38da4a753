// expo-file-system over a temporary directory, failing where its Swift and Kotlin fail. The library's
// own Jest mock has no full disk, and ignores an offset past the end of a file.
import * as fs from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, dirname, join } from 'node:path'
import { Platform } from 'react-native'

const DISK_FULL_MESSAGE = Platform.select({
  ios: 'Die Datei konnte nicht gesichert werden, da nicht genügend Speicherplatz vorhanden ist.',
  android: 'java.io.IOException: write failed: ENOSPC (No space left on device)'
})
/** Android counts the blocks that are reserved for the system as free. */
const FULL_DISK_FREE_BYTES = Platform.select({ ios: 20e6, android: 400e6 })

const containerPath = fs.mkdtempSync(join(tmpdir(), 'reelknit container '))
const volume = { isFull: false, freeBytes: null as number | null }

const toPath = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''))
const toUri = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`
const getStats = (path: string) => (fs.existsSync(path) ? fs.statSync(path) : null)

function assertFreeSpace(message = DISK_FULL_MESSAGE) {
  if (volume.isFull) throw new Error(message)
}

export const mockVolume = {
  reset() {
    mockVolume.delete()
    fs.mkdirSync(Paths.document.path, { recursive: true })
    fs.mkdirSync(Paths.cache.path, { recursive: true })
    Object.assign(volume, { isFull: false, freeBytes: 64e9 })
  },
  delete: () => fs.rmSync(containerPath, { recursive: true, force: true }),
  fill: () => Object.assign(volume, { isFull: true, freeBytes: FULL_DISK_FREE_BYTES }),
  setFreeBytes: (freeBytes: number | null) => Object.assign(volume, { freeBytes })
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' }

class FileHandle {
  private descriptor: number
  private position: number | null = 0

  constructor(path: string, mode: string) {
    this.descriptor = fs.openSync(path, mode === FileMode.ReadOnly ? 'r' : fs.constants.O_WRONLY)
  }

  get offset() {
    return this.position
  }

  set offset(position) {
    if (this.position === null) throw new Error('NSFileHandleOperationException')
    this.position = position
  }

  readBytes(length: number) {
    const bytes = new Uint8Array(length)
    return bytes.slice(0, fs.readSync(this.descriptor, bytes, 0, length, this.position))
  }

  writeBytes(bytes: Uint8Array) {
    assertFreeSpace()
    fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.position)
  }

  close() {
    fs.closeSync(this.descriptor)
    this.position = null
  }
}

class FileSystemEntry {
  path: string

  constructor(uri: string) {
    this.path = toPath(uri)
  }

  get name() {
    return basename(this.path)
  }

  delete() {
    fs.rmSync(this.path, { recursive: true })
  }

  async move(target: File | Directory) {
    const isMoveIntoTarget = target instanceof Directory && (this instanceof File || target.exists)
    const targetPath = isMoveIntoTarget ? join(target.path, this.name) : target.path
    if (fs.existsSync(targetPath)) throw new Error('Destination already exists')
    fs.renameSync(this.path, targetPath)
    this.path = targetPath
  }
}

export class File extends FileSystemEntry {
  get exists() {
    return getStats(this.path)?.isFile() ?? false
  }

  get size() {
    return getStats(this.path)?.size ?? null
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8')
  }

  write(text: string) {
    assertFreeSpace()
    fs.writeFileSync(this.path, text)
  }

  open(mode: string) {
    return new FileHandle(this.path, mode)
  }
}

export class Directory extends FileSystemEntry {
  get uri() {
    return `${toUri(this.path)}/`
  }

  get exists() {
    return getStats(this.path)?.isDirectory() ?? false
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return
    if (this.exists) throw new Error('Unable to create file or directory: it already exists')
    assertFreeSpace('directory already exists or could not be created')
    fs.mkdirSync(this.path, { recursive: intermediates })
  }

  list() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
      const uri = toUri(join(this.path, entry.name))
      return entry.isDirectory() ? new Directory(uri) : new File(uri)
    })
  }
}

export const Paths = {
  document: new Directory(toUri(join(containerPath, 'Documents'))),
  cache: new Directory(toUri(join(containerPath, 'Caches'))),
  get availableDiskSpace() {
    return volume.freeBytes
  }
}

/** Writes as another library's native code would. Returns the file's URI. */
export function writeCacheFile(relativePath: string, content: string) {
  const path = join(Paths.cache.path, relativePath)
  fs.mkdirSync(dirname(path), { recursive: true })
  fs.writeFileSync(path, content)
  return toUri(path)
}
