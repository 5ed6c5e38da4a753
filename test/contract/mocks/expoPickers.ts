// The functions that the app uses from expo-image-picker and expo-document-picker.
import { randomUUID } from 'node:crypto'

import type { FakeFile } from '../../doubles'
import { writeCacheFile } from './expoFileSystem'

const CANCELED_RESULT = { canceled: true, assets: null }

export const getMediaLibraryPermissionsAsync = jest.fn()
export const requestMediaLibraryPermissionsAsync = jest.fn()
export const launchImageLibraryAsync = jest.fn()
export const getPendingResultAsync = jest.fn()
export const getDocumentAsync = jest.fn()

function copyVideosToCache(videos: FakeFile[]) {
  const assets = videos.map(({ name, content }) => ({
    type: 'video',
    uri: writeCacheFile(`ImagePicker/${randomUUID()}.mp4`, content),
    fileName: name ?? undefined
  }))
  return { canceled: false, assets }
}

/** Scripts the libraries through the same functions as `ScriptedPickers`. */
export const mockPickers = {
  reset() {
    launchImageLibraryAsync.mockReset().mockResolvedValue(CANCELED_RESULT)
    getDocumentAsync.mockReset().mockResolvedValue(CANCELED_RESULT)
    getPendingResultAsync.mockReset().mockResolvedValue(null)
    mockPickers.setVideoAccess(true)
  },
  queueVideos(videos: FakeFile[]) {
    launchImageLibraryAsync.mockImplementationOnce(async () => copyVideosToCache(videos))
  },
  queueVideoFailure(copiedVideos: FakeFile[] = []) {
    launchImageLibraryAsync.mockImplementationOnce(async () => {
      copyVideosToCache(copiedVideos)
      throw new Error('Failed to read picked video')
    })
  },
  queueMp3({ name, content }: FakeFile) {
    getDocumentAsync.mockImplementationOnce(async () => {
      const uri = writeCacheFile(`DocumentPicker/${randomUUID()}.mp3`, content)
      return { canceled: false, assets: [{ uri, name }] }
    })
  },
  queueMp3Failure() {
    getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the selected document'))
  },
  setPendingVideos(videos: FakeFile[]) {
    getPendingResultAsync.mockImplementationOnce(async () => copyVideosToCache(videos))
  },
  setVideoAccess(granted: boolean) {
    getMediaLibraryPermissionsAsync.mockReset().mockResolvedValue({ granted })
    requestMediaLibraryPermissionsAsync.mockReset().mockResolvedValue({ granted })
  }
}
