import type { AudioInfo, VideoInfo } from '../../src/services/joiner'

/** The JSON content of a fake media file, which the joiner stand-in reads when it probes. */
export type FakeMedia =
  { kind: 'video'; info: VideoInfo } | { kind: 'audio'; info: AudioInfo } | { kind: 'unsupported' }

export interface FakeFile {
  name: string | null
  content: string
}

interface FileName {
  name?: string | null
}

const DEFAULT_VIDEO: VideoInfo = { durationMs: 10_000, width: 1920, height: 1080, hasAudio: true }

function createFakeFile(name: string | null, media: FakeMedia): FakeFile {
  return { name, content: JSON.stringify(media) }
}

/** Defaults to 10 seconds of 1920 × 1080 with audio. */
export function createFakeVideo({
  name = 'clip.mp4',
  ...info
}: Partial<VideoInfo> & FileName = {}): FakeFile {
  return createFakeFile(name, { kind: 'video', info: { ...DEFAULT_VIDEO, ...info } })
}

export function createFakeMp3({
  name = 'song.mp3',
  durationMs = 20_000
}: Partial<AudioInfo> & FileName = {}): FakeFile {
  return createFakeFile(name, { kind: 'audio', info: { durationMs } })
}

/** `probe` rejects it with `source_unsupported`. */
export function createUnsupportedVideo({ name = 'prores.mov' }: FileName = {}): FakeFile {
  return createFakeFile(name, { kind: 'unsupported' })
}

/** `probe` rejects it with `source_unreadable`, and `probeAudio` with `audio_unsupported`. */
export function createCorruptFile({ name = 'corrupt.mp4' }: FileName = {}): FakeFile {
  return { name, content: 'corrupt' }
}
