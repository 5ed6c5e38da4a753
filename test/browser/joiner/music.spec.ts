import { generateMp3, generateVideo } from '../../media/generate'
import { inspectMedia, measureAudio, measureToneAmplitude } from '../../media/inspect'
import { expect, readFrequencies, test } from './fixtures'

/** Four seconds with a 440 Hz tone. */
function createClips(amplitude = 0.5): { path: string }[] {
  const path = generateVideo({ tone: { amplitude } })
  return [{ path }, { path }]
}

/** A high bitrate, at which the encoder does not lower the level. */
const MP3_OPTIONS = { sampleRate: 44100, outputArgs: ['-b:a', '320k'] }

test('music replaces the clip audio and is followed by silence', async ({ join }) => {
  const path = generateMp3({ frequency: 1000, durationSeconds: 1 })
  const output = await join({ clips: createClips(), audio: { mode: 'file', path } })

  expect(readFrequencies(output, [0, 0.95], [1.05, 4])).toEqual([1000, 0])
  expect(measureToneAmplitude(output, [0, 1], 440)).toBeLessThan(0.01)
})

test('long music is cut at the end of the video', async ({ join }) => {
  const path = generateMp3({ durationSeconds: 6 })
  const output = await join({ clips: createClips(), audio: { mode: 'file', path } })

  expect(inspectMedia(output).audio?.durationSeconds).toBeCloseTo(4, 1)
})

test('MP3 delay and padding do not add up in a loop', async ({ join }) => {
  // The loop holds a whole number of cycles, so any added sample would shift the phase.
  const path = generateMp3({ ...MP3_OPTIONS, frequency: 1000, durationSeconds: 0.5 })
  const output = await join({ clips: createClips(), audio: { mode: 'file', path, loop: true } })

  expect(measureToneAmplitude(output, [0, 4], 1000)).toBeCloseTo(0.5, 2)
})

test('a loop returns to the start point', async ({ join }) => {
  const path = generateMp3({ frequency: [300, 600, 900] })
  const output = await join({
    clips: createClips(),
    audio: { mode: 'file', path, loop: true, startMs: 1000 }
  })

  expect(readFrequencies(output, [0, 1], [1, 2], [2, 3], [3, 4])).toEqual([600, 900, 600, 900])
})

test("a clip's trimmed range loops as the soundtrack", async ({ join }) => {
  const path = generateVideo({ tone: { frequency: [300, 600, 900, 1200] } })
  const output = await join({
    clips: [{ path }, { path, startMs: 500, endMs: 1500 }],
    audio: { mode: 'clip', clip: 1, loop: true }
  })

  expect(readFrequencies(output, [0, 0.5], [0.5, 1], [2, 2.5], [2.5, 3])).toEqual([
    600, 900, 600, 900
  ])
})

test('the fade lowers the music linearly over the last two seconds', async ({ join }) => {
  const path = generateMp3({ ...MP3_OPTIONS, durationSeconds: 6 })
  const output = await join({ clips: createClips(), audio: { mode: 'file', path, fadeOut: true } })
  const gains = [1.9, 2.5, 3, 3.5, 3.95].map(
    (time) => measureAudio(output, [time - 0.05, time + 0.05]).amplitude / 0.5
  )

  expect(gains).toEqual([1, 0.75, 0.5, 0.25, 0.025].map((gain) => expect.closeTo(gain, 1)))
})

test('the music volume sets its level against the clip audio', async ({ join }) => {
  const path = generateMp3({ ...MP3_OPTIONS, frequency: 1000 })
  const output = await join({
    clips: createClips(),
    audio: { mode: 'file', path, keepClipAudio: true, volume: 0.25 }
  })

  expect(measureToneAmplitude(output, [0.5, 1.5], 440)).toBeCloseTo(0.4, 2)
  expect(measureToneAmplitude(output, [0.5, 1.5], 1000)).toBeCloseTo(0.1, 2)
})

test('loud music over loud clips does not clip', async ({ join }) => {
  const path = generateMp3({ ...MP3_OPTIONS, frequency: 1000, amplitude: 0.95 })
  const output = await join({
    clips: createClips(0.95),
    audio: { mode: 'file', path, keepClipAudio: true, volume: 1 }
  })

  expect(measureAudio(output, [0.1, 1.9]).peak).toBeCloseTo(0.95, 1)
})

test('a muted clip is silent between its neighbors', async ({ join }) => {
  const path = generateVideo({ tone: { frequency: 400 } })
  const output = await join({ clips: [{ path }, { path, muted: true }, { path }] })

  expect(readFrequencies(output, [0, 1.9], [2.1, 3.9], [4.1, 6])).toEqual([400, 0, 400])
})

test('clips without audio give a silent track', async ({ join }) => {
  const path = generateVideo({ tone: null })
  const output = await join({ clips: [{ path }, { path, startMs: 500 }] })

  expect(inspectMedia(output).audio?.durationSeconds).toBeCloseTo(3.5, 1)
  expect(measureAudio(output, [0, 3.5]).peak).toBe(0)
})
