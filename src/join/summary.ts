import { type Draft, getClipLabel, getTotalMs } from '../draft/model'
import { formatMegabytes } from '../lib/text'
import { formatDuration } from '../lib/time'
import { getDraftFrame, getFrameShape, isDownscaled } from './frame'

/** The output's duration, shape and estimated size, or null while its frame is unknown. */
export function describeOutput(draft: Draft, estimatedSizeBytes: number | null): string | null {
  const frame = getDraftFrame(draft)
  if (!frame) return null
  const parts = [formatDuration(getTotalMs(draft)), getFrameShape(frame)]
  if (estimatedSizeBytes !== null) parts.push(`about ${formatMegabytes(estimatedSizeBytes)}`)
  return parts.join(' · ')
}

/** The warning that the first clip downscales later ones, or null. It names the largest clip. */
export function describeDownscaling(draft: Draft): string | null {
  const frame = getDraftFrame(draft)
  if (!frame) return null
  const [largestClip] = draft.clips
    .filter((clip) => isDownscaled(clip, frame))
    .sort((first, second) => second.width * second.height - first.width * first.height)
  if (!largestClip) return null
  return `Clip 1 is small and will shrink the others. Move ${getClipLabel(largestClip)} to the top for a sharper video.`
}
