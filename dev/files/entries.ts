import type { DirectoryEntry } from '../../src/services/files'
import { getDirectoryHandle, getFileHandle, ignoreMissing, locateEntry } from './opfs'
import type { EntryLocation } from './opfs'

type EntryHandle = FileSystemFileHandle | FileSystemDirectoryHandle

async function findEntry(uri: string): Promise<EntryHandle | null> {
  return (await ignoreMissing(getFileHandle(uri))) ?? ignoreMissing(getDirectoryHandle(uri))
}

async function getChildren(directory: FileSystemDirectoryHandle): Promise<EntryHandle[]> {
  return Array.fromAsync(directory.values())
}

/** Chromium renames only files, so a directory is recreated and its files are renamed into it. */
async function renameFiles(source: EntryHandle, { parent, name }: EntryLocation): Promise<void> {
  if (source.kind === 'file') return source.move(parent, name)
  const directory = await parent.getDirectoryHandle(name, { create: true })
  for (const child of await getChildren(source)) {
    await renameFiles(child, { parent: directory, name: child.name })
  }
}

export async function listDirectory(uri: string): Promise<DirectoryEntry[]> {
  const directory = await ignoreMissing(getDirectoryHandle(uri))
  const children = directory ? await getChildren(directory) : []
  return children.map(({ name, kind }) => ({ name, isDirectory: kind === 'directory' }))
}

export async function deleteEntry(uri: string): Promise<void> {
  const location = await ignoreMissing(locateEntry(uri))
  if (location) await ignoreMissing(location.parent.removeEntry(location.name, { recursive: true }))
}

export async function moveEntry(sourceUri: string, targetUri: string): Promise<void> {
  const source = await findEntry(sourceUri)
  if (!source) throw new Error(`sourceUri does not exist: ${sourceUri}`)
  if (await findEntry(targetUri)) throw new Error(`targetUri already exists: ${targetUri}`)
  await renameFiles(source, await locateEntry(targetUri))
  if (source.kind === 'directory') await deleteEntry(sourceUri)
}
