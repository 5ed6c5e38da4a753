import { startHarness } from '../../../dev/harness/harness'
import type { Harness } from '../../../dev/harness/harness'
import { generateVideo } from '../../media/generate'
import { expect, test } from './fixtures'

const QUOTA_BYTES = 2 ** 20

// Chromium caches the free quota, so these tests limit it in a browser of their own.
let harness: Harness

test.beforeAll(async () => {
  harness = await startHarness()
  const session = await harness.page.context().newCDPSession(harness.page)
  const { origin } = new URL(harness.page.url())
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: QUOTA_BYTES })
})

test.afterAll(() => harness.close())

test('a write beyond the quota rejects with DiskFullError', async () => {
  const errorName = await harness.api.evaluate(async ({ files }, sizeBytes) => {
    const uri = `${files.cacheDirectoryUri}/large.bin`
    const writer = await files.openWriter(uri)
    const error = await writer.write(0, new Uint8Array(sizeBytes)).catch((error) => error)
    await files.delete(uri)
    return error?.name
  }, 2 * QUOTA_BYTES)

  expect(errorName).toBe('DiskFullError')
})

test('a render beyond the quota fails with no_space', async () => {
  const path = generateVideo({
    durationSeconds: 5,
    tone: null,
    videoFilter: 'noise=alls=40:allf=t',
    outputArgs: ['-b:v', '800k']
  })
  const clips = Array(5).fill({ path, startMs: 100 })

  expect(await harness.runJob({ clips }, test.info().outputPath('output.mp4'))).toMatchObject({
    errorCode: 'no_space'
  })
})
