import { ignoreRejection } from '../lib/promises'
import type { Services } from '../services'
import { DraftStorage } from './draftStorage'
import { StoragePaths } from './paths'
import { PendingStorage } from './pendingStorage'
import { StoredRecord } from './records'
import { type AppPrefs, appPrefsSchema, type FeedbackDraft, feedbackDraftSchema } from './schemas'
import { TemporaryFiles } from './temporaryFiles'
import { VideoDirectories } from './videoDirectories'
import { VideoStorage } from './videoStorage'

export interface AppStorage {
  draft: DraftStorage
  pending: PendingStorage
  videos: VideoStorage
  prefs: StoredRecord<AppPrefs>
  feedback: StoredRecord<FeedbackDraft>
  temporaryFiles: TemporaryFiles
}

export async function openStorage(services: Services): Promise<AppStorage> {
  const { files, keyValue } = services
  const paths = new StoragePaths(files)
  const temporaryFiles = new TemporaryFiles(files, paths)
  const directories = new VideoDirectories(services, temporaryFiles)
  await ignoreRejection(temporaryFiles.deleteAll())
  return {
    draft: new DraftStorage(services, paths),
    pending: new PendingStorage(files, paths, directories),
    videos: new VideoStorage(services, paths, directories),
    prefs: new StoredRecord(keyValue, 'prefs', appPrefsSchema),
    feedback: new StoredRecord(keyValue, 'feedback', feedbackDraftSchema),
    temporaryFiles
  }
}
