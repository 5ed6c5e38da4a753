import { Quality, VideoSampleSource } from 'mediabunny'
import type { VideoFormat, VideoPlan } from '../../../modules/joiner/src/plan.types'

/** Chromium's encoder needs at least one macroblock on each edge. */
const MACROBLOCK_EDGE = 16

/** High profile at the lowest level whose macroblock limit covers a frame at 30 fps. */
function getCodecString({ width, height }: VideoFormat): string {
  const macroblockCount = Math.ceil(width / MACROBLOCK_EDGE) * Math.ceil(height / MACROBLOCK_EDGE)
  if (macroblockCount <= 3600) return 'avc1.64001f'
  return macroblockCount <= 8192 ? 'avc1.640028' : 'avc1.640032'
}

export function getSupportedFormat(format: VideoFormat): VideoFormat {
  const getSupportedEdge = (edge: number): number => Math.max(MACROBLOCK_EDGE, edge - (edge % 2))
  return {
    ...format,
    width: getSupportedEdge(format.width),
    height: getSupportedEdge(format.height)
  }
}

export function createH264Source({
  format,
  keyframeIntervalSeconds
}: VideoPlan): VideoSampleSource {
  return new VideoSampleSource({
    codec: 'avc',
    fullCodecString: getCodecString(format),
    quality: new Quality({ bitrate: format.bitrate }),
    keyFrameInterval: keyframeIntervalSeconds,
    sizeChangeBehavior: 'passThrough',
    // A hardware encoder may emit B-frames, which the plan forbids.
    hardwareAcceleration: 'prefer-software'
  })
}
