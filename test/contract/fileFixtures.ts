import { createDeviceFiles } from '../../src/services/device/files'
import { createMemoryFiles } from '../doubles'
import { mockVolume } from './mocks/expoFileSystem'

jest.mock('expo-file-system', () => jest.requireActual('./mocks/expoFileSystem'))

beforeEach(mockVolume.reset)
afterAll(mockVolume.delete)

export function createDeviceFileFixture() {
  return {
    files: createDeviceFiles(async () => {}),
    fillDisk: mockVolume.fill,
    setFreeBytes: mockVolume.setFreeBytes
  }
}

function createMemoryFileFixture() {
  const files = createMemoryFiles()
  return { files, fillDisk: () => files.setFreeBytes(0), setFreeBytes: files.setFreeBytes }
}

export const FILE_FIXTURES = [
  { name: 'memory files', createFixture: createMemoryFileFixture },
  { name: 'device files', createFixture: createDeviceFileFixture }
]
