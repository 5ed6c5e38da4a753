// The functions that the app uses from expo-sharing, expo-media-library, expo-linking,
// expo-store-review and expo-keep-awake.
import { AppState, type AppStateStatus } from 'react-native'

import { File } from './expoFileSystem'

const appStateListeners = new Set<(state: AppStateStatus) => void>()
const keepAwakeTags = new Set<string>()
let isMailAppInstalled = true

function createCalls() {
  return {
    sharedFiles: [] as object[],
    savedPhotoUris: [] as string[],
    openedUrls: [] as string[],
    openSettingsCount: 0,
    reviewRequestCount: 0,
    get isKeptAwake() {
      return keepAwakeTags.size > 0
    }
  }
}

export async function shareAsync(uri: string, { mimeType }: { mimeType: string }) {
  mockSystem.calls.sharedFiles.push({ uri, mimeType, content: await new File(uri).text() })
}

export const requestPermissionsAsync = jest.fn()

export const Asset = {
  async create(uri: string) {
    if (!new File(uri).exists) throw new Error('Failed to create asset from file')
    mockSystem.calls.savedPhotoUris.push(uri)
  }
}

export async function openURL(url: string) {
  if (url.startsWith('mailto:') && !isMailAppInstalled)
    throw new Error(`Unable to open URL: ${url}`)
  mockSystem.calls.openedUrls.push(url)
  return true
}

export async function openSettings() {
  mockSystem.calls.openSettingsCount++
}

export const isAvailableAsync = jest.fn()
export const requestReview = jest.fn(async () => void mockSystem.calls.reviewRequestCount++)

export const activateKeepAwakeAsync = async (tag: string) => void keepAwakeTags.add(tag)
export const deactivateKeepAwake = async (tag: string) => void keepAwakeTags.delete(tag)

/** Scripts and records the libraries through the same members as `RecordingSystem`. */
export const mockSystem = {
  calls: createCalls(),
  reset() {
    mockSystem.calls = createCalls()
    mockSystem.setMailAppInstalled(true)
    mockSystem.setPhotosAccess(true)
    mockSystem.setReviewAvailable(true)
    keepAwakeTags.clear()
    appStateListeners.clear()
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      appStateListeners.add(listener)
      return { remove: () => appStateListeners.delete(listener) }
    })
  },
  setMailAppInstalled(isInstalled: boolean) {
    isMailAppInstalled = isInstalled
  },
  setPhotosAccess(granted: boolean) {
    requestPermissionsAsync.mockReset().mockResolvedValue({ granted })
  },
  setReviewAvailable(isAvailable: boolean) {
    isAvailableAsync.mockResolvedValue(isAvailable)
  },
  emitAppState: (state: AppStateStatus) => appStateListeners.forEach((listener) => listener(state)),
  emitForeground: () => mockSystem.emitAppState('active')
}
