import { setImmediate as flushPromises } from 'node:timers/promises'

import { createFakeVideo, createTestServices } from '../../test/doubles'
import { FILMSTRIP_FRAME_COUNT, FilmstripLoader } from './filmstripLoader'

async function createLoader() {
  const { files, joiner } = createTestServices()
  const clip = { sourceUri: `${files.documentDirectoryUri}/clip.mp4`, durationMs: 60_000 }
  await files.writeText(clip.sourceUri, createFakeVideo().content)
  const onChange = jest.fn()
  return { loader: new FilmstripLoader({ files, joiner }, clip, onChange), files, joiner, onChange }
}

test('requests one frame from anywhere within each cell', async () => {
  const { loader, joiner } = await createLoader()
  loader.setPaused(false)
  await flushPromises()
  const expected = [5000, 15_000, 25_000, 35_000, 45_000, 55_000].map((timeMs) => ({
    timeMs,
    toleranceMs: 5000
  }))
  expect(joiner.calls.thumbnails).toMatchObject(expected)
})

test('suspends idle work only while it loads', async () => {
  const { loader, joiner } = await createLoader()
  loader.setPaused(false)
  expect(joiner.calls.activeSuspensionCount).toBe(1)
  await flushPromises()
  expect(joiner.calls.activeSuspensionCount).toBe(0)
})

test('requests no further batch until it resumes', async () => {
  const { loader, joiner } = await createLoader()
  loader.setPaused(false)
  loader.setPaused(true)
  await flushPromises()
  expect(joiner.calls.thumbnails).toHaveLength(3)
  loader.setPaused(false)
  await flushPromises()
  expect(joiner.calls.thumbnails).toHaveLength(FILMSTRIP_FRAME_COUNT)
})

test('requests no frame twice when it resumes during a request', async () => {
  const { loader, joiner } = await createLoader()
  loader.setPaused(false)
  loader.setPaused(true)
  loader.setPaused(false)
  await flushPromises()
  expect(joiner.calls.thumbnails).toHaveLength(FILMSTRIP_FRAME_COUNT)
})

test('continues after a frame fails', async () => {
  const { loader, joiner, onChange } = await createLoader()
  jest.spyOn(joiner, 'thumbnail').mockRejectedValueOnce(new Error('decoder failed'))
  loader.setPaused(false)
  await flushPromises()
  expect(onChange).toHaveBeenLastCalledWith([null, ...Array(5).fill(expect.any(String))])
})

test('deletes its files when disposed', async () => {
  const { loader, files } = await createLoader()
  loader.setPaused(false)
  await flushPromises()
  loader.dispose()
  await flushPromises()
  expect(files.listAllFiles()).toEqual(['Documents/clip.mp4'])
})

test('deletes frames that arrive after disposal', async () => {
  const { loader, files, onChange } = await createLoader()
  loader.setPaused(false)
  loader.dispose()
  await flushPromises()
  expect(onChange).not.toHaveBeenCalled()
  expect(files.listAllFiles()).toEqual(['Documents/clip.mp4'])
})
