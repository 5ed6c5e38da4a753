import { existsSync } from 'node:fs'
import type { Harness } from '../../../dev/harness/harness'
import { generateTruncatedVideo, generateTwoDescriptionVideo } from '../../joiner/irregularVideos'
import { editFile, generateFile, generateWithFfmpeg } from '../../media/fixtureCache'
import { generateVideo } from '../../media/generate'
import { expect, test } from './fixtures'

function generateCoverArtAudio(): string {
  const cover = generateWithFfmpeg(['-i', generateVideo(), '-frames:v', '1'], 'jpg')
  const outputArgs = '-map 0:a -map 1 -c copy -disposition:v attached_pic'.split(' ')
  return generateWithFfmpeg(['-i', generateVideo(), '-i', cover, ...outputArgs], 'mp4')
}

function generateTwoConfigurationVideo(): string {
  return editFile(generateTwoDescriptionVideo(), (bytes) => {
    const levelOffset = bytes.lastIndexOf('avcC') + 7
    bytes[levelOffset]++
    return bytes
  })
}

const REFUSED_VIDEOS: [string, () => string, string][] = [
  ['an empty file', () => generateFile('', 'mp4'), 'source_unreadable'],
  ['a web page', () => generateFile('<html></html>', 'mp4'), 'source_unreadable'],
  ['truncated media data', generateTruncatedVideo, 'source_unreadable'],
  [
    'zeroed media data',
    () => editFile(generateVideo(), (bytes) => bytes.fill(0, bytes.indexOf('mdat') + 4)),
    'source_unreadable'
  ],
  ['audio with cover art', generateCoverArtAudio, 'source_unreadable'],
  ['MPEG-4 Part 2 video', () => generateVideo({ codec: 'mpeg4' }), 'source_unsupported'],
  [
    'RGB H.264',
    () =>
      generateVideo({ outputArgs: '-c:v libx264rgb -pix_fmt rgb24 -colorspace rgb'.split(' ') }),
    'source_unsupported'
  ],
  ['ALAC audio', () => generateVideo({ outputArgs: ['-c:a', 'alac'] }), 'source_unsupported'],
  ['two H.264 configurations', generateTwoConfigurationVideo, 'source_unsupported']
]

for (const [name, generate, errorCode] of REFUSED_VIDEOS) {
  test(`probe refuses ${name} with ${errorCode}`, async ({ harness }) => {
    const uri = await harness.importFile(generate())
    const error = await harness.api.evaluate(
      ({ joiner }, uri) =>
        joiner.probe(uri).catch(({ errorCode, sourceUri }) => ({ errorCode, sourceUri })),
      uri
    )

    expect(error).toEqual({ errorCode, sourceUri: uri })
  })
}

test('a web page as music is refused with audio_unsupported', async ({ harness }, testInfo) => {
  const path = generateVideo()
  const outputPath = testInfo.outputPath('output.mp4')
  const result = await harness.runJob(
    {
      clips: [{ path }, { path }],
      audio: { mode: 'file', path: generateFile('<html></html>', 'mp3') }
    },
    outputPath
  )

  expect(result).toMatchObject({ errorCode: 'audio_unsupported' })
  expect(existsSync(outputPath)).toBe(false)
})

test('packets that are corrupt later in a clip fail the join and name the clip', async ({
  harness
}, testInfo) => {
  const path = editFile(generateVideo({ tone: null }), (bytes) =>
    bytes.fill(0xff, bytes.length - 500)
  )
  const result = await harness.runJob(
    { clips: [{ path: generateVideo() }, { path, startMs: 100 }] },
    testInfo.outputPath('output.mp4')
  )

  expect(result).toEqual({ errorCode: 'source_unreadable', message: expect.stringContaining(path) })
})

/** Imports a 20-second job that needs a render, and returns a function that joins it. */
async function importLongJob(harness: Harness) {
  const clip = { path: generateVideo({ durationSeconds: 10, frameRate: 15, container: 'mkv' }) }
  const job = { clips: [clip, clip] }
  const uris = await harness.importInputs(job)
  return ({ abortAtProgress = Infinity } = {}) =>
    harness.api.evaluate(
      async ({ joiner, files, createRequest }, { job, uris, abortAtProgress }) => {
        const outputUri = `${files.cacheDirectoryUri}/${crypto.randomUUID()}.mp4`
        const controller = new AbortController()
        const progressValues: number[] = []
        const onProgress = (progress: number) => {
          progressValues.push(progress)
          if (progress >= abortAtProgress) controller.abort()
        }
        const errorCode = await joiner
          .join(await createRequest(job, uris), {
            outputUri,
            signal: controller.signal,
            onProgress
          })
          .then(
            () => null,
            (error) => error.errorCode
          )
        return { errorCode, progressValues, outputSize: await files.getFileSize(outputUri) }
      },
      { job, uris, abortAtProgress }
    )
}

test('progress rises to 1 in many steps', async ({ harness }) => {
  const runJoin = await importLongJob(harness)
  const { progressValues } = await runJoin()

  expect(progressValues.length).toBeGreaterThan(20)
  expect(progressValues).toEqual(progressValues.toSorted((first, second) => first - second))
  expect(progressValues.at(-1)).toBe(1)
})

test('a cancelled render leaves no file', async ({ harness }) => {
  const runJoin = await importLongJob(harness)

  expect(await runJoin({ abortAtProgress: 0.2 })).toMatchObject({
    errorCode: 'cancelled',
    outputSize: null
  })
})
