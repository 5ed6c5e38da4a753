import type { Rotation, Size } from '../lib/geometry'
import { DiskFullError } from './files'

export const JOIN_ERROR_CODES = [
  /** The video is missing, damaged or has no video track. */
  'source_unreadable',
  /** This device has no decoder for the video. */
  'source_unsupported',
  /** The music file is missing or cannot be decoded. */
  'audio_unsupported',
  'no_space',
  'cancelled',
  'backgrounded',
  'encoder_failed'
] as const

export type JoinErrorCode = (typeof JOIN_ERROR_CODES)[number]

export class JoinError extends Error {
  override readonly name = 'JoinError'
  readonly errorCode: JoinErrorCode
  /** The input that caused the error, when known. */
  readonly sourceUri: string | null

  constructor(errorCode: JoinErrorCode, message: string, sourceUri: string | null = null) {
    super(message)
    this.errorCode = errorCode
    this.sourceUri = sourceUri
  }
}

/** Gives an error of any other type `defaultCode` and `sourceUri`. */
export function toJoinError(
  error: unknown,
  defaultCode: JoinErrorCode = 'encoder_failed',
  sourceUri: string | null = null
): JoinError {
  if (error instanceof JoinError) return error
  if (error instanceof DiskFullError) return new JoinError('no_space', error.message)
  const message = error instanceof Error ? error.message : String(error)
  return new JoinError(defaultCode, message, sourceUri)
}

/** `width` and `height` are the display size: rotation and pixel aspect ratio applied. */
export interface VideoInfo extends Size {
  /** Where the video track ends, rounded down. */
  durationMs: number
  hasAudio: boolean
}

export interface AudioInfo {
  /** Rounded down. */
  durationMs: number
}

export interface JoinClip {
  uri: string
  /** The source's display size, before `rotation`. */
  width: number
  height: number
  startMs: number
  endMs: number
  /** Applied on top of the rotation stored in the file. */
  rotation: Rotation
  /** False gives silence for this clip. Must be false when the source has no audio track. */
  isAudible: boolean
}

/** Audio that plays from the start of the output, mixed with the audible clips. */
export interface JoinMusic {
  /** An MP3, or the `uri` of one of the clips. */
  uri: string
  startMs: number
  /** Null for the exact end of the file, which a millisecond value would round in every loop. */
  endMs: number | null
  isLooping: boolean
  hasFadeOut: boolean
  /** Linear gain from 0 to 1. */
  volume: number
}

export interface JoinRequest {
  clips: JoinClip[]
  music: JoinMusic | null
}

export interface JoinOptions {
  /** Its directory must exist. */
  outputUri: string
  /** Aborting rejects the join with `cancelled`, after the partial output is deleted. */
  signal: AbortSignal
  /** `progress` rises from 0 to 1 and never falls. */
  onProgress(progress: number): void
}

/** Measured on the verified output file. */
export interface JoinOutput extends Size {
  uri: string
  durationMs: number
  sizeBytes: number
}

export interface ThumbnailOptions {
  /** The longer edge in pixels. Defaults to 320. */
  maxEdge?: number
  /** How far from `timeMs` the frame may be; a keyframe in range is faster. Defaults to 0. */
  toleranceMs?: number
}

/** Every rejection is a `JoinError`. */
export interface Joiner {
  /** Rejects when the file cannot be joined on this device. */
  probe(uri: string): Promise<VideoInfo>
  probeAudio(uri: string): Promise<AudioInfo>
  /** Resolves with the URI of a new upright JPEG in the cache, which the caller moves or deletes. */
  thumbnail(uri: string, timeMs: number, options?: ThumbnailOptions): Promise<string>
  /** The expected size of the output of `request`. */
  estimateSizeBytes(request: JoinRequest): Promise<number>
  /** One join runs at a time. A rejection leaves no file at `outputUri`. */
  join(request: JoinRequest, options: JoinOptions): Promise<JoinOutput>
  /** Names the request that `join` is likely to get next, or null when there is none. */
  setExpectedRequest(request: JoinRequest | null): void
  /** Frees the decoders for playback or scrubbing until the returned function is called. */
  suspendIdleWork(): () => void
}
