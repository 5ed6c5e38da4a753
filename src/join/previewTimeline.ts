import { getTrimmedMs } from '../draft/model'
import { getMixGains, getMusicEnvelope } from '../lib/audioMix'
import { clamp, type TimeRange } from '../lib/track'
import type { JoinClip, JoinMusic, JoinRequest } from '../services/joiner'

/** At this rate, the sample counts of a music envelope are milliseconds. */
const MILLISECOND_SAMPLE_RATE = 1000

export interface SourcePosition {
  clipIndex: number
  sourceMs: number
}

/** What the music player must play at one position of the output. */
export interface MusicCue {
  loopIndex: number
  sourceMs: number
  gain: number
}

/** Where the clip at `clipIndex` starts in the output. */
export function getOutputStartMs(clips: JoinClip[], clipIndex: number): number {
  return clips.slice(0, clipIndex).reduce((totalMs, clip) => totalMs + getTrimmedMs(clip), 0)
}

export function getOutputDurationMs(clips: JoinClip[]): number {
  return getOutputStartMs(clips, clips.length)
}

/** The boundary between two clips belongs to the later one. `clips` must not be empty. */
export function getSourcePosition(clips: JoinClip[], outputMs: number): SourcePosition {
  let clipIndex = clips.length - 1
  while (clipIndex > 0 && getOutputStartMs(clips, clipIndex) > outputMs) clipIndex--
  const { startMs, endMs } = clips[clipIndex]
  const sourceMs = startMs + outputMs - getOutputStartMs(clips, clipIndex)
  return { clipIndex, sourceMs: clamp(sourceMs, startMs, endMs) }
}

export function getOutputMs(clips: JoinClip[], { clipIndex, sourceMs }: SourcePosition): number {
  return getOutputStartMs(clips, clipIndex) + sourceMs - clips[clipIndex].startMs
}

export function getClipGain({ clips, music }: JoinRequest): number {
  return getMixGains(music?.volume ?? 0, clips).clipGain
}

/** One loop of the music. `trackEndMs` is where the audio track of its source ends. */
export function getLoopRange(music: JoinMusic, trackEndMs: number): TimeRange {
  return { startMs: music.startMs, endMs: music.endMs ?? trackEndMs }
}

/** Returns null where the music is silent. */
export function getMusicCue(
  { clips, music }: JoinRequest,
  trackEndMs: number,
  outputMs: number
): MusicCue | null {
  if (!music) return null
  const loop = getLoopRange(music, trackEndMs)
  const loopMs = getTrimmedMs(loop)
  const audibleMs = Math.min(loop.endMs, trackEndMs) - loop.startMs
  const { sampleCount: musicEndMs, fadeOutSampleCount: fadeOutMs } = getMusicEnvelope({
    sampleRate: MILLISECOND_SAMPLE_RATE,
    outputSampleCount: getOutputDurationMs(clips),
    audibleSampleCount: audibleMs,
    isLooping: music.isLooping,
    hasFadeOut: music.hasFadeOut
  })
  const remainingMs = musicEndMs - outputMs
  if (audibleMs <= 0 || remainingMs <= 0 || outputMs % loopMs >= audibleMs) return null

  const fadeGain = remainingMs < fadeOutMs ? remainingMs / fadeOutMs : 1
  return {
    loopIndex: Math.floor(outputMs / loopMs),
    sourceMs: loop.startMs + (outputMs % loopMs),
    gain: getMixGains(music.volume, clips).musicGain * fadeGain
  }
}
