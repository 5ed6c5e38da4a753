import { Directory, File, Paths } from 'expo-file-system'

import type { DirectoryEntry, FileService } from '../files'
import { getFreeBytes, mapDiskFullError } from './diskSpace'
import { openReader, openWriter } from './fileHandles'

function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, '')
}

function findEntry(uri: string): File | Directory | undefined {
  return [new File(uri), new Directory(uri)].find((entry) => entry.exists)
}

async function getFileSize(uri: string): Promise<number | null> {
  const file = new File(uri)
  return file.exists ? file.size : null
}

async function listDirectory(uri: string): Promise<DirectoryEntry[]> {
  const directory = new Directory(uri)
  if (!directory.exists) return []
  return directory.list().map((entry) => ({
    // The library decodes names, but callers append them to `uri`.
    name: encodeURIComponent(entry.name),
    isDirectory: entry instanceof Directory
  }))
}

async function moveEntry(sourceUri: string, targetUri: string): Promise<void> {
  const source = findEntry(sourceUri)
  if (!source) throw new Error(`sourceUri does not exist: ${sourceUri}`)
  // The library would move a directory into an existing target directory instead of failing.
  if (findEntry(targetUri)) throw new Error(`targetUri already exists: ${targetUri}`)
  const target = source instanceof Directory ? new Directory(targetUri) : new File(targetUri)
  await mapDiskFullError(() => source.move(target))
}

/** `excludeFromBackup` comes from the native joiner module, because expo-file-system lacks it. */
export function createDeviceFiles(
  excludeFromBackup: FileService['excludeFromBackup']
): FileService {
  return {
    documentDirectoryUri: removeTrailingSlash(Paths.document.uri),
    cacheDirectoryUri: removeTrailingSlash(Paths.cache.uri),
    getFileSize,
    listDirectory,
    createDirectory: (uri) =>
      mapDiskFullError(() => new Directory(uri).create({ intermediates: true, idempotent: true })),
    move: moveEntry,
    delete: async (uri) => findEntry(uri)?.delete(),
    readText: async (uri) => new File(uri).text(),
    writeText: (uri, text) => mapDiskFullError(() => new File(uri).write(text)),
    openReader,
    openWriter,
    getFreeBytes: async () => getFreeBytes(),
    excludeFromBackup
  }
}
