import { setMusicOptions } from '../../src/draft/edits'
import { createCorruptFile, createFakeVideo, createUnsupportedVideo } from '../doubles'
import {
  addVideos,
  getClips,
  launchApp,
  launchWithClips,
  listOrphanedFiles,
  pickMp3
} from './support/launchApp'

const enableLoop = (draft) => setMusicOptions(draft, { loopAudio: true })

describe('import', () => {
  test('deletes the copies of videos that did not fit', async () => {
    const app = await launchWithClips(4)
    await addVideos(app, 3)
    expect(app.draft.getState().notice.message).toBe('2 videos were skipped. Maximum 5 videos.')
    expect(listOrphanedFiles(app)).toEqual([])
  })

  test('accepts a 500 ms source and skips a shorter one', async () => {
    const app = await launchApp()
    await addVideos(app, [
      createFakeVideo({ durationMs: 499 }),
      createFakeVideo({ durationMs: 500 })
    ])
    expect(getClips(app)).toMatchObject([{ durationMs: 500 }])
    expect(listOrphanedFiles(app)).toEqual([])
  })

  test('flags each source that cannot be joined with its cause', async () => {
    const app = await launchApp()
    await addVideos(app, [createCorruptFile(), createFakeVideo(), createUnsupportedVideo()])
    const { problems } = app.draft.getState()
    expect(getClips(app).map((clip) => problems[clip.sourceUri])).toEqual([
      'unreadable',
      undefined,
      'unsupported'
    ])
  })

  test('deletes the copies that a failed selection leaves in the cache', async () => {
    const app = await launchApp()
    app.pickers.queueVideoFailure([createFakeVideo()])
    await app.draft.addVideos()
    expect(app.files.listAllFiles()).toEqual([])
  })

  test('keeps a file name out of every path', async () => {
    const app = await launchApp()
    await addVideos(app, [createFakeVideo({ name: '../trip #1 100% 🎉.MP4' })])
    expect(getClips(app)[0].fileName).toBe('../trip #1 100% 🎉.MP4')
    expect(app.files.listAllFiles().join()).not.toContain('trip')
  })

  test('adds a pending selection when the app returns to the foreground', async () => {
    const app = await launchApp()
    app.pickers.setPendingVideos([createFakeVideo()])
    await app.draft.handleForeground()
    expect(getClips(app)).toHaveLength(1)
  })

  test('keeps the previous MP3 when the new one cannot be decoded', async () => {
    const app = await launchApp()
    await pickMp3(app)
    expect(await pickMp3(app, createCorruptFile())).toBe('Audio file not supported')
    expect(app.draft.getState().draft.audioFileName).toBe('song.mp3')
    expect(listOrphanedFiles(app)).toEqual([])
  })
})

describe('launch', () => {
  test('flags a missing clip and a missing MP3', async () => {
    const app = await launchWithClips()
    await pickMp3(app)
    const { clips, audioFileUri } = app.draft.getState().draft
    await app.files.delete(clips[1].sourceUri)
    await app.files.delete(audioFileUri)
    expect((await launchApp(app)).draft.getState().problems).toEqual({
      [clips[1].sourceUri]: 'missing',
      [audioFileUri]: 'missing'
    })
  })

  test('recovers the clips of a damaged record and backs the record up', async () => {
    const app = await launchWithClips(3)
    app.keyValue.values.set('draft', '{"version":1,"da')
    const relaunchedApp = await launchApp(app)
    const listSourceUris = (launchedApp) => getClips(launchedApp).map((clip) => clip.sourceUri)
    expect(listSourceUris(relaunchedApp)).toEqual(listSourceUris(app))
    expect(app.keyValue.values.get('damaged:draft')).toBe('{"version":1,"da')
  })

  test('creates a thumbnail that the import did not', async () => {
    const app = await launchApp()
    jest.spyOn(app.joiner, 'thumbnail').mockRejectedValueOnce(new Error('decoder is busy'))
    await addVideos(app, 1)
    expect(getClips(app)[0].thumbnailUri).toBeNull()
    expect(getClips(await launchApp(app))[0].thumbnailUri).toMatch(/\.jpg$/)
  })

  test('writes nothing after a failed read', async () => {
    const app = await launchWithClips()
    jest.spyOn(app.keyValue, 'getItem').mockRejectedValueOnce(new Error('I/O error'))
    const relaunchedApp = await launchApp(app)
    expect(relaunchedApp.draft.getState().isLoaded).toBe(false)
    await relaunchedApp.draft.clearDraft()
    await relaunchedApp.draft.loadDraft()
    expect(getClips(relaunchedApp)).toEqual(getClips(app))
  })

  test('does not overwrite the draft of a later release', async () => {
    const app = await launchWithClips()
    app.keyValue.values.set('draft', '{"version":2,"data":{}}')
    const filesBefore = app.files.listAllFiles()
    await (await launchApp(app)).draft.applyEdit(enableLoop)
    expect(app.keyValue.values.get('draft')).toBe('{"version":2,"data":{}}')
    expect(app.files.listAllFiles()).toEqual(filesBefore)
  })
})

test('a failed write is reported and can be retried', async () => {
  const app = await launchWithClips()
  jest.spyOn(app.keyValue, 'setItem').mockRejectedValueOnce(new Error('I/O error'))
  await app.draft.applyEdit(enableLoop)
  expect(app.draft.getState().hasWriteFailed).toBe(true)
  await app.draft.writeDraft()
  expect(app.draft.getState().hasWriteFailed).toBe(false)
  expect((await launchApp(app)).draft.getState().draft.loopAudio).toBe(true)
})
