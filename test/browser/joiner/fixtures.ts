import { test as base, expect } from '@playwright/test'
import { startHarness } from '../../../dev/harness/harness'
import type { Harness } from '../../../dev/harness/harness'
import type { Job } from '../../../dev/harness/job'
import { generateVideo } from '../../media/generate'
import { measureAudio } from '../../media/inspect'
import type { TimeRange } from '../../media/inspect'

type Clip = Job['clips'][number]

interface Fixtures {
  /** Expects `job` to succeed, and resolves with the output path. */
  join(job: Job): Promise<string>
  /** Joins `clip` and a silent blue half second whose frame rate forces a re-encode. */
  renderClip(clip: Clip): Promise<string>
}

/** The frames that `renderClip` appends. */
export const TRAILER_FRAME_COUNT = 15

export const test = base.extend<Fixtures, { harness: Harness }>({
  harness: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provide) => {
      const harness = await startHarness()
      await provide(harness)
      await harness.close()
    },
    { scope: 'worker' }
  ],
  join: ({ harness }, provide, testInfo) =>
    provide(async (job) => {
      const outputPath = testInfo.outputPath('output.mp4')
      expect(await harness.runJob(job, outputPath)).toEqual({ joinMs: expect.any(Number) })
      return outputPath
    }),
  renderClip: ({ join }, provide) =>
    provide((clip) => {
      const path = generateVideo({ durationSeconds: 0.5, frameRate: 10, color: 'blue', tone: null })
      return join({ clips: [clip, { path }] })
    })
})

/** The integers in [start, end). */
export function createRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, index) => start + index)
}

/** The tone in each range, rounded to 100 Hz, or 0 for silence. */
export function readFrequencies(output: string, ...ranges: TimeRange[]): number[] {
  return ranges.map((range) => {
    const { amplitude, frequency } = measureAudio(output, range)
    return amplitude < 0.01 ? 0 : 100 * Math.round(frequency / 100)
  })
}

export { expect }
