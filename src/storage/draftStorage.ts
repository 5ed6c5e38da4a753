import { createTaskQueue, ignoreRejection } from '../lib/promises'
import type { Services } from '../services'
import { moveFromCache } from './moveFromCache'
import { getFileName, type StoragePaths } from './paths'
import { StoredRecord } from './records'
import { type Draft, type DraftClip, draftSchema } from './schemas'

export type DraftFileKind = 'clip' | 'music' | 'thumbnail'

/** AVFoundation selects the demuxer by file extension, and a picked file may have none. */
function getExtension(cachedUri: string, kind: DraftFileKind): string {
  if (kind === 'music') return 'mp3'
  if (kind === 'thumbnail') return 'jpg'
  return /\.([a-z\d]{2,4})$/.exec(cachedUri.toLowerCase())?.[1] ?? 'mp4'
}

export function listClipUris({ sourceUri, thumbnailUri }: DraftClip): string[] {
  return thumbnailUri ? [sourceUri, thumbnailUri] : [sourceUri]
}

function listDraftUris({ clips, audioFileUri }: Draft): string[] {
  const clipUris = clips.flatMap(listClipUris)
  return audioFileUri ? [...clipUris, audioFileUri] : clipUris
}

function mapDraftUris(draft: Draft, mapUri: (uri: string) => string): Draft {
  return {
    ...draft,
    audioFileUri: draft.audioFileUri && mapUri(draft.audioFileUri),
    clips: draft.clips.map((clip) => ({
      ...clip,
      sourceUri: mapUri(clip.sourceUri),
      thumbnailUri: clip.thumbnailUri && mapUri(clip.thumbnailUri)
    }))
  }
}

/** The draft record and the files in `draft/`. */
export class DraftStorage {
  private readonly record: StoredRecord<Draft>
  private readonly enqueueWrite = createTaskQueue()
  /** Files that a draft has referenced. A file that is still being imported is not among them. */
  private readonly trackedUris = new Set<string>()

  constructor(
    private readonly services: Services,
    private readonly paths: StoragePaths
  ) {
    this.record = new StoredRecord(services.keyValue, 'draft', draftSchema)
  }

  /**
   * Deletes the files that the stored draft does not reference. Resolves with null, and deletes
   * nothing, when there is no valid record.
   */
  async loadDraft(): Promise<Draft | null> {
    const stored = await this.record.read()
    const existingUris = await this.listFileUris()
    existingUris.forEach((uri) => this.trackedUris.add(uri))
    if (!stored) return null
    const draft = mapDraftUris(stored, (path) => this.paths.resolvePath(path))
    await this.deleteUnreferencedFiles(listDraftUris(draft))
    return draft
  }

  /** Files are deleted only after the record that drops them is written. */
  writeDraft(draft: Draft, retainedUris: string[]): Promise<void> {
    return this.enqueueWrite(async () => {
      const referencedUris = [...listDraftUris(draft), ...retainedUris]
      referencedUris.forEach((uri) => this.trackedUris.add(uri))
      await this.record.write(mapDraftUris(draft, (uri) => `draft/${getFileName(uri)}`))
      await this.deleteUnreferencedFiles(referencedUris)
    })
  }

  /** Moves a cached file into `draft/` under a generated name, or deletes it on failure. */
  async importFile(cachedUri: string, kind: DraftFileKind): Promise<string> {
    const { files, system } = this.services
    const fileName = `${kind}-${system.createId()}.${getExtension(cachedUri, kind)}`
    const uri = `${this.paths.draftDirectoryUri}/${fileName}`
    await moveFromCache(files, cachedUri, uri)
    await ignoreRejection(files.excludeFromBackup(this.paths.draftDirectoryUri))
    return uri
  }

  /** Never rejects: the next launch deletes what is left. */
  deleteFile(uri: string): Promise<void> {
    return ignoreRejection(this.services.files.delete(uri))
  }

  async listFileUris(kind?: DraftFileKind): Promise<string[]> {
    const entries = await this.services.files.listDirectory(this.paths.draftDirectoryUri)
    return entries
      .filter(({ name }) => kind === undefined || name.startsWith(`${kind}-`))
      .map(({ name }) => `${this.paths.draftDirectoryUri}/${name}`)
  }

  async measureSizeBytes(): Promise<number> {
    const uris = await this.listFileUris()
    const sizes = await Promise.all(uris.map((uri) => this.services.files.getFileSize(uri)))
    return sizes.reduce<number>((total, size) => total + (size ?? 0), 0)
  }

  private async deleteUnreferencedFiles(referencedUris: string[]): Promise<void> {
    for (const uri of [...this.trackedUris]) {
      if (referencedUris.includes(uri)) continue
      this.trackedUris.delete(uri)
      await this.deleteFile(uri)
    }
  }
}
