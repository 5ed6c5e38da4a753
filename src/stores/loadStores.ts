import { DraftStore } from '../draft/draftStore'
import { JoinStore } from '../join/joinStore'
import { LibraryStore } from '../library/libraryStore'
import type { Services } from '../services'
import { SettingsStore } from '../settings/settingsStore'
import { openStorage } from '../storage/openStorage'

export interface Stores {
  draft: DraftStore
  join: JoinStore
  library: LibraryStore
  settings: SettingsStore
}

const storesByServices = new WeakMap<Services, Promise<Stores>>()

async function createStores(services: Services): Promise<Stores> {
  const storage = await openStorage(services)
  const draft = new DraftStore(services, storage.draft)
  const library = new LibraryStore(services.files, storage.videos)
  const settings = new SettingsStore(services, storage)
  const join = new JoinStore(services, storage.pending, { draft, library, settings })
  await Promise.all([
    draft.loadDraft(),
    join.loadResult(),
    library.loadVideos(),
    settings.loadFeedback()
  ])
  return { draft, join, library, settings }
}

async function refreshStores(stores: Stores): Promise<Stores> {
  // A remount resets navigation, and the draft must not be edited while a job reads its files.
  stores.join.cancelJoin()
  await Promise.all([stores.draft.loadDraft(), stores.library.loadVideos()])
  return stores
}

/**
 * A store whose data cannot be read reports that in its state, so the others stay usable.
 *
 * The same `services` give the same stores. Android can remount the app in a running JavaScript
 * runtime, where a second set would delete the files and overwrite the records of the first.
 */
export function loadStores(services: Services): Promise<Stores> {
  const stores = storesByServices.get(services)?.then(refreshStores) ?? createStores(services)
  storesByServices.set(services, stores)
  stores.catch(() => storesByServices.delete(services))
  return stores
}
