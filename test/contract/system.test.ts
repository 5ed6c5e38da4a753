import * as Haptics from 'expo-haptics'
import { Platform } from 'react-native'

import { deviceSystem } from '../../src/services/device/system'
import type { FileService } from '../../src/services/files'
import { createTestServices } from '../doubles'
import { createDeviceFileFixture } from './fileFixtures'
import { mockSystem, requestPermissionsAsync, requestReview } from './mocks/expoSystem'

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('expo-haptics')
jest.mock('expo-keep-awake', () => jest.requireActual('./mocks/expoSystem'))
jest.mock('expo-linking', () => jest.requireActual('./mocks/expoSystem'))
jest.mock('expo-media-library', () => jest.requireActual('./mocks/expoSystem'))
jest.mock('expo-sharing', () => jest.requireActual('./mocks/expoSystem'))
jest.mock('expo-store-review', () => jest.requireActual('./mocks/expoSystem'))

const ANDROID_10_API_LEVEL = 29
const ANDROID_11_API_LEVEL = 30

function setAndroidApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? '30.0' : apiLevel)
}

async function writeVideo(files: FileService) {
  const uri = `${files.documentDirectoryUri}/video.mp4`
  await files.writeText(uri, 'video')
  return uri
}

function createRecordingFixture() {
  const { files, system } = createTestServices()
  return { files, system, host: system }
}

function createDeviceFixture() {
  return { files: createDeviceFileFixture().files, system: deviceSystem, host: mockSystem }
}

beforeEach(() => {
  mockSystem.reset()
  setAndroidApiLevel(ANDROID_10_API_LEVEL)
})

describe.each([
  { name: 'recording system', createFixture: createRecordingFixture },
  { name: 'device system', createFixture: createDeviceFixture }
])('$name', ({ createFixture }) => {
  test('shareFile shares the file with its MIME type', async () => {
    const { files, system, host } = createFixture()
    const uri = await writeVideo(files)

    await system.shareFile(uri, 'video/mp4')

    expect(host.calls.sharedFiles).toEqual([{ uri, mimeType: 'video/mp4', content: 'video' }])
  })

  test('saveToPhotos adds the file', async () => {
    const { files, system, host } = createFixture()
    const uri = await writeVideo(files)

    expect(await system.saveToPhotos(uri)).toBe('saved')
    expect(host.calls.savedPhotoUris).toEqual([uri])
  })

  test('saveToPhotos adds nothing when access is denied', async () => {
    const { files, system, host } = createFixture()
    host.setPhotosAccess(false)

    expect(await system.saveToPhotos(await writeVideo(files))).toBe('denied')
    expect(host.calls.savedPhotoUris).toEqual([])
  })

  test('saveToPhotos rejects for a missing file', async () => {
    const { files, system } = createFixture()

    await expect(system.saveToPhotos(`${files.documentDirectoryUri}/a.mp4`)).rejects.toThrow()
  })

  test('openUrl opens the URL unchanged', async () => {
    const { system, host } = createFixture()

    await system.openUrl('mailto:?body=a%20b')

    expect(host.calls.openedUrls).toEqual(['mailto:?body=a%20b'])
  })

  test('openUrl rejects a mailto URL without a mail app', async () => {
    const { system, host } = createFixture()
    host.setMailAppInstalled(false)

    await expect(system.openUrl('mailto:')).rejects.toThrow()
  })

  test('openSettings opens the system settings', async () => {
    const { system, host } = createFixture()

    await system.openSettings()

    expect(host.calls.openSettingsCount).toBe(1)
  })

  test('requestReview requests the prompt', async () => {
    const { system, host } = createFixture()

    expect(await system.requestReview()).toBe(true)
    expect(host.calls.reviewRequestCount).toBe(1)
  })

  test('requestReview gives false when the prompt is unavailable', async () => {
    const { system, host } = createFixture()
    host.setReviewAvailable(false)

    expect(await system.requestReview()).toBe(false)
  })

  test('setKeepAwake holds until it is disabled', () => {
    const { system, host } = createFixture()

    system.setKeepAwake(true)
    expect(host.calls.isKeptAwake).toBe(true)

    system.setKeepAwake(false)
    expect(host.calls.isKeptAwake).toBe(false)
  })

  test('a foreground listener is called until it unsubscribes', () => {
    const { system, host } = createFixture()
    const listener = jest.fn()
    const unsubscribe = system.addForegroundListener(listener)

    host.emitForeground()
    unsubscribe()
    host.emitForeground()

    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('createId gives distinct UUIDs', () => {
    const { system } = createFixture()

    expect(system.createId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
    expect(system.createId()).not.toBe(system.createId())
  })
})

describe('device system', () => {
  test('saveToPhotos requests write-only access', async () => {
    await deviceSystem.saveToPhotos(await writeVideo(createDeviceFixture().files))

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true)
  })

  test('saveToPhotos needs a permission on iOS, but none from Android 11', async () => {
    setAndroidApiLevel(ANDROID_11_API_LEVEL)
    mockSystem.setPhotosAccess(false)

    const result = await deviceSystem.saveToPhotos(await writeVideo(createDeviceFixture().files))

    expect(result).toBe(Platform.select({ ios: 'denied', android: 'saved' }))
  })

  test('requestReview gives false when the store rejects the request', async () => {
    requestReview.mockRejectedValueOnce(new Error('Android ReviewManager task failed'))

    expect(await deviceSystem.requestReview()).toBe(false)
  })

  test.each(['inactive', 'background'] as const)('a foreground listener ignores %s', (state) => {
    const listener = jest.fn()
    deviceSystem.addForegroundListener(listener)

    mockSystem.emitAppState(state)

    expect(listener).not.toHaveBeenCalled()
  })

  test('playHaptic uses the API that needs no VIBRATE permission', () => {
    const expectedApi =
      Platform.OS === 'ios' ? Haptics.impactAsync : Haptics.performAndroidHapticsAsync
    jest.mocked(expectedApi).mockResolvedValue()

    deviceSystem.playHaptic('lift')

    expect(expectedApi).toHaveBeenCalledTimes(1)
  })
})
