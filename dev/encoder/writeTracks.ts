import { EncodedAudioPacketSource } from 'mediabunny'
import type { Output } from 'mediabunny'
import type { AudioPlan, RenderPlan, VideoPlan } from '../../modules/joiner/src/plan.types'
import { countAacPackets, encodeAac } from './audio/aac'
import { renderFrames } from './video/frames'
import { createH264Source } from './video/h264'

const PROGRESS_STEP = 0.005

/** Each step writes one frame or packet and yields the written share of the track. */
type TrackWriter = AsyncGenerator<number>

function addVideoTrack(output: Output, plan: VideoPlan): TrackWriter {
  const source = createH264Source(plan)
  output.addVideoTrack(source, { frameRate: plan.frameRate, maximumPacketCount: plan.frameCount })

  async function* writeFrames(): TrackWriter {
    let writtenCount = 0
    for await (using frame of renderFrames(plan)) {
      await source.add(frame)
      yield ++writtenCount / plan.frameCount
    }
    source.close()
  }
  return writeFrames()
}

function addAudioTrack(output: Output, plan: AudioPlan): TrackWriter {
  const source = new EncodedAudioPacketSource('aac')
  const packetCount = countAacPackets(plan)
  output.addAudioTrack(source, { maximumPacketCount: packetCount })

  async function* writePackets(): TrackWriter {
    let writtenCount = 0
    for await (const { packet, metadata } of encodeAac(plan)) {
      await source.add(packet, metadata)
      yield ++writtenCount / packetCount
    }
    source.close()
  }
  return writePackets()
}

/** Adds the tracks of `plan` to `output` and interleaves them by advancing the one that is behind. */
export async function writeTracks(
  output: Output,
  { video, audio }: RenderPlan,
  onProgress: (progress: number) => void
): Promise<void> {
  const tracks = [video && addVideoTrack(output, video), audio && addAudioTrack(output, audio)]
    .filter((writer) => writer !== null)
    .map((writer) => ({ writer, progress: 0 }))
  await output.start()

  let reportedProgress = 0
  while (tracks.length > 0) {
    const [track] = tracks.sort((first, second) => first.progress - second.progress)
    if (track.progress >= reportedProgress + PROGRESS_STEP) {
      reportedProgress = track.progress
      onProgress(reportedProgress)
    }
    const step = await track.writer.next()
    if (step.done) tracks.shift()
    else track.progress = step.value
  }
}
