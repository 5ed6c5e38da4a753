import { ignoreRejection } from '../lib/promises'
import type { FileService } from '../services/files'

/** Creates the directory of `targetUri`. Deletes the cached file when the move fails. */
export async function moveFromCache(
  files: FileService,
  cachedUri: string,
  targetUri: string
): Promise<void> {
  try {
    await files.createDirectory(targetUri.slice(0, targetUri.lastIndexOf('/')))
    await files.move(cachedUri, targetUri)
  } catch (error) {
    await ignoreRejection(files.delete(cachedUri))
    throw error
  }
}
