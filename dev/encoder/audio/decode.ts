import { AudioSampleSink } from 'mediabunny'
import type { InputAudioTrack } from 'mediabunny'
import { US_PER_SECOND, usToCount } from '../../../modules/joiner/src/units'
import { toPresentationTimeUs, toTrackTimeUs } from '../source/editSpans'
import type { EditSpan } from '../source/editSpans'
import { assertDecodable } from '../source/source'
import type { Source } from '../source/source'
import { createResampler } from './resampler'
import type { Resampler } from './resampler'
import { countSamples, createSilence, mixToStereo, sliceSamples } from './stereo'

/** Audio may drift this far from its timestamps unnoticed. Correcting it inserts an audible gap. */
const MAX_DRIFT_SECONDS = 0.05
/** Decoded on both sides of a range, to fill the resampler's filter. */
const MARGIN_SECONDS = 0.01
const SILENCE_BLOCK_SAMPLE_COUNT = 48_000

/** `sampleCount` samples at `sampleRate`, from `startUs` on a source's presentation timeline. */
export interface AudioRange {
  startUs: number
  sampleCount: number
  sampleRate: number
}

interface Block {
  /** Of the first sample, relative to the start of the range. May be negative. */
  index: number
  pcm: Float32Array
}

/** Decoded audio with one sample rate and no gap. */
interface Run {
  sampleRate: number
  resampler: Resampler
  nextTimestamp: number
  nextIndex: number
}

export function* generateSilence(sampleCount: number): Generator<Float32Array> {
  for (let index = 0; index < sampleCount; index += SILENCE_BLOCK_SAMPLE_COUNT) {
    yield createSilence(Math.min(SILENCE_BLOCK_SAMPLE_COUNT, sampleCount - index))
  }
}

function appendBlock(run: Run, pcm: Float32Array): Block {
  const index = run.nextIndex
  run.nextIndex += countSamples(pcm)
  return { index, pcm }
}

/** Yields blocks that cover the part of `range` inside `span`. They may overlap or leave gaps. */
async function* decodeSpan(
  track: InputAudioTrack,
  span: EditSpan,
  range: AudioRange
): AsyncGenerator<Block> {
  const rangeEndUs = range.startUs + (range.sampleCount * US_PER_SECOND) / range.sampleRate
  const samples = new AudioSampleSink(track).samples(
    toTrackTimeUs(span, Math.max(span.startUs, range.startUs)) / US_PER_SECOND - MARGIN_SECONDS,
    toTrackTimeUs(span, Math.min(span.endUs, rangeEndUs)) / US_PER_SECOND + MARGIN_SECONDS
  )
  let run: Run | undefined
  for await (using sample of samples) {
    const { sampleRate, timestamp } = sample
    if (
      run?.sampleRate !== sampleRate ||
      Math.abs(timestamp - run.nextTimestamp) > MAX_DRIFT_SECONDS
    ) {
      if (run) yield appendBlock(run, run.resampler.flush())
      const timeUs = toPresentationTimeUs(span, timestamp * US_PER_SECOND)
      run = {
        sampleRate,
        resampler: createResampler(Math.round(sampleRate * span.rate), range.sampleRate),
        nextTimestamp: timestamp,
        nextIndex: usToCount(timeUs - range.startUs, range.sampleRate)
      }
    }
    run.nextTimestamp += sample.duration
    yield appendBlock(run, run.resampler.push(mixToStereo(sample)))
  }
  if (run) yield appendBlock(run, run.resampler.flush())
}

/** Yields exactly `range.sampleCount` samples, which are silent where the source has no audio. */
export async function* decodeRange(
  source: Source,
  range: AudioRange
): AsyncGenerator<Float32Array> {
  if (!source.audio) return yield* generateSilence(range.sampleCount)
  const { track, spans } = source.audio
  assertDecodable(source.uri, source.audio)

  const toIndex = (timeUs: number): number => usToCount(timeUs - range.startUs, range.sampleRate)
  let nextIndex = 0
  for (const span of spans) {
    const spanStart = Math.max(0, toIndex(span.startUs))
    const spanEnd = Math.min(range.sampleCount, toIndex(span.endUs))
    if (spanStart >= spanEnd || span.rate <= 0) continue
    for await (const { index, pcm } of decodeSpan(track, span, range)) {
      const start = Math.max(index, spanStart, nextIndex)
      const end = Math.min(index + countSamples(pcm), spanEnd)
      if (start >= end) continue
      yield* generateSilence(start - nextIndex)
      yield sliceSamples(pcm, start - index, end - index)
      nextIndex = end
    }
  }
  yield* generateSilence(range.sampleCount - nextIndex)
}
