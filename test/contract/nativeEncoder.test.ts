import { requireNativeModule } from 'expo'

import { excludeFromBackup, nativeEncoder } from '../../modules/joiner/src/nativeEncoder'
import type { RenderPlan } from '../../modules/joiner/src/plan.types'
import { JOIN_ERROR_CODES, JoinError } from '../../src/services/joiner'

jest.mock('expo', () => {
  const { EventEmitter } = jest.requireActual('expo')
  const nativeModule = Object.assign(new EventEmitter(), {
    probe: jest.fn(),
    thumbnail: jest.fn(),
    getSupportedFormat: jest.fn(),
    render: jest.fn(),
    cancel: jest.fn(),
    excludeFromBackup: jest.fn()
  })
  return { requireNativeModule: () => nativeModule }
})

const nativeModule = requireNativeModule('ReelknitJoiner')

const VIDEO_URI = 'file:///draft/video.mp4'
const AUDIO_URI = 'file:///draft/audio%20clip.mov'
const MUSIC_URI = 'file:///draft/music.mp3'
/** Holds only the fields that the binding reads. */
const PLAN = {
  outputUri: 'file:///pending/output.mp4',
  video: { segments: [{ uri: VIDEO_URI }] },
  audio: { segments: [{ uri: null }, { uri: AUDIO_URI }], music: { uri: MUSIC_URI } }
} as RenderPlan

function createNativeError(code: string | undefined, reason = 'Failed') {
  const message = `Call to function has been rejected.\n→ Caused by: ${reason}`
  return Object.assign(new Error(message), { code })
}

/** Starts a render whose native job stays pending until the test settles it. */
function startRender() {
  const job = { id: 0, resolve: () => {}, reject: (_error: Error) => {} }
  nativeModule.render.mockImplementationOnce(
    (id: number) => new Promise((resolve, reject) => Object.assign(job, { id, resolve, reject }))
  )
  const controller = new AbortController()
  const onProgress = jest.fn()
  const result = nativeEncoder.render(PLAN, { signal: controller.signal, onProgress })
  return { job, controller, onProgress, result }
}

beforeEach(() => jest.clearAllMocks())

test('probe resolves with the native result', async () => {
  const probe = { video: null, audio: { durationUs: 1e6, isDecodable: true } }
  nativeModule.probe.mockResolvedValueOnce(probe)

  expect(await nativeEncoder.probe(MUSIC_URI)).toEqual(probe)
  expect(nativeModule.probe).toHaveBeenCalledWith(MUSIC_URI)
})

test.each(JOIN_ERROR_CODES)('the native code %s becomes a JoinError', async (errorCode) => {
  nativeModule.probe.mockRejectedValueOnce(createNativeError(errorCode))

  const error = await nativeEncoder.probe(VIDEO_URI).catch((error) => error)

  expect(error).toBeInstanceOf(JoinError)
  expect(error).toMatchObject({ errorCode, sourceUri: null })
})

test.each(['ERR_UNEXPECTED', undefined])(
  'the native code %s becomes encoder_failed',
  async (code) => {
    nativeModule.getSupportedFormat.mockRejectedValueOnce(createNativeError(code))

    const result = nativeEncoder.getSupportedFormat({ width: 2, height: 2, bitrate: 1 })

    await expect(result).rejects.toMatchObject({ errorCode: 'encoder_failed' })
  }
)

test('a thumbnail error names its source', async () => {
  nativeModule.thumbnail.mockRejectedValueOnce(createNativeError('source_unreadable', VIDEO_URI))
  const plan = {
    uri: VIDEO_URI,
    timeUs: 0,
    toleranceUs: 0,
    maxEdge: 320,
    outputUri: 'file:///a.jpg'
  }

  await expect(nativeEncoder.thumbnail(plan)).rejects.toMatchObject({ sourceUri: VIDEO_URI })
})

test.each([VIDEO_URI, AUDIO_URI, MUSIC_URI])('a render error names %s', async (sourceUri) => {
  const { job, result } = startRender()

  job.reject(createNativeError('source_unreadable', `Cannot read ${sourceUri}: end of file`))

  await expect(result).rejects.toMatchObject({ errorCode: 'source_unreadable', sourceUri })
})

test('concurrent renders each get their own progress', () => {
  const firstRender = startRender()
  const secondRender = startRender()

  nativeModule.emit('onProgress', { jobId: firstRender.job.id, progress: 0.25 })
  nativeModule.emit('onProgress', { jobId: secondRender.job.id, progress: 0.75 })

  expect(firstRender.onProgress.mock.calls).toEqual([[0.25]])
  expect(secondRender.onProgress.mock.calls).toEqual([[0.75]])
})

test('an abort cancels only its own job', () => {
  startRender()
  const { job, controller } = startRender()

  controller.abort()

  expect(nativeModule.cancel.mock.calls).toEqual([[job.id]])
})

test('an aborted render stays pending until the native job rejects', async () => {
  const { job, controller, result } = startRender()
  const onRejected = jest.fn()
  result.catch(onRejected)

  controller.abort()
  await new Promise((resolve) => setTimeout(resolve, 0))
  expect(onRejected).not.toHaveBeenCalled()

  job.reject(createNativeError('cancelled'))
  await expect(result).rejects.toMatchObject({ errorCode: 'cancelled' })
})

test('an already aborted signal starts no job', async () => {
  const controller = new AbortController()
  controller.abort()

  const result = nativeEncoder.render(PLAN, { signal: controller.signal, onProgress: jest.fn() })

  await expect(result).rejects.toMatchObject({ errorCode: 'cancelled' })
  expect(nativeModule.render).not.toHaveBeenCalled()
})

test('a finished render has removed its listeners', async () => {
  const { job, controller, onProgress, result } = startRender()
  job.resolve()
  await result

  nativeModule.emit('onProgress', { jobId: job.id, progress: 1 })
  controller.abort()

  expect(onProgress).not.toHaveBeenCalled()
  expect(nativeModule.cancel).not.toHaveBeenCalled()
})

test('an app state listener is called until it unsubscribes', () => {
  const listener = jest.fn()
  const unsubscribe = nativeEncoder.addAppStateListener(listener)

  nativeModule.emit('onAppStateChange', { isForeground: false })
  unsubscribe()
  nativeModule.emit('onAppStateChange', { isForeground: true })

  expect(listener.mock.calls).toEqual([[false]])
})

test('excludeFromBackup passes the URI to the native module', async () => {
  await excludeFromBackup('file:///draft')

  expect(nativeModule.excludeFromBackup).toHaveBeenCalledWith('file:///draft')
})
