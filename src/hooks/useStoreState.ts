import { useSyncExternalStore } from 'react'
import type { Store } from '../lib/store'

/**
 * Subscribes to one part of a store's state. `selector` must return a primitive or an object that
 * the state already holds; a new object on each call would render forever.
 */
export function useStoreState<State, Selection>(
  store: Store<State>,
  selector: (state: State) => Selection
): Selection {
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()))
}
