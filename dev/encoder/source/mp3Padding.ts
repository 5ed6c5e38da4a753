import { toDataView } from '../../../modules/joiner/src/media/boxes'
import type { MediaInput } from '../../../modules/joiner/src/media/input'

const ID3_HEADER_BYTES = 10
/** Covers the first frame, which holds the Xing header. */
const FIRST_FRAME_BYTES = 2048
const XING_HEADER_BYTES = 8
/** The optional Xing fields in the order of their flags: frames, bytes, seek table, quality. */
const XING_FIELD_BYTES = [4, 4, 100, 4]
const LAME_PADDING_OFFSET = 22
/** Every MP3 decoder delays its output by this many samples, which shortens the padding. */
const DECODER_DELAY = 529

function readUpTo(reader: MediaInput['reader'], start: number, count: number): Promise<Uint8Array> {
  return reader.read(start, Math.min(start + count, reader.sizeBytes))
}

async function skipId3Tags(reader: MediaInput['reader'], offset: number): Promise<number> {
  const header = await readUpTo(reader, offset, ID3_HEADER_BYTES)
  if (!String.fromCharCode(...header).startsWith('ID3')) return offset
  const bodySize = header.subarray(6).reduce((size, byte) => size * 128 + byte, 0)
  return skipId3Tags(reader, offset + ID3_HEADER_BYTES + bodySize)
}

/**
 * The decoded samples at the end of an MP3 that only fill its last frames, or 0 when it has no LAME
 * tag. Mediabunny applies the tag's start delay but not its padding.
 */
export async function readMp3PaddingSampleCount({ reader }: MediaInput): Promise<number> {
  const bytes = await readUpTo(reader, await skipId3Tags(reader, 0), FIRST_FRAME_BYTES)
  const text = String.fromCharCode(...bytes)
  const xingOffset = text.search(/Xing|Info/)
  if (xingOffset < 0) return 0

  const flags = bytes[xingOffset + XING_HEADER_BYTES - 1]
  const lameOffset = XING_FIELD_BYTES.reduce(
    (offset, size, bit) => (flags & (1 << bit) ? offset + size : offset),
    xingOffset + XING_HEADER_BYTES
  )
  if (!/^(LAME|Lavf|Lavc)/.test(text.slice(lameOffset))) return 0
  const padding = toDataView(bytes).getUint16(lameOffset + LAME_PADDING_OFFSET) & 0xfff
  return Math.max(0, padding - DECODER_DELAY)
}
