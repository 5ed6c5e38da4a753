import type { AudioPlan, MusicPlan } from '../../../modules/joiner/src/plan.types'
import { readSource } from '../source/source'
import type { Source } from '../source/source'
import { decodeRange, generateSilence } from './decode'
import { CHANNEL_COUNT, createSilence } from './stereo'

/** A loop up to this long is decoded once and kept, which takes 23 MB at 48 kHz. */
const MAX_CACHED_LOOP_SECONDS = 60

/** Resolves with the next `sampleCount` samples, silent past the end. Calls must not overlap. */
export type PcmReader = (sampleCount: number) => Promise<Float32Array>

function createPcmReader(blocks: AsyncIterator<Float32Array>): PcmReader {
  let block = createSilence(0)
  return async (sampleCount) => {
    const pcm = createSilence(sampleCount)
    let offset = 0
    while (offset < pcm.length) {
      if (block.length === 0) {
        const next = await blocks.next()
        if (next.done) break
        block = next.value
      }
      const length = Math.min(block.length, pcm.length - offset)
      pcm.set(block.subarray(0, length), offset)
      block = block.subarray(length)
      offset += length
    }
    return pcm
  }
}

async function* decodeSegments({ segments, sampleRate }: AudioPlan): AsyncGenerator<Float32Array> {
  for (const { uri, startUs, sampleCount } of segments) {
    if (uri === null) yield* generateSilence(sampleCount)
    else
      yield* readSource(uri, (source) => decodeRange(source, { startUs, sampleCount, sampleRate }))
  }
}

/** Yields whole loops until they cover `music.sampleCount`. */
async function* decodeLoops(
  source: Source,
  music: MusicPlan,
  sampleRate: number
): AsyncGenerator<Float32Array> {
  const sampleCount = Math.min(music.loopSampleCount, music.sampleCount)
  const range = { startUs: music.startUs, sampleCount, sampleRate }
  const loopCount = Math.ceil(music.sampleCount / sampleCount)
  const isCacheable = loopCount > 1 && sampleCount <= MAX_CACHED_LOOP_SECONDS * sampleRate
  const cachedLoop = isCacheable ? await Array.fromAsync(decodeRange(source, range)) : null
  for (let loop = 0; loop < loopCount; loop++) yield* cachedLoop ?? decodeRange(source, range)
}

function getMusicGain({ gain, sampleCount, fadeOutSampleCount }: MusicPlan, index: number): number {
  const remainingCount = sampleCount - index
  if (remainingCount <= 0) return 0
  return remainingCount < fadeOutSampleCount ? (gain * remainingCount) / fadeOutSampleCount : gain
}

/** Reads the output audio of `plan` from its start. */
export function createMixer(plan: AudioPlan): PcmReader {
  const { music, segmentGain, sampleRate } = plan
  const readSegments = createPcmReader(decodeSegments(plan))
  const readMusic =
    music &&
    createPcmReader(readSource(music.uri, (source) => decodeLoops(source, music, sampleRate)))
  let firstIndex = 0

  return async (sampleCount) => {
    const [pcm, musicPcm] = await Promise.all([readSegments(sampleCount), readMusic?.(sampleCount)])
    for (let offset = 0; offset < pcm.length; offset++) {
      pcm[offset] *= segmentGain
      if (music && musicPcm) {
        const index = firstIndex + Math.floor(offset / CHANNEL_COUNT)
        pcm[offset] += getMusicGain(music, index) * musicPcm[offset]
      }
    }
    firstIndex += sampleCount
    return pcm
  }
}
