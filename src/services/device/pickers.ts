import { getDocumentAsync } from 'expo-document-picker'
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync
} from 'expo-image-picker'

import type { FileService } from '../files'
import type { PickedFile, PickerService } from '../pickers'

/** Where the two libraries put their copies, under the cache directory, on both platforms. */
const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker']

function listPickedVideos({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => {
    // For an unknown MIME type, Android returns the original's URI, which a caller would move.
    if (!uri.startsWith('file://')) throw new Error(`The picker made no cache copy of ${uri}`)
    return { uri, name: fileName ?? null }
  })
}

async function pickVideos(selectionLimit: number): Promise<PickedFile[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
    // Without this, one video that is stored only in iCloud rejects the selection.
    shouldDownloadFromNetwork: true
  })
  return listPickedVideos(result)
}

async function takePendingVideos(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync()
  if (!result) return []
  if ('code' in result) throw new Error(`${result.code}: ${result.message}`)
  return listPickedVideos(result)
}

async function pickMp3(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({ type: 'audio/mpeg', copyToCacheDirectory: true })
  if (result.canceled) return null
  const [{ uri, name }] = result.assets
  return { uri, name }
}

export function createDevicePickers(files: FileService): PickerService {
  return {
    requestVideoAccess: async () => (await requestMediaLibraryPermissionsAsync()).granted,
    hasVideoAccess: async () => (await getMediaLibraryPermissionsAsync()).granted,
    pickVideos,
    takePendingVideos,
    pickMp3,
    async clearCache() {
      for (const name of PICKER_DIRECTORY_NAMES) {
        await files.delete(`${files.cacheDirectoryUri}/${name}`)
      }
    }
  }
}
