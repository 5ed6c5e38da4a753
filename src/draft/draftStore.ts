import { ignoreRejection } from '../lib/promises'
import { BaseStore } from '../lib/store'
import type { Services } from '../services'
import type { PickedFile } from '../services/pickers'
import { type DraftStorage, listClipUris } from '../storage/draftStorage'
import { createInitialState, type DraftState } from './draftState'
import * as edits from './edits'
import { ImportTracker } from './importTracker'
import {
  countFreeSlots,
  createDraft,
  type Draft,
  type DraftClip,
  findClip,
  type SourceProblems
} from './model'
import {
  createRemovalNotice,
  createSkippedNotice,
  describeAudioError,
  DRAFT_REBUILT_NOTICE,
  PICKER_FAILED_NOTICE
} from './notices'
import { SourceImporter } from './sourceImporter'
import { findSourceProblems } from './sourceProblems'
import { waitWithTimeout } from './waitWithTimeout'

/** How long launch waits for probes, thumbnails and a pending selection, which then continue. */
const LAUNCH_TIMEOUT_MS = 500

export class DraftStore extends BaseStore<DraftState> {
  private readonly importer: SourceImporter
  private readonly importTracker: ImportTracker

  constructor(
    private readonly services: Services,
    private readonly storage: DraftStorage
  ) {
    const { pickers, system } = services
    super(createInitialState(createDraft(system.createId(), system.getCurrentDate())))
    this.importer = new SourceImporter(services, storage)
    this.importTracker = new ImportTracker(pickers, (kind) => this.setState({ activeImport: kind }))
  }

  /** Call it whenever the app is mounted. Never rejects: a failure leaves `isLoaded` false. */
  async loadDraft(): Promise<void> {
    if (!this.state.isLoaded) await ignoreRejection(this.restoreDraft())
    if (!this.state.isLoaded) return
    // A picker call from a destroyed Android activity never settles; its selection becomes pending.
    this.importTracker.abandonSelection()
    const pendingImport = this.importVideos(this.services.pickers.takePendingVideos())
    const tasks = [this.checkSources(), this.createMissingThumbnails(), pendingImport]
    await waitWithTimeout(Promise.all(tasks), LAUNCH_TIMEOUT_MS)
  }

  /** Rechecks denied access, and imports a selection that arrived without a waiting caller. */
  async handleForeground(): Promise<void> {
    const { pickers } = this.services
    if (this.state.isAccessDenied && (await pickers.hasVideoAccess().catch(() => false))) {
      this.setState({ isAccessDenied: false })
    }
    if (!this.canImport()) return
    const selection = pickers.takePendingVideos()
    const pendingFiles = await selection.catch(() => null)
    // `importVideos` also reports a rejected selection and deletes its copies.
    if (pendingFiles === null || pendingFiles.length > 0) await this.importVideos(selection)
  }

  async addVideos(): Promise<void> {
    if (!this.canImport() || countFreeSlots(this.state.draft) === 0) return
    await this.importVideos(this.importTracker.waitForSelection(this.pickVideos()))
  }

  /** Resolves with the error message to show, or null. A failure keeps the previous soundtrack. */
  async pickAudioFile(): Promise<string | null> {
    if (!this.canImport()) return null
    try {
      await this.importTracker.runImport('audio', async () => {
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
    await this.refreshThumbnail({ ...clip, startMs: changes.startMs })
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
    this.updateProblems(await findSourceProblems(this.services, this.state.draft))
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
    this.setState({ draft, isLoaded: true })
    if (storedDraft || draft.clips.length === 0) return
    await this.applyEdit(() => draft, DRAFT_REBUILT_NOTICE)
  }

  private async createMissingThumbnails(): Promise<void> {
    const clips = this.state.draft.clips.filter((clip) => clip.thumbnailUri === null)
    await Promise.all(clips.map((clip) => this.refreshThumbnail(clip)))
  }

  private async refreshThumbnail(clip: DraftClip): Promise<void> {
    const thumbnailUri = await this.importer.createThumbnail(clip)
    if (!thumbnailUri) return
    const isCurrent = findClip(this.state.draft, clip.id)?.startMs === clip.startMs
    if (isCurrent) await this.applyEdit((draft) => edits.setThumbnail(draft, clip.id, thumbnailUri))
    else await this.storage.deleteFile(thumbnailUri)
  }

  private canImport(): boolean {
    return this.state.isLoaded && this.state.activeImport === null
  }

  private updateProblems(changes: SourceProblems): void {
    this.setState({ problems: { ...this.state.problems, ...changes } })
  }

  private async pickVideos(): Promise<PickedFile[]> {
    const isGranted = await this.services.pickers.requestVideoAccess()
    this.setState({ isAccessDenied: !isGranted })
    return isGranted ? this.services.pickers.pickVideos(countFreeSlots(this.state.draft)) : []
  }

  private async importVideos(selection: Promise<PickedFile[]>): Promise<void> {
    try {
      await this.importTracker.runImport('videos', () => this.addSelection(selection))
    } catch {
      await this.applyEdit((draft) => draft, PICKER_FAILED_NOTICE)
    }
  }

  private async addSelection(selection: Promise<PickedFile[]>): Promise<void> {
    const previousNotice = this.state.notice
    const pickedFiles = await selection
    if (pickedFiles.length === 0) return
    // Without a record, every launch would recover and probe a file whose probe crashes the app.
    await this.writeDraft()
    const imported = await this.importer.importClips(pickedFiles, countFreeSlots(this.state.draft))
    this.updateProblems(imported.problems)

    // The user may have removed or restored a clip during the import.
    const freeSlotCount = countFreeSlots(this.state.draft)
    const surplusClips = imported.clips.slice(freeSlotCount)
    const surplusCount = imported.surplusCount + surplusClips.length
    const keepsUndo = this.state.notice !== previousNotice && imported.clips.length < freeSlotCount
    await this.applyEdit(
      (draft) => edits.addClips(draft, imported.clips),
      createSkippedNotice({ ...imported, surplusCount }) ?? (keepsUndo ? this.state.notice : null)
    )
    await this.importer.deleteClipFiles(surplusClips)
    await this.createMissingThumbnails()
  }
}
