import { editFile } from './fixtureCache'

// These edit the first track of an MP4 whose index comes first, as generateVideo writes it.

const FIXED_POINT_ONE = 0x10000
/** From the type field of a version 0 `tkhd` box. */
const MATRIX_OFFSET = 44

/**
 * Stores a clockwise rotation followed by an optional horizontal mirror. FFmpeg's options for
 * this differ between its versions.
 */
export function setDisplayMatrix(path: string, rotation: number, isMirrored: boolean): string {
  const cos = Math.round(Math.cos((rotation * Math.PI) / 180)) * FIXED_POINT_ONE
  const sin = Math.round(Math.sin((rotation * Math.PI) / 180)) * FIXED_POINT_ONE
  const xScale = isMirrored ? -1 : 1
  return editFile(path, (bytes) => {
    const offset = bytes.indexOf('tkhd') + MATRIX_OFFSET
    bytes.writeInt32BE(xScale * cos, offset)
    bytes.writeInt32BE(sin, offset + 4)
    bytes.writeInt32BE(xScale * -sin, offset + 12)
    bytes.writeInt32BE(cos, offset + 16)
    return bytes
  })
}
