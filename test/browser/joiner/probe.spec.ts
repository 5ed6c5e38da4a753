import type { Harness } from '../../../dev/harness/harness'
import type { ThumbnailOptions } from '../../../src/services/joiner'
import { generateStartTrimmedVideo } from '../../joiner/irregularVideos'
import { generateMp3, generateVideo } from '../../media/generate'
import { inspectMedia, readColorName, readFrameIndexes } from '../../media/inspect'
import { expect, test } from './fixtures'

const MP3_FORMATS: [string, Parameters<typeof generateMp3>[0], number][] = [
  ['mono at 22.05 kHz', { channelCount: 1, sampleRate: 22050 }, 3000],
  ['variable bitrate', { outputArgs: ['-q:a', '5'] }, 3000],
  ['a large ID3 tag', { outputArgs: ['-metadata', `comment=${'Info'.repeat(5000)}`] }, 3000],
  // Without a header the delay and padding are unknown, so they count as audio.
  ['no header', { outputArgs: ['-q:a', '5', '-write_xing', '0'] }, 3024]
]

for (const [name, options, durationMs] of MP3_FORMATS) {
  test(`the duration of an MP3 is exact with: ${name}`, async ({ harness }) => {
    const uri = await harness.importFile(generateMp3(options))

    expect(await harness.api.evaluate(({ joiner }, uri) => joiner.probeAudio(uri), uri)).toEqual({
      durationMs
    })
  })
}

async function exportThumbnail(
  harness: Harness,
  path: string,
  timeMs: number,
  options?: ThumbnailOptions
) {
  const uri = await harness.importFile(path)
  const thumbnailUri = await harness.api.evaluate(
    ({ joiner }, { uri, timeMs, options }) => joiner.thumbnail(uri, timeMs, options),
    { uri, timeMs, options }
  )
  const outputPath = test.info().outputPath('thumbnail.jpg')
  await harness.exportFile(thumbnailUri, outputPath)
  return outputPath
}

test.describe('a thumbnail', () => {
  test('shows the exact frame', async ({ harness }) => {
    expect(readFrameIndexes(await exportThumbnail(harness, generateVideo(), 800))).toEqual([24])
  })

  test('shows the last frame at the end of the clip', async ({ harness }) => {
    expect(readFrameIndexes(await exportThumbnail(harness, generateVideo(), 2000))).toEqual([59])
  })

  test('shows the closest keyframe within the tolerance', async ({ harness }) => {
    const thumbnail = await exportThumbnail(harness, generateVideo(), 800, { toleranceMs: 1000 })

    expect(readFrameIndexes(thumbnail)).toEqual([30])
  })

  test('never shows a keyframe that an edit list hides', async ({ harness }) => {
    const thumbnail = await exportThumbnail(harness, generateStartTrimmedVideo(0.2), 0, {
      toleranceMs: 500
    })

    expect(readFrameIndexes(thumbnail)).toEqual([6])
  })

  test('is upright and scaled to maxEdge', async ({ harness }) => {
    const thumbnail = await exportThumbnail(harness, generateVideo({ rotation: 90 }), 0, {
      maxEdge: 160
    })

    expect(inspectMedia(thumbnail).video).toMatchObject({ codec: 'mjpeg', width: 90, height: 160 })
    expect(readColorName(thumbnail, 0, 0.95, 0.05)).toBe('white')
  })
})
