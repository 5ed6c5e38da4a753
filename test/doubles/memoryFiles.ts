import { DiskFullError, type FileService } from '../../src/services/files'

const DOCUMENT_PATH = 'Documents'
const CACHE_PATH = 'Caches'
const DEFAULT_CONTAINER_URI = 'file:///containers/A'
const DEFAULT_CAPACITY_BYTES = 64e9

type VolumeEntry = Uint8Array | 'directory'

interface Volume {
  /** Keyed by the path from the container, such as `Documents/draft/a.mp4`. */
  entries: Map<string, VolumeEntry>
  /** Null for a volume that reports no free space and never fills. */
  capacityBytes: number | null
}

export interface MemoryFiles extends FileService {
  /** The sorted container-relative path of every file, such as `Documents/draft/a.mp4`. */
  listAllFiles(): string[]
  /** Writes beyond `freeBytes` reject with `DiskFullError`. Null means unreported and unlimited. */
  setFreeBytes(freeBytes: number | null): void
  /** Empties the cache directory, as the system does under storage pressure. */
  purgeCache(): void
  /** The same contents under another container, as after an iOS update. Old URIs find nothing. */
  relocateContainer(containerUri: string): MemoryFiles
}

const getParentPath = (path: string): string => path.slice(0, Math.max(0, path.lastIndexOf('/')))

function mountVolume(volume: Volume, containerUri: string): MemoryFiles {
  const { entries } = volume

  const getPath = (uri: string): string =>
    uri.startsWith(`${containerUri}/`) ? uri.slice(containerUri.length + 1) : uri

  const listSubtreePaths = (rootPath: string): string[] =>
    [...entries.keys()].filter((path) => path === rootPath || path.startsWith(`${rootPath}/`))

  const deleteSubtree = (rootPath: string): void =>
    listSubtreePaths(rootPath).forEach((path) => entries.delete(path))

  const getUsedBytes = (): number =>
    [...entries.values()].reduce(
      (sum, entry) => sum + (entry === 'directory' ? 0 : entry.length),
      0
    )

  function findFile(uri: string): Uint8Array | undefined {
    const entry = entries.get(getPath(uri))
    return entry === 'directory' ? undefined : entry
  }

  function readFile(uri: string): Uint8Array {
    const bytes = findFile(uri)
    if (!bytes) throw new Error(`No file exists at ${uri}`)
    return bytes
  }

  function assertParentExists(uri: string): void {
    if (entries.get(getParentPath(getPath(uri))) !== 'directory') {
      throw new Error(`The parent directory of ${uri} does not exist`)
    }
  }

  function writeFile(uri: string, bytes: Uint8Array): void {
    assertParentExists(uri)
    if (entries.get(getPath(uri)) === 'directory') throw new Error(`${uri} is a directory`)
    const addedBytes = bytes.length - (findFile(uri)?.length ?? 0)
    if (getUsedBytes() + addedBytes > (volume.capacityBytes ?? Infinity)) {
      throw new DiskFullError(`No space for ${addedBytes} more bytes at ${uri}`)
    }
    entries.set(getPath(uri), bytes)
  }

  return {
    documentDirectoryUri: `${containerUri}/${DOCUMENT_PATH}`,
    cacheDirectoryUri: `${containerUri}/${CACHE_PATH}`,

    getFileSize: async (uri) => findFile(uri)?.length ?? null,

    async listDirectory(uri) {
      const directoryPath = getPath(uri)
      return [...entries]
        .filter(([path]) => getParentPath(path) === directoryPath)
        .map(([path, entry]) => ({
          name: path.slice(directoryPath.length + 1),
          isDirectory: entry === 'directory'
        }))
    },

    async createDirectory(uri) {
      if (getPath(uri) === uri) throw new Error(`${uri} is outside the container ${containerUri}`)
      const paths: string[] = []
      for (let path = getPath(uri); path !== ''; path = getParentPath(path)) paths.unshift(path)
      for (const path of paths) {
        if (findFile(`${containerUri}/${path}`)) throw new Error(`${path} is a file`)
        entries.set(path, 'directory')
      }
    },

    async move(sourceUri, targetUri) {
      const sourcePath = getPath(sourceUri)
      const targetPath = getPath(targetUri)
      if (!entries.has(sourcePath)) throw new Error(`sourceUri ${sourceUri} does not exist`)
      if (entries.has(targetPath)) throw new Error(`targetUri ${targetUri} exists`)
      assertParentExists(targetUri)
      for (const path of listSubtreePaths(sourcePath)) {
        entries.set(targetPath + path.slice(sourcePath.length), entries.get(path)!)
        entries.delete(path)
      }
    },

    delete: async (uri) => deleteSubtree(getPath(uri)),

    readText: async (uri) => new TextDecoder().decode(readFile(uri)),

    async writeText(uri, text) {
      // Truncating first makes a write to a full volume destroy the old contents, as on a device.
      writeFile(uri, new Uint8Array())
      writeFile(uri, new TextEncoder().encode(text))
    },

    async openReader(uri) {
      const bytes = readFile(uri)
      let isOpen = true
      return {
        sizeBytes: bytes.length,
        async read(start, end) {
          if (!isOpen) throw new Error(`The reader of ${uri} is closed`)
          return bytes.slice(start, end)
        },
        async close() {
          isOpen = false
        }
      }
    },

    async openWriter(uri) {
      writeFile(uri, new Uint8Array())
      let isOpen = true
      return {
        async write(position, bytes) {
          if (!isOpen) throw new Error(`The writer of ${uri} is closed`)
          const oldBytes = readFile(uri)
          const newBytes = new Uint8Array(Math.max(oldBytes.length, position + bytes.length))
          newBytes.set(oldBytes)
          newBytes.set(bytes, position)
          writeFile(uri, newBytes)
        },
        async close() {
          isOpen = false
        }
      }
    },

    getFreeBytes: async () =>
      volume.capacityBytes === null ? null : volume.capacityBytes - getUsedBytes(),

    async excludeFromBackup(uri) {
      if (!entries.has(getPath(uri))) throw new Error(`${uri} does not exist`)
    },

    listAllFiles: () =>
      [...entries.keys()].filter((path) => entries.get(path) !== 'directory').sort(),

    setFreeBytes(freeBytes) {
      volume.capacityBytes = freeBytes === null ? null : getUsedBytes() + freeBytes
    },

    purgeCache() {
      deleteSubtree(CACHE_PATH)
      entries.set(CACHE_PATH, 'directory')
    },

    relocateContainer: (newContainerUri) => mountVolume(volume, newContainerUri)
  }
}

export function createMemoryFiles(containerUri = DEFAULT_CONTAINER_URI): MemoryFiles {
  const entries = new Map<string, VolumeEntry>([
    [DOCUMENT_PATH, 'directory'],
    [CACHE_PATH, 'directory']
  ])
  return mountVolume({ entries, capacityBytes: DEFAULT_CAPACITY_BYTES }, containerUri)
}
