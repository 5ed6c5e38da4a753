import { type Draft, findClip } from '../draft/model'
import type { JoinMusic, JoinRequest } from '../services/joiner'

function getMusicRange(draft: Draft): Pick<JoinMusic, 'uri' | 'startMs' | 'endMs'> | null {
  const clip = findClip(draft, draft.audioClipId)
  if (draft.audioMode === 'clip' && clip) {
    return { uri: clip.sourceUri, startMs: clip.startMs, endMs: clip.endMs }
  }
  if (draft.audioMode === 'file' && draft.audioFileUri) {
    return { uri: draft.audioFileUri, startMs: draft.audioFileStartMs, endMs: null }
  }
  return null
}

/** Resolves the draft's audio mode and options. The joiner and the preview both play this request. */
export function createJoinRequest(draft: Draft): JoinRequest {
  const musicRange = getMusicRange(draft)
  const includesClipAudio = musicRange === null || draft.keepClipAudio
  return {
    clips: draft.clips.map((clip) => ({
      uri: clip.sourceUri,
      width: clip.width,
      height: clip.height,
      startMs: clip.startMs,
      endMs: clip.endMs,
      rotation: clip.rotation,
      isAudible: includesClipAudio && clip.hasAudio && !clip.isMuted
    })),
    music: musicRange && {
      ...musicRange,
      isLooping: draft.loopAudio,
      hasFadeOut: draft.fadeOutAudio,
      volume: draft.keepClipAudio ? draft.musicVolume : 1
    }
  }
}
