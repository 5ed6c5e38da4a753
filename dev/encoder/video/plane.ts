import { isSameSize } from '../../../modules/joiner/src/plan/videoPlan'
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

/** Weights are fixed-point numbers with 8 fraction bits. */
const WEIGHT_ONE = 1 << 8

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

/** Fills `row` with one source row at the target's width, multiplied by `WEIGHT_ONE`. */
function interpolateRow(
  data: Uint8ClampedArray,
  offset: number,
  columns: AxisTaps,
  row: Int32Array
): void {
  const { firstOffsets, secondOffsets, weights } = columns
  for (let x = 0; x < row.length; x++) {
    const left = data[offset + firstOffsets[x]]
    row[x] = (left << 8) + (data[offset + secondOffsets[x]] - left) * weights[x]
  }
}

function blendRows(
  top: Int32Array,
  bottom: Int32Array,
  weight: number,
  target: Plane,
  y: number
): void {
  const { data, columnStride } = target
  const offset = target.offset + y * target.rowStride
  for (let x = 0; x < top.length; x++) {
    data[offset + x * columnStride] = ((top[x] << 8) + (bottom[x] - top[x]) * weight + 0x8000) >> 16
  }
}

function interpolateBilinear(source: Plane, target: Plane): void {
  const rows = computeTaps(source.height, source.rowStride, target.height)
  const columns = computeTaps(source.width, source.columnStride, target.width)
  // Neighboring target rows share source rows, so the last two are kept.
  let top = { offset: NaN, values: new Int32Array(target.width) }
  let bottom = { offset: NaN, values: new Int32Array(target.width) }
  function loadRow(row: typeof top, offset: number): Int32Array {
    if (row.offset !== offset)
      interpolateRow(source.data, source.offset + offset, columns, row.values)
    row.offset = offset
    return row.values
  }

  for (let y = 0; y < target.height; y++) {
    if (bottom.offset === rows.firstOffsets[y]) [top, bottom] = [bottom, top]
    const topValues = loadRow(top, rows.firstOffsets[y])
    blendRows(topValues, loadRow(bottom, rows.secondOffsets[y]), rows.weights[y], target, y)
  }
}

function copyPlane(source: Plane, target: Plane): void {
  const { data: sourceData, columnStride: sourceStride } = source
  const { data: targetData, columnStride: targetStride, width } = target
  for (let y = 0; y < target.height; y++) {
    const sourceRow = source.offset + y * source.rowStride
    const targetRow = target.offset + y * target.rowStride
    for (let x = 0; x < width; x++) {
      targetData[targetRow + x * targetStride] = sourceData[sourceRow + x * sourceStride]
    }
  }
}

/** Scales `source` to fill `target`. */
export function scalePlane(source: Plane, target: Plane): void {
  if (isSameSize(source, target)) return copyPlane(source, target)
  // Bilinear interpolation skips pixels beyond a ratio of 2, so larger ratios are halved first.
  const width = Math.max(target.width, Math.ceil(source.width / 2))
  const height = Math.max(target.height, Math.ceil(source.height / 2))
  if (isSameSize({ width, height }, target)) return interpolateBilinear(source, target)
  const halved = createPlane({ width, height })
  interpolateBilinear(source, halved)
  scalePlane(halved, target)
}
