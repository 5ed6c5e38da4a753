import type { JoinClip } from '../../src/services/joiner'
import { createFakeVideo, createTestServices } from '../doubles'

async function createFixture() {
  const { files, joiner } = createTestServices()
  const clipUri = `${files.documentDirectoryUri}/clip.mp4`
  const outputUri = `${files.documentDirectoryUri}/output.mp4`
  await files.writeText(clipUri, createFakeVideo().content)
  const clip: JoinClip = {
    uri: clipUri,
    width: 3840,
    height: 2160,
    startMs: 1000,
    endMs: 3000,
    rotation: 90,
    isAudible: true
  }
  const controller = new AbortController()
  const startJoin = (onProgress = (_progress: number) => {}) =>
    joiner.join(
      { clips: [clip, clip], music: null },
      { outputUri, signal: controller.signal, onProgress }
    )
  return { files, joiner, clipUri, outputUri, controller, startJoin }
}

test('the placeholder output probes with the duration and frame of the request', async () => {
  const { joiner, startJoin } = await createFixture()

  const { uri } = await startJoin()

  expect(await joiner.probe(uri)).toMatchObject({ durationMs: 4000, width: 1080, height: 1920 })
})

test('a queued failure rejects the join and leaves no output', async () => {
  const { files, joiner, clipUri, outputUri, startJoin } = await createFixture()
  joiner.queueFailure('source_unreadable', clipUri)

  await expect(startJoin()).rejects.toMatchObject({
    errorCode: 'source_unreadable',
    sourceUri: clipUri
  })
  expect(await files.getFileSize(outputUri)).toBeNull()
})

test('a stalled join ends when it is cancelled, and leaves no output', async () => {
  const { files, joiner, outputUri, controller, startJoin } = await createFixture()
  joiner.queueStall()

  const result = startJoin((progress) => {
    if (progress === 0.5) setTimeout(() => controller.abort(), 20)
  })

  await expect(result).rejects.toMatchObject({ errorCode: 'cancelled' })
  expect(await files.getFileSize(outputUri)).toBeNull()
})

test('a join on a full disk rejects with no_space', async () => {
  const { files, startJoin } = await createFixture()
  files.setFreeBytes(0)

  await expect(startJoin()).rejects.toMatchObject({ errorCode: 'no_space' })
})
