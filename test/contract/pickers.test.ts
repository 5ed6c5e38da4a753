import { createDevicePickers } from '../../src/services/device/pickers'
import { createFakeMp3, createFakeVideo, createTestServices } from '../doubles'
import { createDeviceFileFixture } from './fileFixtures'
import {
  getDocumentAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
  mockPickers,
  requestMediaLibraryPermissionsAsync
} from './mocks/expoPickers'

jest.mock('expo-document-picker', () => jest.requireActual('./mocks/expoPickers'))
jest.mock('expo-image-picker', () => jest.requireActual('./mocks/expoPickers'))

beforeEach(mockPickers.reset)

function createScriptedFixture() {
  const { files, pickers } = createTestServices()
  return { files, pickers, script: pickers }
}

function createDeviceFixture() {
  const { files } = createDeviceFileFixture()
  return { files, pickers: createDevicePickers(files), script: mockPickers }
}

describe.each([
  { name: 'scripted pickers', createFixture: createScriptedFixture },
  { name: 'device pickers', createFixture: createDeviceFixture }
])('$name', ({ createFixture }) => {
  test.each([true, false])('video access is reported as %s', async (isGranted) => {
    const { pickers, script } = createFixture()
    script.setVideoAccess(isGranted)

    expect(await pickers.requestVideoAccess()).toBe(isGranted)
    expect(await pickers.hasVideoAccess()).toBe(isGranted)
  })

  test('pickVideos keeps the tap order', async () => {
    const { pickers, script } = createFixture()
    const names = ['b.mp4', null, 'a.mp4']
    script.queueVideos(names.map((name) => createFakeVideo({ name })))

    expect((await pickers.pickVideos(5)).map((video) => video.name)).toEqual(names)
  })

  test('pickVideos gives a readable copy in the cache', async () => {
    const { files, pickers, script } = createFixture()
    const video = createFakeVideo()
    script.queueVideos([video])

    const [{ uri }] = await pickers.pickVideos(5)

    expect(uri).toContain(`${files.cacheDirectoryUri}/`)
    expect(await files.readText(uri)).toBe(video.content)
  })

  test('pickVideos gives no videos when the user cancels', async () => {
    expect(await createFixture().pickers.pickVideos(5)).toEqual([])
  })

  test('takePendingVideos gives a pending selection once', async () => {
    const { pickers, script } = createFixture()
    script.setPendingVideos([createFakeVideo({ name: 'a.mp4' })])

    expect(await pickers.takePendingVideos()).toMatchObject([{ name: 'a.mp4' }])
    expect(await pickers.takePendingVideos()).toEqual([])
  })

  test('pickMp3 gives the display name and a copy in the cache', async () => {
    const { files, pickers, script } = createFixture()
    script.queueMp3(createFakeMp3({ name: '100% #1.mp3' }))

    expect(await pickers.pickMp3()).toEqual({
      name: '100% #1.mp3',
      uri: expect.stringContaining(`${files.cacheDirectoryUri}/`)
    })
  })

  test('pickMp3 gives null when the user cancels', async () => {
    expect(await createFixture().pickers.pickMp3()).toBeNull()
  })

  test('pickMp3 rejects for an unreadable file', async () => {
    const { pickers, script } = createFixture()
    script.queueMp3Failure()

    await expect(pickers.pickMp3()).rejects.toThrow()
  })

  test('clearCache deletes the copies that a rejected selection left', async () => {
    const { files, pickers, script } = createFixture()
    script.queueVideoFailure([createFakeVideo()])
    await expect(pickers.pickVideos(5)).rejects.toThrow()
    expect(await files.listDirectory(files.cacheDirectoryUri)).toHaveLength(1)

    await pickers.clearCache()

    expect(await files.listDirectory(files.cacheDirectoryUri)).toEqual([])
  })

  test('clearCache deletes an MP3 copy but no other cache file', async () => {
    const { files, pickers, script } = createFixture()
    script.queueMp3(createFakeMp3())
    await pickers.pickMp3()
    await files.writeText(`${files.cacheDirectoryUri}/frame.jpg`, '')

    await pickers.clearCache()

    expect(await files.listDirectory(files.cacheDirectoryUri)).toMatchObject([
      { name: 'frame.jpg' }
    ])
  })
})

describe('device pickers', () => {
  test('hasVideoAccess does not prompt', async () => {
    await createDeviceFixture().pickers.hasVideoAccess()

    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled()
  })

  test('pickVideos requests an ordered selection of videos, iCloud included', async () => {
    await createDeviceFixture().pickers.pickVideos(3)

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: 3,
      shouldDownloadFromNetwork: true
    })
  })

  test('pickVideos never gives the URI of an original', async () => {
    const assets = [{ type: null, uri: 'content://media/external/video/media/1' }]
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets })

    await expect(createDeviceFixture().pickers.pickVideos(5)).rejects.toThrow('no cache copy')
  })

  test('takePendingVideos rejects for an error result', async () => {
    getPendingResultAsync.mockResolvedValueOnce({ code: 'ERR_PICK', message: 'Failed' })

    await expect(createDeviceFixture().pickers.takePendingVideos()).rejects.toThrow('ERR_PICK')
  })

  test('pickMp3 requests a cache copy of an audio/mpeg file', async () => {
    await createDeviceFixture().pickers.pickMp3()

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: 'audio/mpeg',
      copyToCacheDirectory: true
    })
  })
})
