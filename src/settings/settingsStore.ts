import { ignoreRejection } from '../lib/promises'
import { BaseStore } from '../lib/store'
import type { Services } from '../services'
import type { AppStorage } from '../storage/openStorage'
import type { AppPrefs } from '../storage/schemas'
import { createMailtoUrl, type FeedbackForm, formatSharedFeedback } from './feedback'
import { isReviewPromptDue } from './reviewPrompt'

export interface SettingsState {
  /** Kept after sending, because neither the mail app nor the share sheet confirms delivery. */
  feedback: FeedbackForm
}

export class SettingsStore extends BaseStore<SettingsState> {
  private isFeedbackLoaded = false

  constructor(
    private readonly services: Services,
    private readonly storage: AppStorage
  ) {
    super({ feedback: { message: '', contact: '' } })
  }

  /** Never rejects. After a failed read, `updateFeedback` keeps its text in memory only. */
  async loadFeedback(): Promise<void> {
    try {
      const stored = await this.storage.feedback.read()
      this.setState({
        feedback: { message: stored?.message ?? '', contact: stored?.contact ?? '' }
      })
      this.isFeedbackLoaded = true
    } catch {
      this.isFeedbackLoaded = false
    }
  }

  /** Stores the form as typed, valid or not. Never rejects. */
  async updateFeedback(feedback: FeedbackForm): Promise<void> {
    this.setState({ feedback })
    if (!this.isFeedbackLoaded) return
    const { message, contact } = feedback
    const createdAt = this.services.system.getCurrentDate().toISOString()
    await ignoreRejection(
      this.storage.feedback.write({ message, contact: contact || null, createdAt })
    )
  }

  /** Opens the mail composer, or the share sheet when no app handles mail links. */
  async sendFeedback(form: FeedbackForm): Promise<void> {
    try {
      await this.services.system.openUrl(createMailtoUrl(form, this.services.config))
    } catch {
      await this.shareFeedback(form)
    }
  }

  async shareFeedback(form: FeedbackForm): Promise<void> {
    const text = formatSharedFeedback(form, this.services.config)
    const uri = await this.storage.temporaryFiles.writeText('Reelknit-feedback.txt', text)
    await this.services.system.shareFile(uri, 'text/plain')
  }

  /** Counts a save and requests the review prompt when it is due. Never rejects. */
  recordSave(): Promise<void> {
    return ignoreRejection(this.incrementSaveCount())
  }

  /** Requests the review prompt, or else opens the store page. Resolves with false when neither works. */
  async rateApp(): Promise<boolean> {
    const isRequested = await this.services.system.requestReview().catch(() => false)
    if (!isRequested) return this.openStorePage()
    await ignoreRejection(this.recordReviewPrompt())
    return true
  }

  /** Resolves with false when the build has no `storeUrl` or no app opens it. */
  async openStorePage(): Promise<boolean> {
    const { config, system } = this.services
    if (!config.storeUrl) return false
    try {
      await system.openUrl(config.storeUrl)
      return true
    } catch {
      return false
    }
  }

  measureDraftSizeBytes(): Promise<number> {
    return this.storage.draft.measureSizeBytes()
  }

  private async incrementSaveCount(): Promise<void> {
    const { system } = this.services
    const stored = await this.readPrefs()
    const prefs = { ...stored, joinsCompleted: stored.joinsCompleted + 1 }
    await this.storage.prefs.write(prefs)
    if (!isReviewPromptDue(prefs, system.getCurrentDate())) return
    // Recording first means that a failed write can never cause a repeated prompt.
    await this.recordReviewPrompt()
    // Android resolves only when the prompt closes, and Save must not wait for that.
    void ignoreRejection(system.requestReview())
  }

  private async recordReviewPrompt(): Promise<void> {
    const reviewPromptedAt = this.services.system.getCurrentDate().toISOString()
    await this.storage.prefs.write({ ...(await this.readPrefs()), reviewPromptedAt })
  }

  private async readPrefs(): Promise<AppPrefs> {
    return (await this.storage.prefs.read()) ?? { joinsCompleted: 0, reviewPromptedAt: null }
  }
}
