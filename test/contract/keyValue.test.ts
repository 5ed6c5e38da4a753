import { deviceKeyValue } from '../../src/services/device/keyValue'
import { DiskFullError } from '../../src/services/files'
import type { KeyValueService } from '../../src/services/keyValue'
import { createMemoryKeyValue } from '../doubles'
import { mockDatabase } from './mocks/asyncStorage'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./mocks/asyncStorage')
)
jest.mock('expo-file-system', () => ({ Paths: { availableDiskSpace: null } }))

beforeEach(mockDatabase.reset)

describe.each([
  { name: 'memory key-value', createService: createMemoryKeyValue },
  { name: 'device key-value', createService: () => deviceKeyValue }
])('$name', ({ createService }) => {
  let keyValue: KeyValueService

  beforeEach(async () => {
    keyValue = createService()
    await keyValue.setItem('a', '1')
    await keyValue.setItem('b', '2')
  })

  test('getItem is null for a missing key', async () => {
    expect(await keyValue.getItem('missing')).toBeNull()
  })

  test('setItem replaces a value', async () => {
    await keyValue.setItem('a', '3')

    expect(await keyValue.getItem('a')).toBe('3')
  })

  test('getItems gives one value per key, in the order of the keys', async () => {
    expect(await keyValue.getItems(['b', 'missing', 'a'])).toEqual(['2', null, '1'])
  })

  test('removeItem removes only its key', async () => {
    await keyValue.removeItem('a')

    expect(await keyValue.getAllKeys()).toEqual(['b'])
  })

  test('removeItem succeeds for a missing key', async () => {
    await expect(keyValue.removeItem('missing')).resolves.toBeUndefined()
  })
})

describe.each([
  { name: 'adding a key', writeItem: () => deviceKeyValue.setItem('b', '2') },
  { name: 'replacing a value', writeItem: () => deviceKeyValue.setItem('a', '2') },
  { name: 'removing a key', writeItem: () => deviceKeyValue.removeItem('a') }
])('$name on a full device', ({ writeItem }) => {
  beforeEach(async () => {
    await deviceKeyValue.setItem('a', '1')
    mockDatabase.fill()
  })

  test('rejects with DiskFullError', async () => {
    await expect(writeItem()).rejects.toBeInstanceOf(DiskFullError)
  })

  test('leaves the values unchanged', async () => {
    await expect(writeItem()).rejects.toThrow()

    expect(await deviceKeyValue.getItems(['a', 'b'])).toEqual(['1', null])
  })
})
