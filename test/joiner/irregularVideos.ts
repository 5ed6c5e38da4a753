import { editFile, generateWithFfmpeg } from '../media/fixtureCache'
import { generateVideo } from '../media/generate'

// Variants of the default fixture that FFmpeg's options cannot produce.

function editBox(type: string, edit: (bytes: Buffer, bodyOffset: number) => void): string {
  return editFile(generateVideo(), (bytes) => {
    edit(bytes, bytes.indexOf(type) + 4)
    return bytes
  })
}

export function generateEndTrimmedVideo(durationMs: number): string {
  return editBox('elst', (bytes, offset) => bytes.writeUInt32BE(durationMs, offset + 8))
}

export function generateHalfSpeedVideo(): string {
  return editBox('elst', (bytes, offset) => {
    bytes.writeUInt32BE(4000, offset + 8)
    bytes.writeUInt32BE(0x8000, offset + 16)
  })
}

export function generateStartTrimmedVideo(startSeconds: number): string {
  return generateWithFfmpeg(
    ['-ss', String(startSeconds), '-i', generateVideo(), '-c', 'copy'],
    'mp4'
  )
}

/** The video starts after an empty edit. */
export function generateDelayedVideo(delaySeconds: number): string {
  return generateWithFfmpeg(
    ['-itsoffset', String(delaySeconds), '-i', generateVideo(), '-c', 'copy'],
    'mp4'
  )
}

export function generateTwoPpsVideo(): string {
  return editBox('avcC', (bytes, offset) =>
    bytes.writeUInt8(2, offset + 8 + bytes.readUInt16BE(offset + 6))
  )
}

export function generateTwoDescriptionVideo(): string {
  // With the index last, growing it moves no packet.
  const indexLastPath = generateWithFfmpeg(['-i', generateVideo(), '-an', '-c', 'copy'], 'mp4')
  return editFile(indexLastPath, (bytes) => {
    const entryOffset = bytes.lastIndexOf('stsd') + 12
    const entry = bytes.subarray(entryOffset, entryOffset + bytes.readUInt32BE(entryOffset))
    bytes.writeUInt32BE(2, entryOffset - 4)
    for (const type of ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd']) {
      const sizeOffset = bytes.lastIndexOf(type) - 4
      bytes.writeUInt32BE(bytes.readUInt32BE(sizeOffset) + entry.length, sizeOffset)
    }
    return Buffer.concat([bytes.subarray(0, entryOffset), entry, bytes.subarray(entryOffset)])
  })
}

/** Four seconds whose second half brings its own parameter sets in-band. */
export function generateParameterChangeVideo(): string {
  const streams = [generateVideo(), generateVideo({ outputArgs: ['-crf', '35'] })].map((path) =>
    generateWithFfmpeg(['-i', path, '-c', 'copy'], 'h264')
  )
  return generateWithFfmpeg(['-r', '30', '-i', `concat:${streams.join('|')}`, '-c', 'copy'], 'mp4')
}

/** A download that stopped after the index. */
export function generateTruncatedVideo(): string {
  return editFile(generateVideo(), (bytes) => bytes.subarray(0, -5000))
}

/** The index is intact, but the last packets are zeros. */
export function generateZeroFilledVideo(): string {
  return editFile(generateVideo(), (bytes) => bytes.fill(0, bytes.length - 5000))
}

/** The `colr` box names the BT.601 matrix, while the SPS is unchanged. */
export function generateBt601TaggedVideo(): string {
  return editBox('colr', (bytes, offset) => bytes.writeUInt16BE(6, offset + 8))
}

/** Only packets in the middle are zeros, which no check finds before the copy reaches them. */
export function generateDamagedPacketVideo(): string {
  return editFile(generateVideo(), (bytes) =>
    bytes.fill(0, bytes.length - 10_000, bytes.length - 5000)
  )
}

/** A QuickTime file whose AAC track has no sample groups, as iPhone cameras write it. */
export function generateImplicitPrimingVideo(): string {
  return editFile(generateVideo({ container: 'mov' }), (bytes) => {
    for (const type of ['sgpd', 'sbgp']) bytes.write('free', bytes.indexOf(type))
    return bytes
  })
}
