import { getTitles, launchApp, saveVideo } from './support/launchApp'

const getSidecarUri = (video) => video.fileUri.replace(/[^/]+$/, 'record.json')

async function launchWithVideos() {
  const app = await launchApp()
  const older = await saveVideo(app, 'Older')
  const newer = await saveVideo(app, 'Newer')
  return { app, older, newer, key: `video:${newer.id}` }
}

test('a lost record is restored with the latest title', async () => {
  const { app, newer, key } = await launchWithVideos()
  await app.library.renameVideo(newer.id, 'Renamed')
  const record = app.keyValue.values.get(key)
  app.keyValue.values.delete(key)
  expect(getTitles(await launchApp(app))).toEqual(['Renamed', 'Older'])
  expect(app.keyValue.values.get(key)).toBe(record)
})

test('a video without a record or a sidecar is rebuilt from its MP4', async () => {
  const { app, newer, key } = await launchWithVideos()
  app.keyValue.values.delete(key)
  await app.files.delete(getSidecarUri(newer))
  expect((await launchApp(app)).library.getState().videos[0]).toEqual({
    ...newer,
    title: 'Joined 2024-05-01 14:34',
    clipCount: null,
    audioMode: null
  })
})

test.each(['', 'null', '{"version":1', '{"version":1,"data":{"id":7}}', '{"version":2,"data":{}}'])(
  'the invalid record %j hides no video and is not overwritten',
  async (record) => {
    const { app, key } = await launchWithVideos()
    app.keyValue.values.set(key, record)
    expect(getTitles(await launchApp(app))).toEqual(['Newer', 'Older'])
    expect(app.keyValue.values.get(key)).toBe(record)
  }
)

test('a record that holds the data of another video does not alias its files', async () => {
  const { app, older, newer, key } = await launchWithVideos()
  app.keyValue.values.set(key, app.keyValue.values.get(`video:${older.id}`))
  expect((await launchApp(app)).library.getState().videos).toEqual([newer, older])
})

test('launch does not wait for the scan of the video directories', async () => {
  const { app } = await launchWithVideos()
  const { listDirectory } = app.files
  jest
    .spyOn(app.files, 'listDirectory')
    .mockImplementation((uri) =>
      uri.endsWith('/videos') ? new Promise(() => {}) : listDirectory(uri)
    )
  expect(getTitles(await launchApp(app))).toEqual(['Newer', 'Older'])
})

test('a failed read writes nothing and can be retried', async () => {
  const { app } = await launchWithVideos()
  jest.spyOn(app.keyValue, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'))
  const setItem = jest.spyOn(app.keyValue, 'setItem')
  const relaunchedApp = await launchApp(app)
  expect(relaunchedApp.library.getState().hasLoadFailed).toBe(true)
  await relaunchedApp.library.loadVideos()
  expect(getTitles(relaunchedApp)).toEqual(['Newer', 'Older'])
  expect(setItem).not.toHaveBeenCalled()
})

test('a record without its directory is missing at launch', async () => {
  const { app, newer } = await launchWithVideos()
  await app.files.delete(newer.fileUri.replace(/\/[^/]+$/, ''))
  expect((await launchApp(app)).library.getState().missingIds).toEqual(new Set([newer.id]))
})

test('a record without its MP4 is reported by checkFile and can be deleted', async () => {
  const { app, newer } = await launchWithVideos()
  await app.files.delete(newer.fileUri)
  await app.library.checkFile(newer)
  expect(app.library.getState().missingIds).toEqual(new Set([newer.id]))
  await app.library.deleteVideos([newer.id])
  expect(getTitles(await launchApp(app))).toEqual(['Older'])
})

test.each(['../../a/b', '100% #1 & why?', 'two\nlines', '🎉'.repeat(60), 'رحلة إلى البحر'])(
  'the title %j is stored as typed and reaches no path',
  async (title) => {
    const app = await launchApp()
    const { id } = await saveVideo(app, title)
    expect(getTitles(await launchApp(app))).toEqual([title])
    expect(app.files.listAllFiles()).toEqual(
      ['Joined-20240501-1433.mp4', 'record.json', 'thumbnail.jpg'].map(
        (name) => `Documents/videos/${id}/${name}`
      )
    )
  }
)

test.each(['', '   ', 'x'.repeat(61)])('renaming to %j is rejected', async (title) => {
  const { app, newer } = await launchWithVideos()
  await expect(app.library.renameVideo(newer.id, title)).rejects.toThrow()
  expect(getTitles(app)).toEqual(['Newer', 'Older'])
})
