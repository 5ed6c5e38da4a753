import { Paths } from 'expo-file-system'

import { DiskFullError } from '../files'

/** The texts of ENOSPC and SQLITE_FULL. Neither library gives these errors a code of their own. */
const DISK_FULL_PATTERN = /No space left on device|database or disk is full/
/** The reported free space includes the system's reserve, so writes fail well above zero. */
const MIN_WRITABLE_FREE_BYTES = 500e6

export function getFreeBytes(): number | null {
  // Typed as a number, but null on iOS when the volume's attributes cannot be read.
  return Paths.availableDiskSpace ?? null
}

/** Free space decides where the message cannot: iOS localizes it, and Android's mkdir has none. */
function isDiskFull(error: unknown): boolean {
  return (
    DISK_FULL_PATTERN.test(String(error)) || (getFreeBytes() ?? Infinity) < MIN_WRITABLE_FREE_BYTES
  )
}

/** Runs `write`, and rejects with `DiskFullError` when it fails on a full volume. */
export async function mapDiskFullError<T>(write: () => T | Promise<T>): Promise<T> {
  try {
    return await write()
  } catch (error) {
    throw isDiskFull(error) ? new DiskFullError(String(error), { cause: error }) : error
  }
}
