import { Platform } from 'react-native'

const DISK_FULL_MESSAGE = Platform.select({
  ios: 'Failed to write manifest file.Error Domain=NSPOSIXErrorDomain Code=28 "No space left on device"',
  android: 'database or disk is full (code 13 SQLITE_FULL)'
})

const values = new Map<string, string>()
let isFull = false

/** iOS changes its in-memory manifest before it writes the file. Android rolls back. */
async function commitChange(applyChange: () => void) {
  if (!isFull || Platform.OS === 'ios') applyChange()
  if (isFull) throw new Error(DISK_FULL_MESSAGE)
}

export const mockDatabase = {
  reset() {
    values.clear()
    isFull = false
  },
  fill() {
    isFull = true
  }
}

export default {
  getItem: async (key: string) => values.get(key) ?? null,
  multiGet: async (keys: string[]) => keys.map((key) => [key, values.get(key) ?? null]),
  getAllKeys: async () => [...values.keys()],
  setItem: (key: string, value: string) => commitChange(() => values.set(key, value)),
  removeItem: (key: string) => commitChange(() => values.delete(key))
}
