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

/** A store whose data cannot be read reports that in its state, so the others stay usable. */
export async function loadStores(services: Services): Promise<Stores> {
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
