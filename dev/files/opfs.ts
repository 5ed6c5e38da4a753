/** URLs below this path address the origin private file system (OPFS). */
export const DEVICE_PATH = '/device'

export interface EntryLocation {
  parent: FileSystemDirectoryHandle
  name: string
}

function getPathSegments(uri: string): string[] {
  const { pathname } = new URL(uri)
  if (!pathname.startsWith(`${DEVICE_PATH}/`)) {
    throw new Error(`uri is outside ${DEVICE_PATH}: ${uri}`)
  }
  return pathname
    .slice(DEVICE_PATH.length + 1)
    .split('/')
    .map(decodeURIComponent)
}

async function resolveDirectory(
  segments: string[],
  options?: FileSystemGetDirectoryOptions
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory()
  for (const name of segments) directory = await directory.getDirectoryHandle(name, options)
  return directory
}

export async function getDirectoryHandle(
  uri: string,
  options?: FileSystemGetDirectoryOptions
): Promise<FileSystemDirectoryHandle> {
  return resolveDirectory(getPathSegments(uri), options)
}

/** Rejects when the parent directory does not exist. */
export async function locateEntry(uri: string): Promise<EntryLocation> {
  const segments = getPathSegments(uri)
  const parent = await resolveDirectory(segments.slice(0, -1))
  return { parent, name: segments[segments.length - 1] }
}

export async function getFileHandle(
  uri: string,
  options?: FileSystemGetFileOptions
): Promise<FileSystemFileHandle> {
  const { parent, name } = await locateEntry(uri)
  return parent.getFileHandle(name, options)
}

/** Resolves with null where `lookup` rejects because no entry of the requested kind exists. */
export async function ignoreMissing<T>(lookup: Promise<T>): Promise<T | null> {
  try {
    return await lookup
  } catch (error) {
    const isMissing =
      error instanceof DOMException && ['NotFoundError', 'TypeMismatchError'].includes(error.name)
    if (isMissing) return null
    throw error
  }
}

/** The file is read lazily and takes no lock. It becomes unreadable once `uri` moves or changes. */
export async function readFile(uri: string): Promise<File> {
  return (await getFileHandle(uri)).getFile()
}

/** Streams `contents` into a new or truncated file. Rejects when the parent does not exist. */
export async function writeFile(uri: string, contents: Blob): Promise<void> {
  const handle = await getFileHandle(uri, { create: true })
  const stream = await handle.createWritable()
  await stream.write(contents)
  await stream.close()
}

/** Compares the name, because an error loses its class when it crosses a worker boundary. */
export function isQuotaError(error: unknown): error is Error {
  return error instanceof Error && error.name === 'QuotaExceededError'
}
