export type HapticKind = 'lift' | 'selection' | 'drop' | 'success'

export interface SystemService {
  /** Opens the share sheet. Also resolves when the user dismisses it. Calls must not overlap. */
  shareFile(uri: string, mimeType: 'video/mp4' | 'text/plain'): Promise<void>
  /** Requests add-only access where the system requires it. */
  saveToPhotos(uri: string): Promise<'saved' | 'denied'>
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>
  openSettings(): Promise<void>
  /** Resolves with false when the review prompt is unavailable. True does not mean it appeared. */
  requestReview(): Promise<boolean>
  setKeepAwake(isEnabled: boolean): void
  playHaptic(kind: HapticKind): void
  /** Calls `listener` whenever the app becomes active. Returns the unsubscribe function. */
  addForegroundListener(listener: () => void): () => void
  /** Returns a random UUID. */
  createId(): string
  getCurrentDate(): Date
}

export interface BuildConfig {
  appVersion: string
  feedbackEmail: string | null
  /** The app's page in this platform's store. */
  storeUrl: string | null
}
