import type { Draft } from '../draft/model'
import type { Services } from '../services'
import type { JoinOptions } from '../services/joiner'
import type { PendingStorage } from '../storage/pendingStorage'
import type { JoinedVideo } from '../storage/schemas'
import { formatDefaultTitle } from '../storage/videoDirectories'
import { createJoinRequest } from './request'

interface JoinDraftOptions extends Omit<JoinOptions, 'outputUri'> {
  id: string
  draft: Draft
}

/** Joins `draft` into a complete unsaved result. After a rejection the caller deletes result `id`. */
export async function joinDraft(
  { joiner, system }: Services,
  storage: PendingStorage,
  { id, draft, signal, onProgress }: JoinDraftOptions
): Promise<JoinedVideo> {
  const createdAt = system.getCurrentDate()
  const outputUri = await storage.createOutputUri(id)
  const output = await joiner.join(createJoinRequest(draft), { outputUri, signal, onProgress })
  const thumbnailUri = await joiner
    .thumbnail(output.uri, 0)
    .then((cachedUri) => storage.importThumbnail(id, cachedUri))
    .catch(() => null)
  return storage.completeResult({
    id,
    title: formatDefaultTitle(createdAt),
    fileUri: output.uri,
    thumbnailUri,
    durationMs: Math.round(output.durationMs),
    sizeBytes: output.sizeBytes,
    width: output.width,
    height: output.height,
    clipCount: draft.clips.length,
    audioMode: draft.audioMode,
    createdAt: createdAt.toISOString()
  })
}
