import { getMixGains, getMusicEnvelope } from './audioMix'

const OPTIONS = {
  sampleRate: 100,
  outputSampleCount: 6000,
  audibleSampleCount: 2000,
  isLooping: false,
  hasFadeOut: true
}

describe('getMixGains', () => {
  it('applies the volume to the music when no clip is audible', () => {
    expect(getMixGains(0.25, [{ isAudible: false }])).toEqual({ clipGain: 0, musicGain: 0.25 })
  })

  it('scales the ratio of clips to music to a sum of 1', () => {
    const gains = getMixGains(0.25, [{ isAudible: false }, { isAudible: true }])
    expect(gains).toEqual({ clipGain: 0.8, musicGain: expect.closeTo(0.2) })
  })
})

describe('getMusicEnvelope', () => {
  it.each([
    ['ends with music that is shorter than the output', {}, 2000, 200],
    ['ends with the output when the music loops', { isLooping: true }, 6000, 200],
    ['ends with an output that is shorter than the music', { outputSampleCount: 900 }, 900, 200],
    ['fades over at most half of the music', { audibleSampleCount: 101 }, 101, 50],
    ['has no fade unless requested', { hasFadeOut: false }, 2000, 0]
  ])('%s', (_, overrides, sampleCount, fadeOutSampleCount) => {
    expect(getMusicEnvelope({ ...OPTIONS, ...overrides })).toEqual({
      sampleCount,
      fadeOutSampleCount
    })
  })
})
