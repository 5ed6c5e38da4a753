import type { FileService } from '../../src/services/files'
import type { HapticKind, SystemService } from '../../src/services/system'

export interface SharedFile {
  uri: string
  mimeType: string
  /** The file's text at the time of the call. */
  content: string
}

export interface SystemCalls {
  sharedFiles: SharedFile[]
  savedPhotoUris: string[]
  /** Excludes the URLs that were rejected. */
  openedUrls: string[]
  openSettingsCount: number
  /** Includes the requests made while the prompt was unavailable. */
  reviewRequestCount: number
  haptics: HapticKind[]
  isKeptAwake: boolean
}

export interface RecordingSystem extends SystemService {
  calls: SystemCalls
  /** The clock starts at 2024-05-01 14:32 local time, and only these two functions move it. */
  setCurrentDate(date: Date): void
  advanceClock(durationMs: number): void
  /** Without a mail app, `openUrl` rejects `mailto:` URLs. */
  setMailAppInstalled(isInstalled: boolean): void
  setPhotosAccess(isGranted: boolean): void
  setReviewAvailable(isAvailable: boolean): void
  emitForeground(): void
}

// Shared by all instances, so that a relaunched app never gets an id that is already stored.
let idCount = 0

function createSequentialId(): string {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`
}

export function createRecordingSystem(files: FileService): RecordingSystem {
  const calls: SystemCalls = {
    sharedFiles: [],
    savedPhotoUris: [],
    openedUrls: [],
    openSettingsCount: 0,
    reviewRequestCount: 0,
    haptics: [],
    isKeptAwake: false
  }
  const foregroundListeners = new Set<() => void>()
  let currentTimeMs = new Date(2024, 4, 1, 14, 32).getTime()
  let isMailAppInstalled = true
  let isPhotosAccessGranted = true
  let isReviewAvailable = true

  return {
    async shareFile(uri, mimeType) {
      calls.sharedFiles.push({ uri, mimeType, content: await files.readText(uri) })
    },
    async saveToPhotos(uri) {
      if (!isPhotosAccessGranted) return 'denied'
      if ((await files.getFileSize(uri)) === null) throw new Error(`No file exists at ${uri}`)
      calls.savedPhotoUris.push(uri)
      return 'saved'
    },
    async openUrl(url) {
      if (url.startsWith('mailto:') && !isMailAppInstalled) throw new Error(`No app handles ${url}`)
      calls.openedUrls.push(url)
    },
    async openSettings() {
      calls.openSettingsCount++
    },
    async requestReview() {
      calls.reviewRequestCount++
      return isReviewAvailable
    },
    setKeepAwake(isEnabled) {
      calls.isKeptAwake = isEnabled
    },
    playHaptic(kind) {
      calls.haptics.push(kind)
    },
    addForegroundListener(listener) {
      foregroundListeners.add(listener)
      return () => void foregroundListeners.delete(listener)
    },
    createId: createSequentialId,
    getCurrentDate: () => new Date(currentTimeMs),

    calls,
    setCurrentDate(date) {
      currentTimeMs = date.getTime()
    },
    advanceClock(durationMs) {
      currentTimeMs += durationMs
    },
    setMailAppInstalled(isInstalled) {
      isMailAppInstalled = isInstalled
    },
    setPhotosAccess(isGranted) {
      isPhotosAccessGranted = isGranted
    },
    setReviewAvailable(isAvailable) {
      isReviewAvailable = isAvailable
    },
    emitForeground: () => [...foregroundListeners].forEach((listener) => listener())
  }
}
