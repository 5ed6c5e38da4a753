import { DiskFullError } from '../../src/services/files'
import type { KeyValueService } from '../../src/services/keyValue'
import { isQuotaError } from '../files/opfs'

export function createBrowserKeyValue(): KeyValueService {
  return {
    getItem: async (key) => localStorage.getItem(key),
    getItems: async (keys) => keys.map((key) => localStorage.getItem(key)),
    getAllKeys: async () => Object.keys(localStorage),
    async setItem(key, value) {
      try {
        localStorage.setItem(key, value)
      } catch (error) {
        throw isQuotaError(error) ? new DiskFullError(error.message) : error
      }
    },
    removeItem: async (key) => localStorage.removeItem(key)
  }
}
