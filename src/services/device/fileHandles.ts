import { File, type FileHandle, FileMode } from 'expo-file-system'

import { startTimeSlice } from '../../lib/eventLoop'
import type { RandomAccessReader, RandomAccessWriter } from '../files'
import { mapDiskFullError } from './diskSpace'

const YIELD_INTERVAL_MS = 50

const timeSlice = startTimeSlice(YIELD_INTERVAL_MS)

/**
 * `FileHandle` is synchronous, so a copy loop would only await resolved promises, and would block
 * touches, rendering and native events until it ended. A timer can cost a frame, hence the interval.
 */
async function yieldPeriodically(): Promise<void> {
  if (timeSlice.isExpired()) await timeSlice.startNext()
}

/** On iOS, seeking a closed handle raises an Objective-C exception instead of a Swift error. */
function seekHandle(handle: FileHandle, offset: number): void {
  if (handle.offset === null)
    throw new Error(`Cannot seek a closed file handle to offset ${offset}`)
  handle.offset = offset
}

export async function openReader(uri: string): Promise<RandomAccessReader> {
  const file = new File(uri)
  const handle = file.open(FileMode.ReadOnly)
  return {
    sizeBytes: file.size,
    async read(start, end) {
      await yieldPeriodically()
      seekHandle(handle, start)
      return handle.readBytes(end - start)
    },
    close: async () => handle.close()
  }
}

export async function openWriter(uri: string): Promise<RandomAccessWriter> {
  const file = new File(uri)
  // iOS opens only existing files, and its `create` reports no failure.
  await mapDiskFullError(() => file.write(''))
  const handle = file.open(FileMode.WriteOnly)
  return {
    async write(position, bytes) {
      await yieldPeriodically()
      seekHandle(handle, position)
      await mapDiskFullError(() => handle.writeBytes(bytes))
    },
    close: async () => handle.close()
  }
}
