import type { DraftStore } from '../draft/draftStore'
import { getTotalMs } from '../draft/model'
import { getJoinBlocker } from '../draft/rules'
import { ignoreRejection } from '../lib/promises'
import { BaseStore } from '../lib/store'
import type { LibraryStore } from '../library/libraryStore'
import { type JoinedVideo, sortNewestFirst } from '../library/model'
import type { Services } from '../services'
import { JoinError, toJoinError } from '../services/joiner'
import type { SettingsStore } from '../settings/settingsStore'
import type { PendingStorage } from '../storage/pendingStorage'
import { describeJoinError, estimateRemainingMs, IDLE_JOB, type JoinJob } from './job'
import { joinDraft } from './joinDraft'
import { createJoinRequest } from './request'
import { getRequiredBytes } from './space'

export interface JoinState {
  job: JoinJob
  /** The finished video that is neither saved nor discarded. It survives a restart. */
  result: JoinedVideo | null
  /** Null while the draft cannot be joined. */
  estimatedSizeBytes: number | null
}

export interface SpaceShortage {
  freeBytes: number
  requiredBytes: number
}

interface RelatedStores {
  draft: DraftStore
  library: LibraryStore
  settings: SettingsStore
}

export class JoinStore extends BaseStore<JoinState> {
  private abortController = new AbortController()
  private expectedRequestJson = 'null'
  private sizeEstimate: Promise<number | null> | null = null
  private isClosingResult = false

  constructor(
    private readonly services: Services,
    private readonly storage: PendingStorage,
    private readonly stores: RelatedStores
  ) {
    super({ job: IDLE_JOB, result: null, estimatedSizeBytes: null })
  }

  /** Reopens an unsaved result, and from then on tells the joiner about changes to the draft. */
  async loadResult(): Promise<void> {
    const [result = null] = sortNewestFirst(await this.storage.loadResults())
    this.setState({ result })
    this.stores.draft.subscribe(() => void this.updateExpectedRequest())
    void this.updateExpectedRequest()
  }

  /** Resolves with null when free space is sufficient or unknown. */
  async findSpaceShortage(): Promise<SpaceShortage | null> {
    const freeBytes = await this.services.files.getFreeBytes().catch(() => null)
    const totalMs = getTotalMs(this.stores.draft.getState().draft)
    const requiredBytes = getRequiredBytes(totalMs, (await this.sizeEstimate) ?? 0)
    return freeBytes !== null && freeBytes < requiredBytes ? { freeBytes, requiredBytes } : null
  }

  /**
   * Sets the job to `running` synchronously and resolves when it has ended; never rejects. Does
   * nothing while a job runs, a result is unsaved or the draft cannot be joined.
   */
  async startJoin(): Promise<void> {
    const { system } = this.services
    const { draft, problems } = this.stores.draft.getState()
    const { job, result: unsavedResult } = this.state
    if (job.status === 'running' || unsavedResult || getJoinBlocker(draft, problems)) return

    const id = system.createId()
    const startedAtMs = system.getCurrentDate().getTime()
    const onProgress = (progress: number): void => {
      if (signal.aborted) return
      const elapsedMs = system.getCurrentDate().getTime() - startedAtMs
      this.updateJob({ progress, remainingMs: estimateRemainingMs(elapsedMs, progress) })
    }
    this.abortController = new AbortController()
    const { signal } = this.abortController
    this.setState({ job: { ...IDLE_JOB, id, status: 'running' } })
    system.setKeepAwake(true)
    try {
      const result = await joinDraft(this.services, this.storage, { id, draft, signal, onProgress })
      if (signal.aborted) throw new JoinError('cancelled', `job ${id} was cancelled on completion`)
      this.setState({
        result,
        job: { ...IDLE_JOB, id, status: 'succeeded', progress: 1, outputUri: result.fileUri }
      })
    } catch (error) {
      await this.failJob(toJoinError(error))
    } finally {
      system.setKeepAwake(false)
    }
  }

  /** Rechecks the sources, then starts a job. Resolves with false when the draft cannot be joined. */
  async retryJoin(): Promise<boolean> {
    await this.stores.draft.checkSources()
    void this.startJoin()
    return this.state.job.status === 'running'
  }

  /** The job's status becomes `cancelled` once its output is deleted. */
  cancelJoin(): void {
    this.abortController.abort()
  }

  /** Clears the draft that was joined. A rejection keeps both the result and the draft. */
  saveResult(title: string): Promise<void> {
    return this.closeResult(async (result) => {
      await this.stores.library.saveVideo(result, title)
      // Neither call rejects. Deleting long sources takes seconds, so Save does not wait for them.
      void this.clearJoinedDraft(result)
      void this.stores.settings.recordSave()
    })
  }

  /** Keeps the draft. A rejection keeps the result too. */
  discardResult(): Promise<void> {
    return this.closeResult(({ id }) => this.storage.deleteResult(id))
  }

  /** A result that an earlier launch could not read may be older than the draft. */
  private async clearJoinedDraft(result: JoinedVideo): Promise<void> {
    const isReopened = result.id !== this.state.job.id
    if (isReopened && this.stores.draft.getState().draft.updatedAt > result.createdAt) return
    await this.stores.draft.clearDraft()
  }

  private async closeResult(action: (result: JoinedVideo) => Promise<void>): Promise<void> {
    if (!this.state.result || this.isClosingResult) return
    this.isClosingResult = true
    try {
      await action(this.state.result)
      this.services.joiner.setExpectedRequest(null)
      this.setState({ result: null, job: IDLE_JOB })
    } finally {
      this.isClosingResult = false
    }
  }

  private async failJob(error: JoinError): Promise<void> {
    await ignoreRejection(this.storage.deleteResult(this.state.job.id))
    if (error.sourceUri) await this.stores.draft.checkSources()
    const errorCode = this.abortController.signal.aborted ? 'cancelled' : error.errorCode
    if (errorCode === 'cancelled') this.services.joiner.setExpectedRequest(null)
    this.updateJob({
      status: errorCode === 'cancelled' || errorCode === 'backgrounded' ? 'cancelled' : 'failed',
      errorCode,
      errorMessage: describeJoinError(
        errorCode,
        error.sourceUri,
        this.stores.draft.getState().draft
      )
    })
  }

  private updateJob(changes: Partial<JoinJob>): void {
    this.setState({ job: { ...this.state.job, ...changes } })
  }

  private async updateExpectedRequest(): Promise<void> {
    const { joiner } = this.services
    const { draft, problems } = this.stores.draft.getState()
    const request = getJoinBlocker(draft, problems) ? null : createJoinRequest(draft)
    const requestJson = JSON.stringify(request)
    if (requestJson === this.expectedRequestJson) return
    this.expectedRequestJson = requestJson
    if (!this.state.result) joiner.setExpectedRequest(request)
    this.sizeEstimate = request && joiner.estimateSizeBytes(request).catch(() => null)
    const sizeBytes = await this.sizeEstimate
    if (requestJson === this.expectedRequestJson) this.setState({ estimatedSizeBytes: sizeBytes })
  }
}
