import {
  generateDelayedVideo,
  generateEndTrimmedVideo,
  generateHalfSpeedVideo,
  generateStartTrimmedVideo
} from '../../joiner/irregularVideos'
import { embedStartCode, setEditList } from '../../media/editMp4'
import { generateWithFfmpeg } from '../../media/fixtureCache'
import { generateVideo } from '../../media/generate'
import type { VideoOptions } from '../../media/generate'
import { readFrameIndexes } from '../../media/inspect'
import { createRange, expect, test, TRAILER_FRAME_COUNT } from './fixtures'

function readClipFrames(output: string): number[] {
  return readFrameIndexes(output).slice(0, -TRAILER_FRAME_COUNT)
}

test('trims between keyframes are frame-exact', async ({ join }) => {
  const path = generateVideo({ bFrameCount: 2 })
  const output = await join({
    clips: [
      { path, startMs: 400, endMs: 1100 },
      { path, startMs: 1300, endMs: 1900 }
    ]
  })

  expect(readFrameIndexes(output)).toEqual([...createRange(12, 33), ...createRange(39, 57)])
})

for (const frameRate of [1, 15, 60, 120]) {
  test(`${frameRate} fps becomes 30 fps at the same speed`, async ({ renderClip }) => {
    const output = await renderClip({ path: generateVideo({ frameRate, tone: null }) })

    expect(readClipFrames(output)).toEqual(
      createRange(0, 60).map((index) => Math.floor((index * frameRate) / 30))
    )
  })
}

test('a gap between frames repeats the frame before it', async ({ renderClip }) => {
  const videoFilter = "select='not(between(n,10,49))'"
  const path = generateVideo({ tone: null, videoFilter, outputArgs: ['-fps_mode', 'vfr'] })
  const output = await renderClip({ path, startMs: 1000 })

  expect(readClipFrames(output)).toEqual([...Array(20).fill(9), ...createRange(50, 60)])
})

const ENCODINGS: Record<string, VideoOptions> = {
  'open GOP': { keyframeInterval: 10, bFrameCount: 3, outputArgs: ['-x264-params', 'open-gop=1'] },
  interlaced: { outputArgs: ['-flags', '+ildct+ilme'] },
  'fragmented MP4': { outputArgs: ['-movflags', 'frag_keyframe+empty_moov'] },
  'WebM without duration or cues': { codec: 'vp9', container: 'webm', outputArgs: ['-live', '1'] },
  'Matroska that starts at 5 s': { container: 'mkv', outputArgs: ['-output_ts_offset', '5'] }
}

for (const [name, options] of Object.entries(ENCODINGS)) {
  test(`a trim is frame-exact in: ${name}`, async ({ renderClip }) => {
    const path = generateVideo({ ...options, tone: null })
    const output = await renderClip({ path, startMs: 700, endMs: 1800 })

    expect(readClipFrames(output)).toEqual(createRange(21, 54))
  })
}

test('a change of resolution keeps every frame', async ({ renderClip }) => {
  const streams = [{}, { width: 640, height: 360 }].map((size) =>
    generateWithFfmpeg(['-i', generateVideo(size), '-c', 'copy'], 'h264')
  )
  const path = generateWithFfmpeg(
    ['-r', '30', '-i', `concat:${streams.join('|')}`, '-c', 'copy'],
    'mp4'
  )
  const output = await renderClip({ path, startMs: 1500, endMs: 2500 })

  expect(readClipFrames(output)).toEqual([...createRange(45, 60), ...createRange(0, 15)])
})

test('packets with embedded start codes are decoded', async ({ renderClip }) => {
  const path = embedStartCode(generateVideo({ tone: null, bFrameCount: 2 }))

  expect(readClipFrames(await renderClip({ path, startMs: 500 }))).toEqual(createRange(15, 60))
})

test.describe('an edit list', () => {
  test('hides the start', async ({ renderClip }) => {
    const output = await renderClip({ path: generateStartTrimmedVideo(0.5) })

    expect(readClipFrames(output)).toEqual(createRange(15, 60))
  })

  test('hides the end', async ({ renderClip }) => {
    const output = await renderClip({ path: generateEndTrimmedVideo(1200) })

    expect(readClipFrames(output)).toEqual(createRange(0, 36))
  })

  test('hides and reorders ranges', async ({ renderClip }) => {
    const source = generateWithFfmpeg(
      ['-i', generateVideo({ bFrameCount: 2 }), '-an', '-c', 'copy'],
      'mp4'
    )
    const output = await renderClip({
      path: setEditList(source, [
        [1.5, 2],
        [0.5, 1]
      ])
    })

    expect(readClipFrames(output)).toEqual([...createRange(45, 60), ...createRange(15, 30)])
  })

  test('slows the video down', async ({ renderClip }) => {
    const output = await renderClip({ path: generateHalfSpeedVideo() })

    expect(readClipFrames(output)).toEqual(
      createRange(0, 120).map((index) => Math.floor(index / 2))
    )
  })

  test('that delays every track adds no frames', async ({ renderClip }) => {
    const output = await renderClip({ path: generateDelayedVideo(5) })

    // The audio's priming starts less than a frame before the video.
    expect(readClipFrames(output)).toEqual([0, ...createRange(0, 60)])
  })
})
