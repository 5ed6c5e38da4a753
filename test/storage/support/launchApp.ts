import { setImmediate } from 'node:timers/promises'
import { loadStores, type Stores } from '../../../src/stores/loadStores'
import {
  createFakeMp3,
  createFakeVideo,
  createMemoryFiles,
  createMemoryKeyValue,
  createTestServices,
  type FakeFile,
  type MemoryFiles,
  type MemoryKeyValue,
  type TestServices
} from '../../doubles'

/** The state that survives a restart. */
export interface Device {
  files: MemoryFiles
  keyValue: MemoryKeyValue
}

export type TestApp = Stores & TestServices

export function createDevice(): Device {
  return { files: createMemoryFiles(), keyValue: createMemoryKeyValue() }
}

/** Pass an earlier app as `device` to relaunch it. */
export async function launchApp({ files, keyValue }: Device = createDevice()): Promise<TestApp> {
  const services = createTestServices({ files, keyValue })
  const stores = await loadStores(services)
  // Lets the scan of the video directories finish. The doubles settle without timers.
  await new Promise((resolve) => process.nextTick(resolve))
  return { ...services, ...stores }
}

export async function addVideos(app: TestApp, videos: FakeFile[] | number): Promise<void> {
  app.pickers.queueVideos(
    typeof videos === 'number' ? Array.from({ length: videos }, () => createFakeVideo()) : videos
  )
  await app.draft.addVideos()
}

export function pickMp3(app: TestApp, mp3 = createFakeMp3()): Promise<string | null> {
  app.pickers.queueMp3(mp3)
  return app.draft.pickAudioFile()
}

export async function launchWithClips(clipCount = 2): Promise<TestApp> {
  const app = await launchApp()
  await addVideos(app, clipCount)
  return app
}

/** Saves the result, and waits for the cleanup that Save leaves running. */
export async function saveAndCleanUp(app: TestApp, title: string): Promise<void> {
  await app.join.saveResult(title)
  await setImmediate()
}

/** Joins two new clips and resolves with the saved video. */
export async function saveVideo(app: TestApp, title: string) {
  app.system.advanceClock(60_000)
  await addVideos(app, 2)
  await app.join.startJoin()
  await saveAndCleanUp(app, title)
  return app.library.getState().videos[0]
}

export const getClips = (app: TestApp) => app.draft.getState().draft.clips

export const getTitles = (app: TestApp) => app.library.getState().videos.map(({ title }) => title)

/** The files that no clip, MP3, unsaved result or saved video accounts for. */
export function listOrphanedFiles(app: TestApp): string[] {
  const { draft, notice } = app.draft.getState()
  const clips = notice?.removedClip ? [...draft.clips, notice.removedClip.clip] : draft.clips
  const videos = [...app.library.getState().videos, app.join.getState().result]
  const referencedUris = [
    draft.audioFileUri,
    ...clips.flatMap((clip) => [clip.sourceUri, clip.thumbnailUri]),
    ...videos.flatMap((video) => [
      video?.fileUri,
      video?.thumbnailUri,
      video?.fileUri.replace(/[^/]+$/, 'record.json')
    ])
  ]
  return app.files
    .listAllFiles()
    .filter((path) => !referencedUris.some((uri) => uri?.endsWith(path)))
}
