import type { Plane } from './plane'

/** The Y, Cb and Cr planes of one I420 buffer. */
export type YuvPlanes = readonly Plane[]

export interface YuvEncoding {
  matrix: 'bt601' | 'bt709'
  isFullRange: boolean
}

type Vector = [number, number, number]

/** The share of red and blue in luma. */
const LUMA_WEIGHTS = { bt601: { red: 0.299, blue: 0.114 }, bt709: { red: 0.2126, blue: 0.0722 } }
const LIMITED_RANGE = { black: 16, lumaScale: 219, chromaScale: 224 }
const FULL_RANGE = { black: 0, lumaScale: 255, chromaScale: 255 }

export const BLACK_LUMA = LIMITED_RANGE.black
export const NEUTRAL_CHROMA = 128

/** From RGB in 0..1 to limited-range BT.709, relative to black and neutral. */
function encodeBt709([red, green, blue]: Vector): Vector {
  const weights = LUMA_WEIGHTS.bt709
  const luma = weights.red * red + (1 - weights.red - weights.blue) * green + weights.blue * blue
  return [
    LIMITED_RANGE.lumaScale * luma,
    (LIMITED_RANGE.chromaScale * (blue - luma)) / (2 * (1 - weights.blue)),
    (LIMITED_RANGE.chromaScale * (red - luma)) / (2 * (1 - weights.red))
  ]
}

/** From code values, relative to black and neutral, to RGB in 0..1. */
function decodeYuv([y, cb, cr]: Vector, { matrix, isFullRange }: YuvEncoding): Vector {
  const weights = LUMA_WEIGHTS[matrix]
  const { lumaScale, chromaScale } = isFullRange ? FULL_RANGE : LIMITED_RANGE
  const luma = y / lumaScale
  const red = luma + (2 * (1 - weights.red) * cr) / chromaScale
  const blue = luma + (2 * (1 - weights.blue) * cb) / chromaScale
  const green = (luma - weights.red * red - weights.blue * blue) / (1 - weights.red - weights.blue)
  return [red, green, blue]
}

export function isOutputEncoding({ matrix, isFullRange }: YuvEncoding): boolean {
  return matrix === 'bt709' && !isFullRange
}

/** Converts the planes from `encoding` to limited-range BT.709, in place. */
export function convertYuv([luma, cb, cr]: YuvPlanes, encoding: YuvEncoding): void {
  // The conversion is linear, so its coefficients are the converted unit vectors.
  const [yFromY] = encodeBt709(decodeYuv([1, 0, 0], encoding))
  const [yFromCb, cbFromCb, crFromCb] = encodeBt709(decodeYuv([0, 1, 0], encoding))
  const [yFromCr, cbFromCr, crFromCr] = encodeBt709(decodeYuv([0, 0, 1], encoding))
  const yBias = BLACK_LUMA - yFromY * (encoding.isFullRange ? FULL_RANGE : LIMITED_RANGE).black
  const { data, rowStride } = luma

  for (let y = 0; y < cb.height; y++) {
    for (let x = 0; x < cb.width; x++) {
      const chromaIndex = y * cb.rowStride + x
      const blue = data[cb.offset + chromaIndex] - NEUTRAL_CHROMA
      const red = data[cr.offset + chromaIndex] - NEUTRAL_CHROMA
      data[cb.offset + chromaIndex] = NEUTRAL_CHROMA + cbFromCb * blue + cbFromCr * red
      data[cr.offset + chromaIndex] = NEUTRAL_CHROMA + crFromCb * blue + crFromCr * red

      const bias = yBias + yFromCb * blue + yFromCr * red
      const top = luma.offset + 2 * (y * rowStride + x)
      const bottom = top + rowStride
      data[top] = bias + yFromY * data[top]
      data[top + 1] = bias + yFromY * data[top + 1]
      data[bottom] = bias + yFromY * data[bottom]
      data[bottom + 1] = bias + yFromY * data[bottom + 1]
    }
  }
}

/** Writes `image`, which has the size of the luma plane, as limited-range BT.709. */
export function convertRgb(
  { data: rgba, width, height }: ImageData,
  [luma, cb, cr]: YuvPlanes
): void {
  const [yFromRed, cbFromRed, crFromRed] = encodeBt709([1 / 255, 0, 0])
  const [yFromGreen, cbFromGreen, crFromGreen] = encodeBt709([0, 1 / 255, 0])
  const [yFromBlue, cbFromBlue, crFromBlue] = encodeBt709([0, 0, 1 / 255])
  const { data } = luma
  const rowBytes = 4 * width
  const getBlockMean = (index: number): number =>
    (rgba[index] + rgba[index + 4] + rgba[index + rowBytes] + rgba[index + rowBytes + 4]) / 4

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * rowBytes + 4 * x
      data[luma.offset + y * luma.rowStride + x] =
        BLACK_LUMA +
        yFromRed * rgba[index] +
        yFromGreen * rgba[index + 1] +
        yFromBlue * rgba[index + 2]
    }
  }
  for (let y = 0; y < cb.height; y++) {
    for (let x = 0; x < cb.width; x++) {
      const index = 2 * (y * rowBytes + 4 * x)
      const red = getBlockMean(index)
      const green = getBlockMean(index + 1)
      const blue = getBlockMean(index + 2)
      const chromaIndex = y * cb.rowStride + x
      data[cb.offset + chromaIndex] =
        NEUTRAL_CHROMA + cbFromRed * red + cbFromGreen * green + cbFromBlue * blue
      data[cr.offset + chromaIndex] =
        NEUTRAL_CHROMA + crFromRed * red + crFromGreen * green + crFromBlue * blue
    }
  }
}
