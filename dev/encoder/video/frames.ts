import { VideoSample } from 'mediabunny'
import type { VideoPlan, VideoSegment } from '../../../modules/joiner/src/plan.types'
import { US_PER_SECOND } from '../../../modules/joiner/src/units'
import { getDecodableVideo, readSource } from '../source/source'
import type { Source } from '../source/source'
import { createCompositor } from './compositor'
import { decodeSamplesAt } from './decode'
import { createFrameTimeMapper } from './frameTime'

/** The source time that each output frame of `segment` shows. */
function getSourceTimesUs(plan: VideoPlan, { startUs, endUs, frameCount }: VideoSegment): number[] {
  return Array.from({ length: frameCount }, (_, index) =>
    Math.min(startUs + (index * US_PER_SECOND) / plan.frameRate + plan.frameToleranceUs, endUs - 1)
  )
}

async function* renderSegment(
  plan: VideoPlan,
  segment: VideoSegment,
  source: Source
): AsyncGenerator<VideoSample> {
  const video = getDecodableVideo(source)
  const frameTimes = getSourceTimesUs(plan, segment).map(await createFrameTimeMapper(video))
  const { matrix } = await video.track.getColorSpace()
  const composeFrame = createCompositor(plan.format, segment, Boolean(matrix))

  let frameIndex = segment.firstFrameIndex
  let frame: VideoFrame | undefined
  try {
    for await (using sample of decodeSamplesAt(video.track, frameTimes)) {
      // A source below the output frame rate repeats samples, which are composed only once.
      if (frame?.timestamp !== sample.microsecondTimestamp) {
        frame?.close()
        frame = await composeFrame(sample)
      }
      const timestamp = frameIndex++ / plan.frameRate
      yield new VideoSample(frame.clone(), { timestamp, duration: 1 / plan.frameRate })
    }
  } finally {
    frame?.close()
  }
}

/** Yields every output frame of `plan`. The caller closes them. */
export async function* renderFrames(plan: VideoPlan): AsyncGenerator<VideoSample> {
  for (const segment of plan.segments) {
    yield* readSource(segment.uri, (source) => renderSegment(plan, segment, source))
  }
}
