import { generateVideo } from '../../media/generate'
import type { VideoOptions } from '../../media/generate'
import { inspectMedia, readColorName, readPixel } from '../../media/inspect'
import { expect, test } from './fixtures'

test('the output is limited-range BT.709 H.264 with stereo AAC', async ({ renderClip }) => {
  const output = await renderClip({
    path: generateVideo({ codec: 'vp9', container: 'webm' }),
    endMs: 1500
  })

  expect(inspectMedia(output)).toMatchObject({
    streamCount: 2,
    video: {
      codec: 'h264',
      pixelFormat: 'yuv420p',
      colorRange: 'tv',
      colorMatrix: 'bt709',
      frameCount: 60
    },
    audio: { codec: 'aac', sampleRate: 48000, channelCount: 2, durationSeconds: 2 }
  })
})

const FRAME_SIZES: [string, VideoOptions, number, number][] = [
  ['capped at 1920', { width: 3840, height: 240 }, 1920, 120],
  ['made even', { width: 161, height: 121, codec: 'vp9' }, 160, 120],
  ['widened by wide pixels', { width: 240, videoFilter: 'setsar=4/3' }, 320, 180],
  ['narrowed by narrow pixels', { width: 360, videoFilter: 'setsar=8/9' }, 320, 180],
  ['made even with almost square pixels', { videoFilter: 'setsar=r=321/320:max=1000' }, 322, 180],
  ['rotated by the display matrix', { rotation: 90 }, 180, 320],
  ["raised to the encoder's minimum", { width: 8, height: 6 }, 16, 16]
]

for (const [name, options, width, height] of FRAME_SIZES) {
  test(`the frame size is ${name}`, async ({ renderClip }) => {
    const path = generateVideo({ ...options, durationSeconds: 0.5, tone: null })

    expect(inspectMedia(await renderClip({ path })).video).toMatchObject({
      width,
      height,
      rotation: 0
    })
  })
}

test('a square clip gets black bars in a wide frame', async ({ join }) => {
  const square = generateVideo({
    width: 720,
    height: 720,
    color: 'lime',
    durationSeconds: 0.5,
    tone: null
  })
  const output = await join({ clips: [{ path: generateVideo({ tone: null }) }, { path: square }] })

  expect([0.2, 0.24, 0.76, 0.8].map((x) => readColorName(output, 2.2, x))).toEqual([
    'black',
    'lime',
    'lime',
    'black'
  ])
})

const CORNERS = {
  topLeft: [0.05, 0.05],
  topRight: [0.95, 0.05],
  bottomRight: [0.95, 0.95],
  bottomLeft: [0.05, 0.95]
}

/** Where the pattern's white top left and red top right corners end up. */
const ORIENTATIONS = [
  { rotation: 90, isMirrored: false, turn: 0, corners: [CORNERS.topRight, CORNERS.bottomRight] },
  { rotation: 180, isMirrored: false, turn: 0, corners: [CORNERS.bottomRight, CORNERS.bottomLeft] },
  { rotation: 180, isMirrored: false, turn: 90, corners: [CORNERS.bottomLeft, CORNERS.topLeft] },
  { rotation: 0, isMirrored: true, turn: 0, corners: [CORNERS.topRight, CORNERS.topLeft] },
  { rotation: 90, isMirrored: true, turn: 0, corners: [CORNERS.topLeft, CORNERS.bottomLeft] },
  { rotation: 0, isMirrored: true, turn: 90, corners: [CORNERS.bottomRight, CORNERS.topRight] }
] as const

for (const { rotation, isMirrored, turn, corners } of ORIENTATIONS) {
  test(`rotation ${rotation}, isMirrored ${isMirrored} and turn ${turn} combine`, async ({
    renderClip
  }) => {
    const output = await renderClip({
      path: generateVideo({ rotation, isMirrored, tone: null }),
      turn,
      endMs: 500
    })

    expect(corners.map(([x, y]) => readColorName(output, 0, x, y))).toEqual(['white', 'red'])
  })
}

const COLOR = [48, 192, 96]
const COLOR_ENCODINGS: Record<string, [videoFilter: string, outputArgs: string]> = {
  'full range': ['scale=out_range=pc', '-color_range pc'],
  'BT.601': ['colormatrix=bt709:bt601', '-colorspace smpte170m'],
  'untagged standard definition': [
    'colormatrix=bt709:bt601',
    '-bsf:v h264_metadata=matrix_coefficients=2 -colorspace unknown'
  ],
  '4:2:2': ['null', '-pix_fmt yuv422p'],
  '4:4:4': ['null', '-pix_fmt yuv444p'],
  '10-bit': ['null', '-pix_fmt yuv420p10le']
}

for (const [name, [videoFilter, outputArgs]] of Object.entries(COLOR_ENCODINGS)) {
  test(`colors are kept from: ${name}`, async ({ renderClip }) => {
    const color = `0x${Buffer.from(COLOR).toString('hex')}`
    const path = generateVideo({
      color,
      durationSeconds: 0.5,
      tone: null,
      videoFilter,
      outputArgs: outputArgs.split(' ')
    })
    const pixel = readPixel(await renderClip({ path }), 0.2)

    // A precision of -1 allows a difference below 5.
    expect(pixel).toEqual(COLOR.map((value) => expect.closeTo(value, -1)))
  })
}

/** The gray whose signal level is HDR reference white. */
const HDR_WHITES = { 'arib-std-b67': '0xbfbfbf', smpte2084: '0x949494' }

for (const [transfer, color] of Object.entries(HDR_WHITES)) {
  test(`${transfer} is tone-mapped, so highlights stay above a bright reference white`, async ({
    renderClip
  }) => {
    const outputArgs = `-pix_fmt yuv420p10le -colorspace bt2020nc -color_primaries bt2020 -color_trc ${transfer}`
    const path = generateVideo({
      codec: 'vp9',
      color,
      durationSeconds: 0.5,
      tone: null,
      outputArgs: outputArgs.split(' ')
    })
    const output = await renderClip({ path })
    const [referenceWhite] = readPixel(output, 0.2)
    const [highlight] = readPixel(output, 0.2, 0.05, 0.05)

    expect(inspectMedia(output).video).toMatchObject({
      pixelFormat: 'yuv420p',
      colorTransfer: 'bt709'
    })
    expect(referenceWhite).toBeGreaterThan(175)
    expect(highlight).toBeGreaterThan(referenceWhite + 10)
  })
}
