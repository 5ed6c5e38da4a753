import { editFile } from './fixtureCache'

const FIXED_POINT_ONE = 0x10000
/** From the type field of a version 0 `tkhd` box. */
const MATRIX_OFFSET = 44

/**
 * Gives the first track a clockwise rotation followed by an optional horizontal mirror.
 * FFmpeg's options for this differ between its versions.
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

const EDIT_BYTES = 12

/**
 * Makes a file with one track and its index last play only `ranges`, given in seconds of its current
 * timeline.
 */
export function setEditList(path: string, ranges: [start: number, end: number][]): string {
  return editFile(path, (bytes) => {
    const movieTimescale = bytes.readUInt32BE(bytes.lastIndexOf('mvhd') + 16)
    const mediaTimescale = bytes.readUInt32BE(bytes.lastIndexOf('mdhd') + 16)
    const editsOffset = bytes.lastIndexOf('elst') + 12
    const mediaOrigin = bytes.readInt32BE(editsOffset + 4)
    const edits = ranges.map(([start, end]) => {
      const edit = Buffer.alloc(EDIT_BYTES)
      edit.writeUInt32BE((end - start) * movieTimescale)
      edit.writeUInt32BE(mediaOrigin + start * mediaTimescale, 4)
      edit.writeUInt32BE(FIXED_POINT_ONE, 8)
      return edit
    })
    bytes.writeUInt32BE(edits.length, editsOffset - 4)
    for (const type of ['moov', 'trak', 'edts', 'elst']) {
      const sizeOffset = bytes.lastIndexOf(type) - 4
      const size = bytes.readUInt32BE(sizeOffset) + (edits.length - 1) * EDIT_BYTES
      bytes.writeUInt32BE(size, sizeOffset)
    }
    return Buffer.concat([
      bytes.subarray(0, editsOffset),
      ...edits,
      bytes.subarray(editsOffset + EDIT_BYTES)
    ])
  })
}

/** Joins the first two NAL units of a video-only file with a start code, as some phones do. */
export function embedStartCode(path: string): string {
  return editFile(path, (bytes) => {
    const firstOffset = bytes.indexOf('mdat') + 4
    const firstLength = bytes.readUInt32BE(firstOffset)
    const secondOffset = firstOffset + 4 + firstLength
    bytes.writeUInt32BE(firstLength + 4 + bytes.readUInt32BE(secondOffset), firstOffset)
    bytes.writeUInt32BE(1, secondOffset)
    return bytes
  })
}
