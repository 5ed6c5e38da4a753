import { ignoreRejection } from '../lib/promises'
import { BaseStore } from '../lib/store'
import type { Services } from '../services'
import type { PickedFile } from '../services/pickers'
import { type DraftStorage, listClipUris } from '../storage/draftStorage'
import * as edits from './edits'
import {
  countFreeSlots,
  createDraft,
  type Draft,
  findClip,
  isProbed,
  type SourceProblems
} from './model'
import {
  createRemovalNotice,
  createSkippedNotice,
  describeAudioError,
  DRAFT_REBUILT_NOTICE,
  type DraftNotice,
  PICKER_FAILED_NOTICE
} from './notices'
import { SourceImporter } from './sourceImporter'
import { findSourceProblems } from './sourceProblems'

export interface DraftState {
  draft: Draft
  /** False when the stored draft could not be read. Edits are ignored until `loadDraft` succeeds. */
  isLoaded: boolean
  /** True when the latest write failed. The next edit or `writeDraft` retries it. */
  hasWriteFailed: boolean
  problems: SourceProblems
  /** Set from opening a picker until its files are in the draft. */
  activeImport: 'videos' | 'audio' | null
  isAccessDenied: boolean
  notice: DraftNotice | null
}

export class DraftStore extends BaseStore<DraftState> {
  private readonly importer: SourceImporter

  constructor(
    private readonly services: Services,
    private readonly storage: DraftStorage
  ) {
    super({
      draft: createDraft(services.system.createId(), services.system.getCurrentDate()),
      isLoaded: false,
      hasWriteFailed: false,
      problems: {},
      activeImport: null,
      isAccessDenied: false,
      notice: null
    })
    this.importer = new SourceImporter(services, storage)
  }

  /** Never rejects: a failure leaves `isLoaded` false. */
  async loadDraft(): Promise<void> {
    if (this.state.isLoaded) return
    await ignoreRejection(this.restoreDraft())
    if (this.state.isLoaded) {
      await this.importVideos(() => this.services.pickers.takePendingVideos())
    }
  }

  /** Rechecks denied access, and imports a selection that arrived without a waiting caller. */
  async handleForeground(): Promise<void> {
    const { pickers } = this.services
    if (this.state.isAccessDenied && (await pickers.hasVideoAccess())) {
      this.setState({ isAccessDenied: false })
    }
    if (!this.canImport()) return
    const pendingFiles = await pickers.takePendingVideos().catch(() => [])
    if (pendingFiles.length > 0) await this.importVideos(async () => pendingFiles)
  }

  async addVideos(): Promise<void> {
    const { pickers } = this.services
    if (!this.canImport() || countFreeSlots(this.state.draft) === 0) return
    await this.importVideos(async () => {
      const isGranted = await pickers.requestVideoAccess()
      this.setState({ isAccessDenied: !isGranted })
      return isGranted ? pickers.pickVideos(countFreeSlots(this.state.draft)) : []
    })
  }

  /** Resolves with the error message to show, or null. A failure keeps the previous soundtrack. */
  async pickAudioFile(): Promise<string | null> {
    if (!this.canImport()) return null
    try {
      await this.runImport('audio', async () => {
        const pickedFile = await this.services.pickers.pickMp3()
        if (!pickedFile) return
        const audioFile = await this.importer.importAudio(pickedFile)
        await this.applyEdit((draft) => edits.setAudioFile(draft, audioFile))
      })
      return null
    } catch (error) {
      return describeAudioError(error)
    }
  }

  /** Updates the state synchronously, then writes the draft. */
  async applyEdit(edit: (draft: Draft) => Draft, notice = this.state.notice): Promise<void> {
    if (!this.state.isLoaded) return
    const updatedAt = this.services.system.getCurrentDate().toISOString()
    this.setState({ draft: { ...edit(this.state.draft), updatedAt }, notice })
    await this.writeDraft()
  }

