import { DiskFullError, type FileService } from '../../src/services/files'
import { createDeviceFileFixture, FILE_FIXTURES } from './fileFixtures'

describe.each(FILE_FIXTURES)('$name', ({ createFixture }) => {
  let fixture: ReturnType<typeof createFixture>
  let files: FileService
  const getUri = (path: string) => `${files.documentDirectoryUri}/${path}`

  beforeEach(async () => {
    fixture = createFixture()
    files = fixture.files
    await files.createDirectory(getUri('pending/a'))
    await files.writeText(getUri('pending/a/record.json'), 'né')
  })

  test('directory URIs have no trailing slash', () => {
    expect(files.documentDirectoryUri).toMatch(/^file:.*[^/]$/)
    expect(files.cacheDirectoryUri).toMatch(/^file:.*[^/]$/)
  })

  test('getFileSize counts bytes', async () => {
    expect(await files.getFileSize(getUri('pending/a/record.json'))).toBe(3)
  })

  test.each(['missing.json', 'pending'])('getFileSize is null for %s', async (path) => {
    expect(await files.getFileSize(getUri(path))).toBeNull()
  })

  test('writeText truncates an existing file', async () => {
    await files.writeText(getUri('pending/a/record.json'), 'é')

    expect(await files.readText(getUri('pending/a/record.json'))).toBe('é')
  })

  test('writeText rejects without a parent, and not as a full disk', async () => {
    await expect(files.writeText(getUri('missing/a'), '')).rejects.not.toBeInstanceOf(DiskFullError)
  })

  test('writeText rejects with DiskFullError on a full disk', async () => {
    fixture.fillDisk()

    await expect(files.writeText(getUri('a.json'), 'text')).rejects.toBeInstanceOf(DiskFullError)
  })

  test('readText rejects for a missing file', async () => {
    await expect(files.readText(getUri('missing.json'))).rejects.toThrow()
  })

  test('listDirectory lists the direct children only', async () => {
    await files.writeText(getUri('pending/b.mp4'), '')

    expect(await files.listDirectory(getUri('pending'))).toEqual([
      { name: 'a', isDirectory: true },
      { name: 'b.mp4', isDirectory: false }
    ])
  })

  test('listDirectory is empty for a missing directory', async () => {
    expect(await files.listDirectory(getUri('missing'))).toEqual([])
  })

  test('a listed name with reserved characters can be appended to the directory URI', async () => {
    await files.writeText(`${files.cacheDirectoryUri}/${encodeURIComponent('100% #1 é')}`, 'text')

    const [{ name }] = await files.listDirectory(files.cacheDirectoryUri)

    expect(await files.readText(`${files.cacheDirectoryUri}/${name}`)).toBe('text')
  })

  test('createDirectory keeps the contents of an existing directory', async () => {
    await files.createDirectory(getUri('pending/a'))

    expect(await files.readText(getUri('pending/a/record.json'))).toBe('né')
  })

  test('move renames a file', async () => {
    await files.move(getUri('pending/a/record.json'), getUri('moved.json'))

    expect(await files.readText(getUri('moved.json'))).toBe('né')
    expect(await files.listDirectory(getUri('pending/a'))).toEqual([])
  })

  test('move renames a directory with its contents', async () => {
    await files.move(getUri('pending/a'), getUri('b'))

    expect(await files.readText(getUri('b/record.json'))).toBe('né')
    expect(await files.listDirectory(getUri('pending'))).toEqual([])
  })

  test.each([
    ['the target directory exists', 'pending/a', 'videos'],
    ['the target file exists', 'pending/a/record.json', 'videos/record.json'],
    ['the target of a file is a directory', 'pending/a/record.json', 'pending'],
    ['the target has no parent', 'pending/a', 'missing/a'],
    ['the source is missing', 'missing', 'videos/a']
  ])('move rejects and changes nothing when %s', async (_condition, sourcePath, targetPath) => {
    await files.createDirectory(getUri('videos'))
    await files.writeText(getUri('videos/record.json'), 'saved')

    await expect(files.move(getUri(sourcePath), getUri(targetPath))).rejects.toThrow()

    expect(await files.readText(getUri('pending/a/record.json'))).toBe('né')
    expect(await files.readText(getUri('videos/record.json'))).toBe('saved')
  })

  test('delete removes a file', async () => {
    await files.delete(getUri('pending/a/record.json'))

    expect(await files.listDirectory(getUri('pending/a'))).toEqual([])
  })

  test('delete removes a directory, but no sibling whose name starts the same', async () => {
    await files.createDirectory(getUri('pending/ab'))

    await files.delete(getUri('pending/a'))

    expect(await files.listDirectory(getUri('pending'))).toEqual([
      { name: 'ab', isDirectory: true }
    ])
  })

  test('delete succeeds when nothing exists', async () => {
    await expect(files.delete(getUri('missing/a'))).resolves.toBeUndefined()
  })

  test.each([5e9, 0, null])('getFreeBytes reports %s', async (freeBytes) => {
    fixture.setFreeBytes(freeBytes)

    expect(await files.getFreeBytes()).toBe(freeBytes)
  })
})

test('the device reports a full disk when the error from createDirectory names no cause', async () => {
  const { files, fillDisk } = createDeviceFileFixture()
  fillDisk()

  const creation = files.createDirectory(`${files.documentDirectoryUri}/draft`)

  await expect(creation).rejects.toBeInstanceOf(DiskFullError)
})
