const FADE_OUT_SECONDS = 2

/** Linear gains that sum to at most 1. */
export interface MixGains {
  clipGain: number
  musicGain: number
}

interface MusicEnvelopeOptions {
  sampleRate: number
  outputSampleCount: number
  /** The samples of one loop for which the source has audio. */
  audibleSampleCount: number
  isLooping: boolean
  hasFadeOut: boolean
}

export interface MusicEnvelope {
  /** The music is silent after this many output samples. */
  sampleCount: number
  /** The gain falls linearly to 0 over this many samples before `sampleCount`. May be 0. */
  fadeOutSampleCount: number
}

export function getMixGains(musicVolume: number, clips: { isAudible: boolean }[]): MixGains {
  if (!clips.some((clip) => clip.isAudible)) return { clipGain: 0, musicGain: musicVolume }
  // Scales the ratio 1 : volume to a sum of 1. The clips never fall below the music or below 0.5.
  const clipGain = 1 / (1 + musicVolume)
  return { clipGain, musicGain: 1 - clipGain }
}

export function getMusicEnvelope(options: MusicEnvelopeOptions): MusicEnvelope {
  const { sampleRate, outputSampleCount, audibleSampleCount, isLooping, hasFadeOut } = options
  const sampleCount = isLooping
    ? outputSampleCount
    : Math.min(outputSampleCount, audibleSampleCount)
  const fadeOutSampleCount = Math.min(FADE_OUT_SECONDS * sampleRate, Math.floor(sampleCount / 2))
  return { sampleCount, fadeOutSampleCount: hasFadeOut ? fadeOutSampleCount : 0 }
}
