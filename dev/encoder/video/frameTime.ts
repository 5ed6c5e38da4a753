import { EncodedPacketSink } from 'mediabunny'
import type { InputVideoTrack } from 'mediabunny'
import { US_PER_SECOND } from '../../../modules/joiner/src/units'
import { toTrackTimeUs } from '../source/editSpans'
import type { SourceTrack } from '../source/source'

/** Covers the rounding of a frame's timestamp to whole microseconds. */
const ROUNDING_MARGIN_US = 0.5

/**
 * Returns a function that maps a presentation time to the timestamp, in seconds, at which a sink
 * finds its frame. Before the first frame that is the first frame, and in a gap the previous one.
 */
export async function createFrameTimeMapper({
  track,
  spans
}: SourceTrack<InputVideoTrack>): Promise<(timeUs: number) => number> {
  const firstKeyframe = await new EncodedPacketSink(track).getFirstKeyPacket()
  if (!firstKeyframe) throw new Error('the video track has no keyframe')
  return (timeUs) => {
    const span = spans.findLast(({ startUs }) => startUs <= timeUs) ?? spans[0]
    const clampedUs = Math.max(span.startUs, Math.min(timeUs, span.endUs - 1))
    const trackTimeUs = toTrackTimeUs(span, clampedUs + ROUNDING_MARGIN_US)
    return Math.max(firstKeyframe.timestamp, trackTimeUs / US_PER_SECOND)
  }
}
