import AsyncStorage from '@react-native-async-storage/async-storage'

import { ignoreRejection } from '../../lib/promises'
import type { KeyValueService } from '../keyValue'
import { mapDiskFullError } from './diskSpace'

function writeValue(key: string, value: string | null): Promise<void> {
  return mapDiskFullError(() =>
    value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value)
  )
}

/**
 * On iOS, AsyncStorage keeps a rejected change in memory and persists it with the next write.
 * Writing the previous value reverts the memory, even when that write is rejected too.
 */
async function writeValueAtomically(key: string, value: string | null): Promise<void> {
  const previousValue = await AsyncStorage.getItem(key)
  try {
    await writeValue(key, value)
  } catch (error) {
    await ignoreRejection(writeValue(key, previousValue))
    throw error
  }
}

export const deviceKeyValue: KeyValueService = {
  getItem: (key) => AsyncStorage.getItem(key),
  async getItems(keys) {
    const entries = await AsyncStorage.multiGet(keys)
    return entries.map(([, value]) => value)
  },
  getAllKeys: () => AsyncStorage.getAllKeys(),
  setItem: writeValueAtomically,
  removeItem: (key) => writeValueAtomically(key, null)
}
