import { VideoSampleSink } from 'mediabunny'
import type { InputVideoTrack, VideoSample } from 'mediabunny'
import { decodeRepairedSamples, hasEmbeddedStartCodes } from './embeddedStartCodes'

// Times in this file are track timestamps in seconds.

/** A longer step between two requested times seeks instead of decoding the frames in between. */
const MAX_STEP_SECONDS = 2

/** Splits `times` into the ascending runs that one pass of a decoder can serve. */
function splitAtSeeks(times: number[]): number[][] {
  const runs: number[][] = []
  for (const [index, time] of times.entries()) {
    const step = index === 0 ? Infinity : time - times[index - 1]
    if (step < 0 || step > MAX_STEP_SECONDS) runs.push([])
    runs[runs.length - 1].push(time)
  }
  return runs
}

async function* decodeRun(track: InputVideoTrack, times: number[]): AsyncGenerator<VideoSample> {
  const samples = (await hasEmbeddedStartCodes(track))
    ? decodeRepairedSamples(track, times[0])
    : new VideoSampleSink(track).samples(times[0])
  let index = 0
  let previous: VideoSample | undefined
  try {
    for await (using sample of samples) {
      for (; previous && times[index] < sample.timestamp; index++) yield previous.clone()
      if (index === times.length) return
      previous?.close()
      previous = sample.clone()
    }
    if (!previous) throw new Error(`no video frame decodes at ${times[0]} s`)
    for (; index < times.length; index++) yield previous.clone()
  } finally {
    previous?.close()
  }
}

/** Yields the sample that is displayed at each of `times`. The caller closes them. */
export async function* decodeSamplesAt(
  track: InputVideoTrack,
  times: number[]
): AsyncGenerator<VideoSample> {
  for (const run of splitAtSeeks(times)) yield* decodeRun(track, run)
}

/** Unlike `decodeSamplesAt`, this decodes no further than `time`. The caller closes the sample. */
export async function decodeSampleAt(track: InputVideoTrack, time: number): Promise<VideoSample> {
  const [sample] = (await hasEmbeddedStartCodes(track))
    ? await Array.fromAsync(decodeRun(track, [time]))
    : [await new VideoSampleSink(track).getSample(time)]
  if (!sample) throw new Error(`no video frame decodes at ${time} s`)
  return sample
}
