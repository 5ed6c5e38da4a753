import { buildDraft } from '../../test/storage/support/buildDraft'
import { selectOriginalAudio, setAudioFile } from './edits'
import { canPreview, createTrimSchema, getJoinBlocker } from './rules'

test.each([
  [0, 10_000, undefined],
  [1000, 1500, undefined],
  [1000, 1499, 'endMs'],
  [2000, 1000, 'endMs'],
  [0, 10_001, 'endMs'],
  [-1, 1000, 'startMs'],
  [10_000, 10_000, 'startMs']
])('the trim %d–%d of a 10 s clip has the invalid field %s', (startMs, endMs, expected) => {
  expect(createTrimSchema(10_000).safeParse({ startMs, endMs }).error?.issues[0].path[0]).toBe(
    expected
  )
})

const draftWithMp3 = setAudioFile(buildDraft({}, {}), { uri: 'a.mp3', name: null, durationMs: 900 })

describe('getJoinBlocker', () => {
  test('requires two clips', () => {
    expect(getJoinBlocker(buildDraft({}), {})).toBe('Add at least 2 videos')
  })

  test('accepts exactly 30 minutes', () => {
    expect(getJoinBlocker(buildDraft({ durationMs: 1_790_000 }, {}), {})).toBeNull()
  })

  test('says how much to trim above 30 minutes', () => {
    expect(getJoinBlocker(buildDraft({ durationMs: 1_790_001 }, {}), {})).toMatch('Trim 00:01 more')
  })

  test('accepts an hour-long source whose trim fits', () => {
    expect(getJoinBlocker(buildDraft({ durationMs: 3_600_000, endMs: 60_000 }, {}), {})).toBeNull()
  })

  test('names a clip with a problem', () => {
    expect(getJoinBlocker(buildDraft({}, {}), { 'b.mp4': 'missing' })).toMatch('Clip 2 is missing')
  })

  test('blocks on a missing MP3', () => {
    expect(getJoinBlocker(draftWithMp3, { 'a.mp3': 'missing' })).toMatch('MP3 file is missing')
  })

  test('ignores a missing MP3 that is not selected', () => {
    expect(getJoinBlocker(selectOriginalAudio(draftWithMp3), { 'a.mp3': 'missing' })).toBeNull()
  })
})

test.each([
  ['no clips', false, buildDraft(), {}],
  ['one clip', true, buildDraft({}), {}],
  ['more than 30 minutes', true, buildDraft({ durationMs: 3_600_000 }, {}), {}],
  ['a missing clip', false, buildDraft({}, {}), { 'b.mp4': 'missing' }],
  ['a missing MP3', false, draftWithMp3, { 'a.mp3': 'missing' }]
] as const)('canPreview with %s is %s', (_description, expected, draft, problems) => {
  expect(canPreview(draft, problems)).toBe(expected)
})
