import { buildDraft } from '../../test/storage/support/buildDraft'
import { getDraftFrame, isDownscaled, isLetterboxed } from './frame'

test.each([
  [
    { width: 3840, height: 2160 },
    { width: 1920, height: 1080 }
  ],
  [
    { width: 1179, height: 2556 },
    { width: 884, height: 1920 }
  ],
  [
    { width: 161, height: 121 },
    { width: 160, height: 120 }
  ],
  [{ rotation: 90 }, { width: 1080, height: 1920 }],
  [{ width: 0, height: 0 }, null]
])('the first clip %j gives the frame %j', (firstClip, expected) => {
  expect(getDraftFrame(buildDraft(firstClip, {}))).toEqual(expected)
})

test.each([
  [{ width: 854, height: 480 }, false],
  [{ width: 640, height: 480 }, true],
  [{ rotation: 90 }, true],
  [{ rotation: 180 }, false]
])('isLetterboxed for the clip %j in a 16:9 frame is %s', (clip, expected) => {
  expect(isLetterboxed(buildDraft(clip).clips[0], { width: 1920, height: 1080 })).toBe(expected)
})

test.each([
  [{ width: 640, height: 360 }, true],
  [{ width: 1080, height: 1920 }, false],
  [{ width: 1920, height: 1080 }, false]
])('isDownscaled for a 4K clip in the frame %j is %s', (frame, expected) => {
  expect(isDownscaled(buildDraft({ width: 3840, height: 2160 }).clips[0], frame)).toBe(expected)
})
