import {
  type Draft,
  type DraftClip,
  findClip,
  getClipLabel,
  type SourceProblems
} from '../draft/model'
import { describeSourceProblem } from '../draft/rules'
import { describeSoundtrack } from '../draft/soundtrack'
import { createJoinRequest } from './request'

/** The sentence about the first clip that cannot be played, or null when all can. */
export function describeUnplayableClip({ clips }: Draft, problems: SourceProblems): string | null {
  for (const clip of clips) {
    const problem = problems[clip.sourceUri]
    if (problem) return describeSourceProblem(getClipLabel(clip), problem)
  }
  return null
}

/** A short label for what the output's audio contains during `clip`. */
export function describeClipAudio(draft: Draft, clip: DraftClip): string {
  const { clips, music } = createJoinRequest(draft)
  const { isAudible } = clips[clip.order]
  if (!music) {
    if (isAudible) return 'Original audio'
    return clip.isMuted ? 'Muted' : 'No sound'
  }
  const audioClip = findClip(draft, draft.audioClipId)
  const musicName = audioClip ? `${getClipLabel(audioClip)} audio` : describeSoundtrack(draft)
  return isAudible ? `Original + ${musicName}` : musicName
}
