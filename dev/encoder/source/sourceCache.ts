import { toJoinError } from '../../../src/services/joiner'
import { MAX_CLIP_COUNT } from '../../../src/draft/model'
import { readFile } from '../../files/opfs'
import { openSource } from './source'
import type { Source } from './source'

// A source holds no file handle, so an evicted one is left to the garbage collector.
const sources = new Map<string, Promise<Source>>()

/**
 * Keeps the latest sources open, so that the probe and the thumbnails of a clip parse its index
 * once. Any failure becomes `source_unreadable`.
 */
export async function withCachedSource<Result>(
  uri: string,
  callback: (source: Source) => Promise<Result>
): Promise<Result> {
  try {
    const { size, lastModified } = await readFile(uri)
    const key = `${uri} ${size} ${lastModified}`
    const source = sources.get(key) ?? openSource(uri)
    sources.set(key, source)
    if (sources.size > MAX_CLIP_COUNT) sources.delete([...sources.keys()][0])
    return await callback(await source)
  } catch (error) {
    sources.clear()
    throw toJoinError(error, 'source_unreadable', uri)
  }
}
