import { concatSamples, countSamples, createSilence, sliceSamples } from './stereo'

// Mediabunny's resampler interpolates linearly, which aliases, and workers have no Web Audio.

/** Zero crossings of the sinc on each side of an output sample. */
const ZERO_CROSSING_COUNT = 16
/** The fractional input positions for which the filter is precomputed. */
const PHASE_COUNT = 960
/** The cutoff as a share of the lower Nyquist frequency, leaving room for the transition band. */
const ROLLOFF = 0.92

export interface Resampler {
  /** Returns the output that the input so far determines. Output sample 0 is input sample 0. */
  push(pcm: Float32Array): Float32Array
  /** Returns the rest of the output. */
  flush(): Float32Array
}

/** One Blackman-windowed sinc of `2 * radius` taps for each phase. */
function createKernels(cutoff: number, radius: number): Float32Array[] {
  return Array.from({ length: PHASE_COUNT }, (_, phase) =>
    Float32Array.from({ length: 2 * radius }, (_, tap) => {
      const distance = tap - (radius - 1) - phase / PHASE_COUNT
      const sinc =
        distance === 0 ? cutoff : Math.sin(Math.PI * cutoff * distance) / (Math.PI * distance)
      const angle = (Math.PI * distance) / radius
      return sinc * (0.42 + 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle))
    })
  )
}

export function createResampler(inputRate: number, outputRate: number): Resampler {
  if (inputRate === outputRate) return { push: (pcm) => pcm, flush: () => createSilence(0) }

  const cutoff = ROLLOFF * Math.min(1, outputRate / inputRate)
  const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoff)
  const kernels = createKernels(cutoff, radius)
  // The leading silence centers the first kernel on input sample 0.
  let history = createSilence(radius - 1)
  let discardedCount = 0
  let outputCount = 0

  function push(pcm: Float32Array): Float32Array {
    const input = concatSamples(history, pcm)
    const usableCount = discardedCount + countSamples(input) - (2 * radius - 1)
    const count = Math.max(0, Math.ceil((usableCount * outputRate) / inputRate) - outputCount)
    const output = createSilence(count)
    for (let index = 0; index < count; index++) {
      const position = Math.floor(((outputCount + index) * inputRate * PHASE_COUNT) / outputRate)
      const kernel = kernels[position % PHASE_COUNT]
      const offset = 2 * (Math.floor(position / PHASE_COUNT) - discardedCount)
      let left = 0
      let right = 0
      for (let tap = 0; tap < kernel.length; tap++) {
        left += kernel[tap] * input[offset + 2 * tap]
        right += kernel[tap] * input[offset + 2 * tap + 1]
      }
      output[2 * index] = left
      output[2 * index + 1] = right
    }
    outputCount += count
    const consumedCount = Math.max(0, usableCount - discardedCount)
    history = sliceSamples(input, consumedCount)
    discardedCount += consumedCount
    return output
  }

  return { push, flush: () => push(createSilence(radius)) }
}
