import { DiskFullError, type FileService } from '../../src/services/files'
import { createDeviceFileFixture, FILE_FIXTURES } from './fileFixtures'

let files: FileService
const getVideoUri = () => `${files.documentDirectoryUri}/video.mp4`

async function readRange(start: number, end: number) {
  const reader = await files.openReader(getVideoUri())
  const bytes = await reader.read(start, end)
  await reader.close()
  return [...bytes]
}

async function writeChunks(...chunks: [position: number, bytes: number[]][]) {
  const writer = await files.openWriter(getVideoUri())
  for (const [position, bytes] of chunks) await writer.write(position, Uint8Array.from(bytes))
  await writer.close()
}

describe.each(FILE_FIXTURES)('$name', ({ createFixture }) => {
  let fixture: ReturnType<typeof createFixture>

  beforeEach(async () => {
    fixture = createFixture()
    files = fixture.files
    await writeChunks([0, [1, 2, 3, 4]])
  })

  test('a reader reports the size of the file', async () => {
    const reader = await files.openReader(getVideoUri())

    expect(reader.sizeBytes).toBe(4)
    await reader.close()
  })

  test('a reader reads ranges in any order', async () => {
    const reader = await files.openReader(getVideoUri())

    expect([...(await reader.read(2, 4))]).toEqual([3, 4])
    expect([...(await reader.read(0, 1))]).toEqual([1])
    await reader.close()
  })

  test('a read stops at the end of the file', async () => {
    expect(await readRange(3, 100)).toEqual([4])
  })

  test('a read after close rejects', async () => {
    const reader = await files.openReader(getVideoUri())
    await reader.close()

    await expect(reader.read(0, 1)).rejects.toThrow('closed')
  })

  test('openReader rejects for a missing file', async () => {
    await expect(files.openReader(`${files.documentDirectoryUri}/missing.mp4`)).rejects.toThrow()
  })

  test('openWriter truncates an existing file', async () => {
    await writeChunks([0, [9]])

    expect(await readRange(0, 4)).toEqual([9])
  })

  test('openWriter rejects without a parent', async () => {
    await expect(files.openWriter(`${files.documentDirectoryUri}/missing/a.mp4`)).rejects.toThrow()
  })

  test('a write past the end leaves zeros in the gap', async () => {
    await writeChunks([0, [1]], [3, [4]])

    expect(await readRange(0, 4)).toEqual([1, 0, 0, 4])
  })

  test('a write replaces earlier bytes without truncating', async () => {
    await writeChunks([0, [1, 2, 3]], [1, [9]])

    expect(await readRange(0, 3)).toEqual([1, 9, 3])
  })

  test('a write rejects with DiskFullError on a full disk', async () => {
    const writer = await files.openWriter(getVideoUri())
    fixture.fillDisk()

    await expect(writer.write(0, Uint8Array.of(1))).rejects.toBeInstanceOf(DiskFullError)
    await writer.close()
  })
})

test('a long loop of device reads lets a pending timer run', async () => {
  files = createDeviceFileFixture().files
  await writeChunks([0, [1]])
  const reader = await files.openReader(getVideoUri())
  let timeMs = performance.now()
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 20))
  const onTimer = jest.fn()
  setTimeout(onTimer, 0)

  for (let readCount = 0; readCount < 5; readCount++) await reader.read(0, 1)

  expect(onTimer).toHaveBeenCalled()
  clock.mockRestore()
  await reader.close()
})
