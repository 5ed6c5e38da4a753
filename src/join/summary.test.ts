import { buildDraft } from '../../test/storage/support/buildDraft'
import { describeDownscaling, describeOutput } from './summary'

const SMALL_SIZE = { width: 640, height: 360 }

describe('describeOutput', () => {
  test('gives the trimmed duration, the shape and the size', () => {
    const draft = buildDraft({ rotation: 90 }, { startMs: 5000 })

    expect(describeOutput(draft, 12_300_000)).toBe('00:15 · Portrait · about 12.3 MB')
  })

  test('omits an unknown size', () => {
    expect(describeOutput(buildDraft({}), null)).toBe('00:10 · Landscape')
  })

  test('is null for an empty draft', () => {
    expect(describeOutput(buildDraft(), null)).toBeNull()
  })
})

describe('describeDownscaling', () => {
  test('names the largest clip after a small first clip', () => {
    const draft = buildDraft(SMALL_SIZE, { width: 1280, height: 720 }, {})

    expect(describeDownscaling(draft)).toMatch('Move Clip 3 to the top')
  })

  test('is null when the small clip is not the first', () => {
    expect(describeDownscaling(buildDraft({}, SMALL_SIZE))).toBeNull()
  })
})
