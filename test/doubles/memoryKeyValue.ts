import type { KeyValueService } from '../../src/services/keyValue'

export interface MemoryKeyValue extends KeyValueService {
  /** The stored values, for a test to read or corrupt directly. */
  values: Map<string, string>
}

export function createMemoryKeyValue(): MemoryKeyValue {
  const values = new Map<string, string>()
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    getItems: async (keys) => keys.map((key) => values.get(key) ?? null),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value)
    },
    async removeItem(key) {
      values.delete(key)
    }
  }
}
