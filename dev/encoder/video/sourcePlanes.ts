import type { VideoSample } from 'mediabunny'
import type { YuvEncoding } from './color'
import type { Plane } from './plane'

/** The horizontal and vertical chroma subsampling of the 8-bit formats. */
const CHROMA_DIVISORS: Partial<Record<string, [number, number]>> = {
  I420: [2, 2],
  NV12: [2, 2],
  I422: [2, 1],
  I444: [1, 1]
}
const MATRICES: Partial<Record<string, YuvEncoding['matrix']>> = {
  bt709: 'bt709',
  bt470bg: 'bt601',
  smpte170m: 'bt601'
}
/** Players treat these primaries and transfer functions as BT.709. */
const STANDARD_PRIMARIES = ['bt709', 'bt470bg', 'smpte170m']
const STANDARD_TRANSFERS = ['bt709', 'smpte170m', 'iec61966-2-1']
const MIN_HD_EDGE = 720

/**
 * Returns null unless `sample` is 8-bit YUV in the standard gamut and dynamic range. `isTagged`
 * says whether the track names its matrix; the decoder reports BT.709 when it does not.
 */
export function getYuvEncoding(sample: VideoSample, isTagged: boolean): YuvEncoding | null {
  const { matrix, primaries, transfer, fullRange } = sample.colorSpace
  const isStandardDefinition = Math.min(sample.codedWidth, sample.codedHeight) < MIN_HD_EDGE
  const yuvMatrix = !isTagged && isStandardDefinition ? 'bt601' : MATRICES[matrix ?? 'bt709']
  const isStandard =
    String(sample.format) in CHROMA_DIVISORS &&
    STANDARD_PRIMARIES.includes(primaries ?? 'bt709') &&
    STANDARD_TRANSFERS.includes(transfer ?? 'bt709')
  return isStandard && yuvMatrix ? { matrix: yuvMatrix, isFullRange: fullRange === true } : null
}

/** Returns a function that copies out Y, Cb and Cr. Each call overwrites the previous planes. */
export function createPlaneReader(): (sample: VideoSample) => Promise<Plane[]> {
  let data = new Uint8ClampedArray()
  return async (sample) => {
    const divisors = CHROMA_DIVISORS[String(sample.format)]
    if (!divisors) throw new Error(`sample.format ${sample.format} is not 8-bit YUV`)
    if (data.length !== sample.allocationSize())
      data = new Uint8ClampedArray(sample.allocationSize())
    const { width, height } = sample.visibleRect
    const chromaSize = {
      width: Math.ceil(width / divisors[0]),
      height: Math.ceil(height / divisors[1])
    }
    const [luma, ...chroma] = (await sample.copyTo(data)).map(({ offset, stride }, index) => ({
      data,
      offset,
      ...(index === 0 ? { width, height } : chromaSize),
      columnStride: 1,
      rowStride: stride
    }))
    if (sample.format !== 'NV12') return [luma, ...chroma]
    const cb = { ...chroma[0], columnStride: 2 }
    return [luma, cb, { ...cb, offset: cb.offset + 1 }]
  }
}
