import { generateDelayedVideo } from '../../joiner/irregularVideos'
import { generateMp3, generateVideo } from '../../media/generate'
import { inspectMedia, readFrameIndexes, readVideoPacketHashes } from '../../media/inspect'
import { createRange, expect, readFrequencies, test } from './fixtures'

test('like clips keep every video packet', async ({ join }) => {
  const paths = ['red', 'blue'].map((color) => generateVideo({ color, bFrameCount: 2 }))
  const output = await join({ clips: paths.map((path) => ({ path })) })

  expect(readVideoPacketHashes(output)).toEqual(paths.flatMap(readVideoPacketHashes))
  expect(readFrameIndexes(output)).toEqual([...createRange(0, 60), ...createRange(0, 60)])
})

test('audio options do not re-encode the video', async ({ join }) => {
  const path = generateVideo()
  const output = await join({
    clips: [{ path, muted: true }, { path }],
    audio: { mode: 'file', path: generateMp3(), loop: true, fadeOut: true, keepClipAudio: true }
  })

  expect(readVideoPacketHashes(output)).toEqual([path, path].flatMap(readVideoPacketHashes))
})

test('copied portrait clips keep their rotation', async ({ join }) => {
  const path = generateVideo({ rotation: 90 })

  expect(inspectMedia(await join({ clips: [{ path }, { path }] })).video?.rotation).toBe(90)
})

test('a prepared join concatenates one render per clip, whatever the sources', async ({
  join,
  harness
}) => {
  const paths = [
    generateVideo(),
    generateVideo({ codec: 'vp9', container: 'webm', width: 640, height: 360 }),
    generateVideo({ rotation: 90, outputArgs: ['-color_range', 'pc', '-colorspace', 'smpte170m'] }),
    generateVideo({ outputArgs: ['-pix_fmt', 'yuv420p10le'] })
  ]
  await harness.api.evaluate(({ encoder }) => encoder.renderPlans.splice(0))
  const output = await join({
    clips: paths.map((path) => ({ path, startMs: 500, endMs: 1500 })),
    prepared: true
  })
  const plans = await harness.api.evaluate(({ encoder }) => encoder.renderPlans)

  expect(plans.flatMap(({ video }) => video?.segments.length ?? [])).toEqual([1, 1, 1, 1])
  expect(readFrameIndexes(output).slice(0, 60)).toEqual([
    ...createRange(15, 45),
    ...createRange(15, 45)
  ])
})

test('a prepared join keeps the audio of a file whose tracks all start late', async ({ join }) => {
  const path = generateDelayedVideo(1)
  const output = await join({ clips: [{ path }, { path }], prepared: true })

  expect(readFrequencies(output, [0.1, 0.9], [2.1, 2.9])).toEqual([400, 400])
})
