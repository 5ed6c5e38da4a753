import type { FileService } from '../../src/services/files'
import type { PickedFile, PickerService } from '../../src/services/pickers'
import type { FakeFile } from './fakeMedia'

/** A picker without a queued answer behaves as if the user cancelled. */
export interface ScriptedPickers extends PickerService {
  /** The `selectionLimit` of each `pickVideos` call. The limit is not enforced. */
  selectionLimits: number[]
  /** A promise keeps the picker open until it resolves. */
  queueVideos(videos: FakeFile[] | Promise<FakeFile[]>): void
  /** The selection rejects, and leaves `copiedVideos` in the cache. */
  queueVideoFailure(copiedVideos?: FakeFile[]): void
  queueMp3(mp3: FakeFile): void
  queueMp3Failure(): void
  /** The next `takePendingVideos` call resolves with `videos`. */
  setPendingVideos(videos: FakeFile[]): void
  setVideoAccess(isGranted: boolean): void
}

export function createScriptedPickers(files: FileService): ScriptedPickers {
  const cacheUri = `${files.cacheDirectoryUri}/picker`
  const selectionLimits: number[] = []
  const videoAnswers: (() => Promise<PickedFile[]>)[] = []
  const mp3Answers: (() => Promise<PickedFile>)[] = []
  let pendingVideos: FakeFile[] = []
  let isAccessGranted = true
  let copyCount = 0

  async function copyToCache({ name, content }: FakeFile, extension: string): Promise<PickedFile> {
    const uri = `${cacheUri}/copy-${++copyCount}.${extension}`
    await files.createDirectory(cacheUri)
    await files.writeText(uri, content)
    return { uri, name }
  }

  const copyVideosToCache = (videos: FakeFile[]): Promise<PickedFile[]> =>
    Promise.all(videos.map((video) => copyToCache(video, 'mp4')))

  return {
    requestVideoAccess: async () => isAccessGranted,
    hasVideoAccess: async () => isAccessGranted,
    async pickVideos(selectionLimit) {
      selectionLimits.push(selectionLimit)
      return videoAnswers.shift()?.() ?? []
    },
    takePendingVideos: () => copyVideosToCache(pendingVideos.splice(0)),
    pickMp3: async () => mp3Answers.shift()?.() ?? null,
    clearCache: () => files.delete(cacheUri),

    selectionLimits,
    queueVideos(videos) {
      videoAnswers.push(async () => copyVideosToCache(await videos))
    },
    queueVideoFailure(copiedVideos = []) {
      videoAnswers.push(async () => {
        await copyVideosToCache(copiedVideos)
        throw new Error('Failed to read a picked video')
      })
    },
    queueMp3(mp3) {
      mp3Answers.push(() => copyToCache(mp3, 'mp3'))
    },
    queueMp3Failure() {
      mp3Answers.push(() => Promise.reject(new Error('Failed to read the picked document')))
    },
    setPendingVideos(videos) {
      pendingVideos = [...videos]
    },
    setVideoAccess(isGranted) {
      isAccessGranted = isGranted
    }
  }
}
