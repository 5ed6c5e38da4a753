import { setEditList } from '../../media/editMp4'
import { editFile, generateWithFfmpeg } from '../../media/fixtureCache'
import { generateVideo } from '../../media/generate'
import type { VideoOptions } from '../../media/generate'
import { measureAudio, readSamples } from '../../media/inspect'
import type { TimeRange } from '../../media/inspect'
import { expect, readFrequencies, test } from './fixtures'

// The joiner copies AAC only out of MP4 and MOV, so most of these sources are Matroska.

const TWO_TONES = { frequency: [400, 800] }

for (const sampleRate of [8000, 22050, 48000, 96000]) {
  test(`${sampleRate} Hz keeps its waveform and timing`, async ({ renderClip }) => {
    const path = generateVideo({
      container: 'mov',
      tone: { sampleRate },
      outputArgs: ['-c:a', 'pcm_s16le']
    })
    const samples = readSamples(await renderClip({ path, startMs: 510 }), [0, 1.4])
    const errors = samples.map((sample, index) =>
      Math.abs(sample - 0.5 * Math.sin(2 * Math.PI * 440 * (0.51 + index / 48000)))
    )

    expect(Math.max(...errors.subarray(2400))).toBeLessThan(0.04)
  })
}

test('the boundaries between separately encoded chunks do not click', async ({ renderClip }) => {
  const path = generateVideo({
    durationSeconds: 12,
    container: 'mov',
    outputArgs: ['-c:a', 'pcm_s16le']
  })
  const samples = readSamples(await renderClip({ path }), [1, 11.9])
  const maxError = samples.reduce(
    (max, sample, index) =>
      Math.max(max, Math.abs(sample - 0.5 * Math.sin((2 * Math.PI * 440 * index) / 48000))),
    0
  )

  expect(maxError).toBeLessThan(0.006)
})

test('a tone above the output band is removed, not aliased', async ({ renderClip }) => {
  const tone = { sampleRate: 96000, frequency: 40000 }
  const path = generateVideo({ container: 'mov', tone, outputArgs: ['-c:a', 'pcm_s16le'] })

  expect(measureAudio(await renderClip({ path }), [0.2, 1.8]).amplitude).toBeLessThan(0.001)
})

for (const codec of ['aac', 'libmp3lame', 'libopus', 'libvorbis', 'ac3']) {
  test(`${codec} audio is trimmed with its video`, async ({ renderClip }) => {
    const path = generateVideo({ container: 'mkv', tone: TWO_TONES, outputArgs: ['-c:a', codec] })
    const output = await renderClip({ path, startMs: 500 })

    expect(readFrequencies(output, [0.42, 0.47], [0.53, 0.58])).toEqual([400, 800])
  })
}

test('HE-AAC keeps its pitch', async ({ renderClip }) => {
  // FFmpeg cannot encode HE-AAC, so a 24 kHz AAC-LC stream is declared as its core.
  const [lowComplexityConfig, highEfficiencyConfig] = ['131056e500', '2b11880000']
  const path = editFile(generateVideo({ tone: { ...TWO_TONES, sampleRate: 24000 } }), (bytes) => {
    bytes.write(highEfficiencyConfig, bytes.indexOf(lowComplexityConfig, 0, 'hex'), 'hex')
    return bytes
  })

  expect(readFrequencies(await renderClip({ path }), [0.9, 0.95], [1.05, 1.1])).toEqual([400, 800])
})

for (const channelCount of [1, 6]) {
  test(`${channelCount} channels reach both sides at their level`, async ({ renderClip }) => {
    const output = await renderClip({
      path: generateVideo({ container: 'mkv', tone: { channelCount } })
    })

    expect(measureAudio(output, [0.5, 1.5], 0).amplitude).toBeCloseTo(0.5, 1)
    expect(measureAudio(output, [0.5, 1.5], 1).amplitude).toBeCloseTo(0.5, 1)
  })
}

test('stereo channels stay apart', async ({ renderClip }) => {
  const output = await renderClip({
    path: generateVideo({ container: 'mkv', outputArgs: ['-af', 'pan=stereo|c0=c0'] })
  })

  expect(measureAudio(output, [0.5, 1.5], 0).amplitude).toBeCloseTo(0.5, 1)
  expect(measureAudio(output, [0.5, 1.5], 1).amplitude).toBeCloseTo(0, 2)
})

/** The expected frequency in each half second of the output, whose last one is the trailer. */
const TIMELINES: [string, VideoOptions, number[]][] = [
  ['ends early', { tone: { frequency: 400, durationSeconds: 1 } }, [400, 400, 0, 0, 0]],
  ['outlasts the video', { tone: { frequency: 400, durationSeconds: 3 } }, [400, 400, 400, 400, 0]],
  [
    'starts late',
    { tone: TWO_TONES, outputArgs: ['-af', 'asetpts=PTS+0.5/TB'] },
    [0, 400, 400, 800, 0]
  ],
  [
    'has a gap',
    { tone: TWO_TONES, outputArgs: ['-af', "aselect='not(between(t,0.5,1))'"] },
    [400, 0, 800, 800, 0]
  ]
]

for (const [name, options, expected] of TIMELINES) {
  test(`audio that ${name} stays in sync`, async ({ renderClip }) => {
    const output = await renderClip({ path: generateVideo({ ...options, container: 'mkv' }) })
    const ranges = expected.map((_, index): TimeRange => [index / 2 + 0.1, index / 2 + 0.4])

    expect(readFrequencies(output, ...ranges)).toEqual(expected)
  })
}

test('audio that an edit list hides stays hidden', async ({ join }) => {
  const video = generateVideo({ tone: { frequency: [400, 600, 800, 1000] } })
  const path = setEditList(generateWithFfmpeg(['-i', video, '-vn', '-c', 'copy'], 'mp4'), [
    [0.5, 1],
    [1.5, 2]
  ])
  const output = await join({
    clips: [{ path: video }, { path: video }],
    audio: { mode: 'file', path }
  })

  expect(readFrequencies(output, [0.1, 0.4], [0.6, 0.9], [1.1, 1.4])).toEqual([600, 1000, 0])
})
