import { randomUUID } from 'node:crypto'
import { expect, test } from './fixtures'

/** Holds `a/b/text.txt` and `other.txt` at the start of each test. */
let rootUri: string

test.beforeEach(async ({ harness }) => {
  rootUri = await harness.api.evaluate(async ({ files }, name) => {
    const root = `${files.documentDirectoryUri}/${name}`
    await files.createDirectory(`${root}/a/b`)
    await files.writeText(`${root}/a/b/text.txt`, '0123456789')
    await files.writeText(`${root}/other.txt`, 'other')
    return root
  }, randomUUID())
})

test('a missing entry has no size and no children, and can be deleted', async ({ harness }) => {
  const results = await harness.api.evaluate(
    ({ files }, uri) =>
      Promise.all([files.getFileSize(uri), files.listDirectory(uri), files.delete(uri)]),
    `${rootUri}/missing/entry`
  )

  expect(results).toEqual([null, [], undefined])
})

test('move renames a directory with its contents', async ({ harness }) => {
  const result = await harness.api.evaluate(async ({ files }, root) => {
    await files.move(`${root}/a`, `${root}/moved`)
    const names = (await files.listDirectory(root)).map(({ name }) => name).sort()
    return { names, text: await files.readText(`${root}/moved/b/text.txt`) }
  }, rootUri)

  expect(result).toEqual({ names: ['moved', 'other.txt'], text: '0123456789' })
})

for (const target of ['a/b/text.txt', 'missing/text.txt']) {
  test(`move to ${target} rejects and keeps the source`, async ({ harness }) => {
    const uris = [`${rootUri}/other.txt`, `${rootUri}/${target}`]

    await expect(
      harness.api.evaluate(({ files }, uris) => files.move(uris[0], uris[1]), uris)
    ).rejects.toThrow()
    expect(await harness.api.evaluate(({ files }, uri) => files.readText(uri), uris[0])).toBe(
      'other'
    )
  })
}

test('a writer truncates the file and fills a gap with zeros', async ({ harness }) => {
  const bytes = await harness.api.evaluate(async ({ files }, uri) => {
    const writer = await files.openWriter(uri)
    await writer.write(2, Uint8Array.of(7))
    await writer.close()
    const reader = await files.openReader(uri)
    return [...(await reader.read(0, reader.sizeBytes).finally(reader.close))]
  }, `${rootUri}/other.txt`)

  expect(bytes).toEqual([0, 0, 7])
})

test('open readers do not prevent a delete', async ({ harness }) => {
  const entries = await harness.api.evaluate(async ({ files }, root) => {
    await Promise.all([
      files.openReader(`${root}/other.txt`),
      files.openReader(`${root}/other.txt`)
    ])
    await files.delete(root)
    return files.listDirectory(root)
  }, rootUri)

  expect(entries).toEqual([])
})

test('a file URI serves byte ranges', async ({ harness }) => {
  const response = await harness.page.evaluate(async (uri) => {
    const response = await fetch(uri, { headers: { Range: 'bytes=2-4' } })
    return [response.status, response.headers.get('Content-Range'), await response.text()]
  }, `${rootUri}/a/b/text.txt`)

  expect(response).toEqual([206, 'bytes 2-4/10', '234'])
})

test('a file URI loads after a hard reload', async ({ harness }) => {
  const page = await harness.page.context().newPage()
  await page.goto(harness.page.url())
  const session = await page.context().newCDPSession(page)
  await Promise.all([page.waitForEvent('load'), session.send('Page.reload', { ignoreCache: true })])
  const text = await page.evaluate(async (uri) => {
    await window.createHarnessApi()
    return (await fetch(uri)).text()
  }, `${rootUri}/other.txt`)
  await page.close()

  expect(text).toBe('other')
})
