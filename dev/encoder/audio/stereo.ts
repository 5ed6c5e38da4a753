import type { AudioSample } from 'mediabunny'

/** PCM in this directory is interleaved stereo, and every sample count is per channel. */
export const CHANNEL_COUNT = 2

/** A source channel's gain in the left and the right output channel. */
type Gains = [left: number, right: number]

const LEFT: Gains = [1, 0]
const RIGHT: Gains = [0, 1]
const CENTER: Gains = [Math.SQRT1_2, Math.SQRT1_2]
const LFE: Gains = [0, 0]
const REAR_LEFT: Gains = [Math.SQRT1_2, 0]
const REAR_RIGHT: Gains = [0, Math.SQRT1_2]
const REAR_CENTER: Gains = [0.5, 0.5]

/** The usual layout for each channel count, in WAVE order, with the gains of ITU-R BS.775. */
const LAYOUTS: Partial<Record<number, Gains[]>> = {
  1: [CENTER],
  2: [LEFT, RIGHT],
  3: [LEFT, RIGHT, CENTER],
  4: [LEFT, RIGHT, CENTER, REAR_CENTER],
  5: [LEFT, RIGHT, CENTER, REAR_LEFT, REAR_RIGHT],
  6: [LEFT, RIGHT, CENTER, LFE, REAR_LEFT, REAR_RIGHT],
  7: [LEFT, RIGHT, CENTER, LFE, REAR_CENTER, REAR_LEFT, REAR_RIGHT],
  8: [LEFT, RIGHT, CENTER, LFE, REAR_LEFT, REAR_RIGHT, REAR_LEFT, REAR_RIGHT]
}

export function countSamples(pcm: Float32Array): number {
  return pcm.length / CHANNEL_COUNT
}

export function createSilence(sampleCount: number): Float32Array {
  return new Float32Array(sampleCount * CHANNEL_COUNT)
}

/** A view of the samples in [start, end). */
export function sliceSamples(pcm: Float32Array, start: number, end = Infinity): Float32Array {
  return pcm.subarray(start * CHANNEL_COUNT, end * CHANNEL_COUNT)
}

export function concatSamples(first: Float32Array, second: Float32Array): Float32Array {
  const pcm = new Float32Array(first.length + second.length)
  pcm.set(first)
  pcm.set(second, first.length)
  return pcm
}

/** The gains of each output channel are scaled to a sum of 1, so the downmix cannot clip. */
export function mixToStereo(sample: AudioSample): Float32Array {
  const { numberOfChannels, numberOfFrames } = sample
  const layout = LAYOUTS[numberOfChannels] ?? Array<Gains>(numberOfChannels).fill(CENTER)
  const gainSum = layout.reduce((sum, [leftGain]) => sum + leftGain, 0)
  const channel = new Float32Array(numberOfFrames)
  const pcm = createSilence(numberOfFrames)
  for (const [planeIndex, gains] of layout.entries()) {
    const [leftGain, rightGain] = gains.map((gain) => gain / gainSum)
    sample.copyTo(channel, { planeIndex, format: 'f32-planar' })
    for (let index = 0; index < numberOfFrames; index++) {
      pcm[2 * index] += leftGain * channel[index]
      pcm[2 * index + 1] += rightGain * channel[index]
    }
  }
  return pcm
}
