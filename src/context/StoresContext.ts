import { createContext, useContext } from 'react'
import type { Stores } from '../stores/loadStores'

export const StoresContext = createContext<Stores | null>(null)

export function useStores(): Stores {
  const stores = useContext(StoresContext)
  if (!stores) throw new Error('useStores must be called inside AppProviders')
  return stores
}
