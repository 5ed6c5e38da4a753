/** Persistent strings by key. Each write is atomic and may reject with `DiskFullError`. */
export interface KeyValueService {
  getItem(key: string): Promise<string | null>
  /** Resolves with one value per key, in the order of `keys`. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>
  getAllKeys(): Promise<readonly string[]>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}
