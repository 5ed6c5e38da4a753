import type { Rotation, Size } from '../../../src/lib/geometry'

/** A view of 8-bit values. Pixel (x, y) is `data[offset + x * columnStride + y * rowStride]`. */
export interface Plane extends Size {
  data: Uint8ClampedArray
  offset: number
  columnStride: number
  rowStride: number
}

/** The two source pixels that each target pixel of one axis lies between. */
interface AxisTaps {
  firstOffsets: Int32Array
  secondOffsets: Int32Array
  /** The weight of the second pixel, out of `WEIGHT_ONE`. */
  weights: Int32Array
}

const WEIGHT_ONE = 256

function createPlane({ width, height }: Size): Plane {
  const data = new Uint8ClampedArray(width * height)
  return { data, offset: 0, width, height, columnStride: 1, rowStride: width }
}

/** Returns a view that is mirrored horizontally. */
export function mirrorPlane(plane: Plane): Plane {
  const offset = plane.offset + (plane.width - 1) * plane.columnStride
  return { ...plane, offset, columnStride: -plane.columnStride }
}

/** Returns a view that is rotated clockwise. */
export function rotatePlane(plane: Plane, rotation: Rotation): Plane {
  if (rotation === 0) return plane
  const transposed = {
    ...plane,
    width: plane.height,
    height: plane.width,
    columnStride: plane.rowStride,
    rowStride: plane.columnStride
  }
  return rotatePlane(mirrorPlane(transposed), (rotation - 90) as Rotation)
}

function computeTaps(sourceLength: number, stride: number, targetLength: number): AxisTaps {
  const firstOffsets = new Int32Array(targetLength)
  const secondOffsets = new Int32Array(targetLength)
  const weights = new Int32Array(targetLength)
  for (let index = 0; index < targetLength; index++) {
    const position = Math.max(0, ((index + 0.5) * sourceLength) / targetLength - 0.5)
    const first = Math.floor(position)
    firstOffsets[index] = first * stride
    secondOffsets[index] = Math.min(first + 1, sourceLength - 1) * stride
    weights[index] = Math.round((position - first) * WEIGHT_ONE)
  }
  return { firstOffsets, secondOffsets, weights }
}

function interpolateBilinear(source: Plane, target: Plane): void {
  const { data } = source
  const { data: targetData, width, columnStride } = target
  const rows = computeTaps(source.height, source.rowStride, target.height)
  const { firstOffsets, secondOffsets, weights } = computeTaps(
    source.width,
    source.columnStride,
    width
  )
  for (let y = 0; y < target.height; y++) {
    const topRow = source.offset + rows.firstOffsets[y]
    const bottomRow = source.offset + rows.secondOffsets[y]
    const bottomWeight = rows.weights[y]
    const targetRow = target.offset + y * target.rowStride
    for (let x = 0; x < width; x++) {
      const left = firstOffsets[x]
      const right = secondOffsets[x]
      const top = blend(data[topRow + left], data[topRow + right], weights[x])
      const bottom = blend(data[bottomRow + left], data[bottomRow + right], weights[x])
      targetData[targetRow + x * columnStride] = (blend(top, bottom, bottomWeight) + 0x8000) >> 16
    }
  }
}

/** The weighted mean in fixed point: the result has 8 more fraction bits than the inputs. */
function blend(first: number, second: number, secondWeight: number): number {
  return (first << 8) + (second - first) * secondWeight
}

/** Scales `source` to fill `target`. */
export function scalePlane(source: Plane, target: Plane): void {
  // Bilinear interpolation skips pixels beyond a ratio of 2, so larger ratios are halved first.
  const width = Math.max(target.width, Math.ceil(source.width / 2))
  const height = Math.max(target.height, Math.ceil(source.height / 2))
  if (width === target.width && height === target.height) return interpolateBilinear(source, target)
  const halved = createPlane({ width, height })
  interpolateBilinear(source, halved)
  scalePlane(halved, target)
}
