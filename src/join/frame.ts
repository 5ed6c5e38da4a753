import { type Draft, type DraftClip, isProbed } from '../draft/model'
import { fitSize, getFrameSize, rotateSize, type Size } from '../lib/geometry'

/** Bars that cover less of an edge than this come from rounding and are not visible. */
const MIN_BAR_FRACTION = 0.02

/** A frame with less than this fraction of a later clip's pixels visibly loses detail. */
const MIN_PIXEL_FRACTION = 0.5

export type FrameShape = 'Landscape' | 'Portrait' | 'Square'

function getClipFrame(clip: DraftClip): Size {
  return getFrameSize(rotateSize(clip, clip.rotation))
}

function countPixels({ width, height }: Size): number {
  return width * height
}

/** The output frame, or null when the draft is empty or its first clip has no known size. */
export function getDraftFrame({ clips }: Draft): Size | null {
  return clips.length > 0 && isProbed(clips[0]) ? getClipFrame(clips[0]) : null
}

export function getFrameShape({ width, height }: Size): FrameShape {
  if (width === height) return 'Square'
  return width > height ? 'Landscape' : 'Portrait'
}

export function isLetterboxed(clip: DraftClip, frame: Size): boolean {
  if (!isProbed(clip)) return false
  const fitted = fitSize(rotateSize(clip, clip.rotation), frame)
  return countPixels(fitted) < countPixels(frame) * (1 - MIN_BAR_FRACTION)
}

/** True when `frame` is much smaller than the frame that `clip` would give as the first clip. */
export function isDownscaled(clip: DraftClip, frame: Size): boolean {
  return isProbed(clip) && countPixels(frame) < countPixels(getClipFrame(clip)) * MIN_PIXEL_FRACTION
}
