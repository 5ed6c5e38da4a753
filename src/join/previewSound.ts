import { type Draft, type DraftClip, findClip } from '../draft/model'
import { createJoinRequest } from './request'

/** A short label for what the output's audio contains during `clip`. */
export function describeClipSound(draft: Draft, clip: DraftClip): string {
  const { clips, music } = createJoinRequest(draft)
  const { isAudible } = clips[clip.order]
  if (!music) {
    if (isAudible) return 'Original audio'
    return clip.isMuted ? 'Muted' : 'No sound'
  }
  const audioClip = findClip(draft, draft.audioClipId)
  const musicName = audioClip
    ? `Audio of clip ${audioClip.order + 1}`
    : (draft.audioFileName ?? 'MP3 file')
  return isAudible ? `Clip sound + ${musicName}` : musicName
}
