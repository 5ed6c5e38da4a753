import type { VideoSample } from 'mediabunny'
import { isSameSize } from '../../../modules/joiner/src/plan/videoPlan'
import type { FrameRect, VideoSegment } from '../../../modules/joiner/src/plan.types'
import type { Rotation, Size } from '../../../src/lib/geometry'
import { createCanvasContext } from './canvas'
import { BLACK_LUMA, convertRgb, convertYuv, isOutputEncoding, NEUTRAL_CHROMA } from './color'
import type { YuvEncoding, YuvPlanes } from './color'
import { mirrorPlane, rotatePlane, scalePlane } from './plane'
import type { Plane } from './plane'
import { createPlaneReader, getYuvEncoding } from './sourcePlanes'

/** The encoder writes each frame's color space into the SPS, so all frames must have this one. */
const OUTPUT_COLOR_SPACE: VideoColorSpaceInit = {
  matrix: 'bt709',
  primaries: 'bt709',
  transfer: 'bt709',
  fullRange: false
}

function getRectPlanes(data: Uint8ClampedArray, frame: Size, rect: FrameRect): YuvPlanes {
  const lumaSize = frame.width * frame.height
  const getPlane = (planeOffset: number, divisor: number): Plane => ({
    data,
    offset: planeOffset + (rect.y / divisor) * (frame.width / divisor) + rect.x / divisor,
    width: rect.width / divisor,
    height: rect.height / divisor,
    columnStride: 1,
    rowStride: frame.width / divisor
  })
  return [getPlane(0, 1), getPlane(lumaSize, 2), getPlane(lumaSize + lumaSize / 4, 2)]
}

/** The rotation to apply before the sample's mirroring, which reverses a rotation that follows. */
function combineRotations(sample: VideoSample, rotation: Rotation): Rotation {
  return ((sample.rotation + (sample.flip ? 360 - rotation : rotation)) % 360) as Rotation
}

/**
 * Returns a function that turns a decoded sample of `segment` into an output frame, which the caller
 * closes. `isTagged` says whether the source track names its color matrix.
 */
export function createCompositor(
  frameSize: Size,
  segment: VideoSegment,
  isTagged: boolean
): (sample: VideoSample) => Promise<VideoFrame> {
  const { rect } = segment
  const lumaSize = frameSize.width * frameSize.height
  const data = new Uint8ClampedArray(1.5 * lumaSize).fill(BLACK_LUMA).fill(NEUTRAL_CHROMA, lumaSize)
  const targetPlanes = getRectPlanes(data, frameSize, rect)
  const readPlanes = createPlaneReader()
  const context = createCanvasContext(rect)
  // The encoder takes the output's size and pixel aspect ratio from its first frame.
  let isFirstFrame = segment.firstFrameIndex === 0

  /** Whether `sample` needs at most scaling to the whole frame, which the encoder does faster. */
  function isEncodable(sample: VideoSample, encoding: YuvEncoding): boolean {
    return (
      (sample.format === 'I420' || sample.format === 'NV12') &&
      isOutputEncoding(encoding) &&
      sample.colorSpace.matrix === OUTPUT_COLOR_SPACE.matrix &&
      sample.colorSpace.primaries === OUTPUT_COLOR_SPACE.primaries &&
      sample.colorSpace.transfer === OUTPUT_COLOR_SPACE.transfer &&
      !sample.flip &&
      combineRotations(sample, segment.rotation) === 0 &&
      isSameSize(rect, frameSize)
    )
  }

  async function drawYuv(sample: VideoSample, encoding: YuvEncoding): Promise<void> {
    for (const [index, plane] of (await readPlanes(sample)).entries()) {
      const rotated = rotatePlane(plane, combineRotations(sample, segment.rotation))
      scalePlane(sample.flip ? mirrorPlane(rotated) : rotated, targetPlanes[index])
    }
    if (!isOutputEncoding(encoding)) convertYuv(targetPlanes, encoding)
  }

  /** Slower than `drawYuv`, but the browser converts any bit depth, gamut and dynamic range. */
  function drawThroughCanvas(sample: VideoSample): void {
    context.fillRect(0, 0, rect.width, rect.height)
    sample.drawWithFit(context, {
      fit: 'fill',
      rotation: combineRotations(sample, segment.rotation)
    })
    convertRgb(context.getImageData(0, 0, rect.width, rect.height), targetPlanes)
  }

  return async (sample) => {
    const encoding = getYuvEncoding(sample, isTagged)
    if (!isFirstFrame && encoding && isEncodable(sample, encoding)) return sample.toVideoFrame()
    if (encoding) await drawYuv(sample, encoding)
    else drawThroughCanvas(sample)
    isFirstFrame = false
    return new VideoFrame(data, {
      format: 'I420',
      codedWidth: frameSize.width,
      codedHeight: frameSize.height,
      colorSpace: OUTPUT_COLOR_SPACE,
      timestamp: sample.microsecondTimestamp
    })
  }
}
