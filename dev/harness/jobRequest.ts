import {
  addClips,
  selectClipAudio,
  setAudioFile,
  setAudioFileStart,
  setMusicOptions
} from '../../src/draft/edits'
import { createClip, createDraft } from '../../src/draft/model'
import type { Draft, DraftClip } from '../../src/draft/model'
import { createTrimSchema, getJoinBlocker } from '../../src/draft/rules'
import { createJoinRequest } from '../../src/join/request'
import type { Joiner, JoinRequest } from '../../src/services/joiner'
import type { Job } from './job'

/** The URI of each imported input, keyed by its path in the job. */
export type InputUris = Record<string, string>

async function probeClip(
  joiner: Joiner,
  job: Job,
  uris: InputUris,
  index: number
): Promise<DraftClip> {
  const { path, startMs = 0, endMs, muted = false, turn = 0 } = job.clips[index]
  const info = await joiner.probe(uris[path])
  const trim = createTrimSchema(info.durationMs).safeParse({
    startMs,
    endMs: endMs ?? info.durationMs
  })
  if (trim.error)
    throw new Error(`clips[${index}] has an invalid trim: ${trim.error.issues[0].message}`)
  const source = { id: String(index), sourceUri: uris[path], fileName: null, thumbnailUri: null }
  return { ...createClip(source, info), ...trim.data, isMuted: muted, rotation: turn }
}

async function selectSoundtrack(
  joiner: Joiner,
  { audio }: Job,
  uris: InputUris,
  draft: Draft
): Promise<Draft> {
  if (audio?.mode === 'clip') {
    const clip = draft.clips.at(audio.clip)
    if (!clip?.hasAudio) throw new Error(`audio.clip ${audio.clip} is not a clip with audio`)
    return selectClipAudio(draft, clip.id)
  }
  if (audio?.mode === 'file') {
    const uri = uris[audio.path]
    const { durationMs } = await joiner.probeAudio(uri)
    return setAudioFileStart(
      setAudioFile(draft, { uri, name: null, durationMs }),
      audio.startMs ?? 0
    )
  }
  return draft
}

/** Builds the draft that `job` describes with the app's own edits, and returns its request. */
export async function createJobRequest(
  joiner: Joiner,
  job: Job,
  uris: InputUris
): Promise<JoinRequest> {
  let draft = createDraft('job', new Date())
  for (const index of job.clips.keys()) {
    draft = addClips(draft, [await probeClip(joiner, job, uris, index)])
  }
  draft = setMusicOptions(await selectSoundtrack(joiner, job, uris, draft), {
    loopAudio: job.audio?.loop ?? draft.loopAudio,
    fadeOutAudio: job.audio?.fadeOut ?? draft.fadeOutAudio,
    keepClipAudio: job.audio?.keepClipAudio ?? draft.keepClipAudio,
    musicVolume: job.audio?.volume ?? draft.musicVolume
  })
  const blocker = getJoinBlocker(draft, {})
  if (blocker) throw new Error(blocker)
  return createJoinRequest(draft)
}