  /** Updates the state synchronously. A new `startMs` also replaces the thumbnail. */
  async updateClip(clipId: string, changes: edits.ClipChanges): Promise<void> {
    const clip = findClip(this.state.draft, clipId)
    await this.applyEdit((draft) => edits.updateClip(draft, clipId, changes))
    if (!clip || changes.startMs === undefined || changes.startMs === clip.startMs) return
    const thumbnailUri = await this.importer.createThumbnail(clip.sourceUri, changes.startMs)
    if (!thumbnailUri) return
    const isCurrent = findClip(this.state.draft, clipId)?.startMs === changes.startMs
    if (isCurrent) await this.applyEdit((draft) => edits.setThumbnail(draft, clipId, thumbnailUri))
    else await this.storage.deleteFile(thumbnailUri)
  }

  async removeClip(clipId: string): Promise<void> {
    const clip = findClip(this.state.draft, clipId)
    if (!clip) return
    const wasSoundtrack = this.state.draft.audioClipId === clipId
    const notice = createRemovalNotice({ clip, wasSoundtrack })
    await this.applyEdit((draft) => edits.removeClip(draft, clipId), notice)
  }

  async undoRemoval(): Promise<void> {
    const removedClip = this.state.notice?.removedClip
    if (removedClip) await this.applyEdit((draft) => edits.restoreClip(draft, removedClip), null)
  }

  /** Also deletes the files of a clip that the notice offered to restore. */
  dismissNotice(): Promise<void> {
    return this.applyEdit((draft) => draft, null)
  }

  clearDraft(): Promise<void> {
    const { system } = this.services
    return this.applyEdit(() => createDraft(system.createId(), system.getCurrentDate()), null)
  }

  async checkSources(): Promise<void> {
    this.setState({ problems: await findSourceProblems(this.services, this.state.draft) })
  }

  /** Never rejects: a failure sets `hasWriteFailed`. */
  async writeDraft(): Promise<void> {
    const { draft, notice, isLoaded } = this.state
    if (!isLoaded) return
    const retainedUris = notice?.removedClip ? listClipUris(notice.removedClip.clip) : []
    try {
      await this.storage.writeDraft(draft, retainedUris)
      this.setState({ hasWriteFailed: false })
    } catch {
      this.setState({ hasWriteFailed: true })
    }
  }

  private async restoreDraft(): Promise<void> {
    const storedDraft = await this.storage.loadDraft()
    const draft =
      storedDraft ?? edits.addClips(this.state.draft, await this.importer.recoverClips())
    this.setState({
      draft,
      isLoaded: true,
      problems: await findSourceProblems(this.services, draft)
    })
    if (!storedDraft && draft.clips.length > 0)
      await this.applyEdit(() => draft, DRAFT_REBUILT_NOTICE)
  }

  private canImport(): boolean {
    return this.state.isLoaded && this.state.activeImport === null
  }

  private async importVideos(selectFiles: () => Promise<PickedFile[]>): Promise<void> {
    try {
      await this.runImport('videos', async () => this.addPickedFiles(await selectFiles()))
    } catch {
      await this.applyEdit((draft) => draft, PICKER_FAILED_NOTICE)
    }
  }

  private async addPickedFiles(pickedFiles: PickedFile[]): Promise<void> {
    if (pickedFiles.length === 0) return
    const imported = await this.importer.importClips(pickedFiles, countFreeSlots(this.state.draft))
    const newProblems = await findSourceProblems(this.services, {
      clips: imported.clips.filter((clip) => !isProbed(clip)),
      audioFileUri: null
    })
    this.setState({ problems: { ...this.state.problems, ...newProblems } })
    await this.applyEdit(
      (draft) => edits.addClips(draft, imported.clips),
      createSkippedNotice(imported)
    )
  }

  private async runImport(kind: 'videos' | 'audio', task: () => Promise<void>): Promise<void> {
    this.setState({ activeImport: kind })
    try {
      await task()
    } finally {
      await ignoreRejection(this.services.pickers.clearCache())
      this.setState({ activeImport: null })
    }
  }
}
