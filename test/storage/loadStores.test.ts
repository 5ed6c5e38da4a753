import { loadStores } from '../../src/stores/loadStores'
import { createFakeVideo, createTestServices } from '../doubles'
import { addVideos, getClips, launchApp, launchWithClips, pickMp3 } from './support/launchApp'
import { pauseNextCall } from './support/pauseCall'

describe('a slow launch', () => {
  /** Resolves with the stores, or with undefined when they take more than a second to load. */
  async function loadWithinSecond(services) {
    jest.useFakeTimers()
    const onLoad = jest.fn()
    void loadStores(services).then(onLoad)
    await jest.advanceTimersByTimeAsync(1000)
    return onLoad.mock.lastCall?.[0]
  }

  afterEach(() => jest.useRealTimers())

  test('opens the draft while a probe is still running', async () => {
    const services = createTestServices(await launchWithClips())
    pauseNextCall(services.joiner, 'probe')
    const stores = await loadWithinSecond(services)
    expect(stores?.draft.getState().draft.clips).toHaveLength(2)
  })

  test('flags a missing clip when its probe ends', async () => {
    const app = await launchWithClips()
    const [{ sourceUri }] = getClips(app)
    await app.files.delete(sourceUri)
    const services = createTestServices(app)
    const probe = pauseNextCall(services.joiner, 'probe')
    const stores = await loadWithinSecond(services)
    probe.resume()
    await jest.runAllTimersAsync()
    expect(stores?.draft.getState().problems).toEqual({ [sourceUri]: 'missing' })
  })

  test('shows a pending selection as an import while it is copied', async () => {
    const services = createTestServices()
    pauseNextCall(services.pickers, 'takePendingVideos')
    const stores = await loadWithinSecond(services)
    expect(stores?.draft.getState().activeImport).toBe('videos')
  })
})

test('a file whose probe crashed the first import is not probed again at launch', async () => {
  const app = await launchApp()
  const crashedProbe = pauseNextCall(app.joiner, 'probe')
  void addVideos(app, 1)
  await crashedProbe.paused
  const services = createTestServices(app)
  const probe = jest.spyOn(services.joiner, 'probe')
  await loadStores(services)
  expect(probe).not.toHaveBeenCalled()
})

describe('when Android recreates the activity and keeps the JavaScript runtime', () => {
  const mountApp = async (services) => ({ ...services, ...(await loadStores(services)) })

  test('a running import keeps its file', async () => {
    const services = createTestServices()
    const app = await mountApp(services)
    await addVideos(app, 1)
    const probe = pauseNextCall(services.joiner, 'probe')
    const videoImport = addVideos(app, [createFakeVideo({ durationMs: 7000 })])
    await probe.paused
    const remountedApp = await mountApp(services)
    probe.resume()
    await videoImport
    expect(getClips(remountedApp)[1]).toMatchObject({ durationMs: 7000 })
  })

  test('the MP3 from an open picker reaches the draft', async () => {
    const services = createTestServices()
    const picker = pauseNextCall(services.pickers, 'pickMp3')
    const audioImport = pickMp3(await mountApp(services))
    const remountedApp = await mountApp(services)
    picker.resume()
    await audioImport
    expect(remountedApp.draft.getState().draft.audioFileName).toBe('song.mp3')
  })

  test('a running join is cancelled, because Processing no longer shows it', async () => {
    const services = createTestServices(await launchWithClips())
    const resumeJoin = services.joiner.queueStall()
    const job = (await mountApp(services)).join.startJoin()
    const remountedApp = await mountApp(services)
    resumeJoin()
    await job
    expect(remountedApp.join.getState()).toMatchObject({
      job: { status: 'cancelled' },
      result: null
    })
  })

  test('the pending selection ends an import whose picker call never settles', async () => {
    const services = createTestServices()
    const picker = pauseNextCall(services.pickers, 'pickVideos')
    void (await mountApp(services)).draft.addVideos()
    await picker.paused
    services.pickers.setPendingVideos([createFakeVideo()])
    const remountedApp = await mountApp(services)
    expect(getClips(remountedApp)).toHaveLength(1)
    expect(remountedApp.draft.getState().activeImport).toBeNull()
  })
})
