import { toJoinError } from '../../../modules/joiner/src/errors'
import { readFile } from '../../files/opfs'
import { openSource } from './source'
import type { Source } from './source'

// A source holds no file handle, so an evicted one is left to the garbage collector.
let cached: { key: string; source: Promise<Source> } | null = null

/**
 * Keeps the latest source open, so that a filmstrip parses the index once. Any failure becomes
 * `source_unreadable`.
 */
export async function withCachedSource<Result>(
  uri: string,
  callback: (source: Source) => Promise<Result>
): Promise<Result> {
  try {
    const { size, lastModified } = await readFile(uri)
    const key = `${uri} ${size} ${lastModified}`
    if (cached?.key !== key) cached = { key, source: openSource(uri) }
    return await callback(await cached.source)
  } catch (error) {
    cached = null
    throw toJoinError(error, 'source_unreadable', uri)
  }
}
