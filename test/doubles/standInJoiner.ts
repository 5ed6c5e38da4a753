import { getFrameSize, rotateSize } from '../../src/lib/geometry'
import { DiskFullError, type FileService } from '../../src/services/files'
import {
  JoinError,
  type JoinErrorCode,
  type Joiner,
  type JoinOptions,
  type JoinOutput,
  type JoinRequest,
  type ThumbnailOptions,
  type VideoInfo
} from '../../src/services/joiner'
import { createFakeVideo, type FakeMedia } from './fakeMedia'

const TICK_COUNT = 4
/** Queued failures and stalls take effect after this many ticks, at a progress of 0.5. */
const INTERRUPTION_TICK_COUNT = 2
const ESTIMATED_BYTES_PER_MS = 1000

export interface ThumbnailRequest extends ThumbnailOptions {
  uri: string
  timeMs: number
}

export interface JoinerCalls {
  requests: JoinRequest[]
  expectedRequests: (JoinRequest | null)[]
  thumbnails: ThumbnailRequest[]
  suspensionCount: number
  /** The `suspendIdleWork` calls that have not been released. */
  activeSuspensionCount: number
}

export interface StandInJoiner extends Joiner {
  calls: JoinerCalls
  /** The next join rejects halfway. */
  queueFailure(errorCode: JoinErrorCode, sourceUri?: string): void
  /** The next join stops halfway until it is cancelled, or until the returned function resumes it. */
  queueStall(): () => void
}

const getDurationMs = ({ clips }: JoinRequest): number =>
  clips.reduce((sum, clip) => sum + clip.endMs - clip.startMs, 0)

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve()
    else signal.addEventListener('abort', () => resolve())
  })
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new JoinError('cancelled', 'signal was aborted')
}

/** Ticks progress every `tickMs`, then writes a placeholder that `probe` accepts as a video. */
export function createStandInJoiner(files: FileService, tickMs = 1): StandInJoiner {
  const calls: JoinerCalls = {
    requests: [],
    expectedRequests: [],
    thumbnails: [],
    suspensionCount: 0,
    activeSuspensionCount: 0
  }
  const interruptions: (() => Promise<void>)[] = []
  let isJoining = false

  const readMedia = (uri: string): Promise<FakeMedia | null> =>
    files
      .readText(uri)
      .then((content) => JSON.parse(content))
      .catch(() => null)

  async function writeFile(uri: string, content: string): Promise<void> {
    try {
      await files.writeText(uri, content)
    } catch (error) {
      const errorCode = error instanceof DiskFullError ? 'no_space' : 'encoder_failed'
      throw new JoinError(errorCode, String(error))
    }
  }

  async function probe(uri: string): Promise<VideoInfo> {
    const media = await readMedia(uri)
    if (media?.kind === 'video') return media.info
    const errorCode = media?.kind === 'unsupported' ? 'source_unsupported' : 'source_unreadable'
    throw new JoinError(errorCode, `No decodable video track in ${uri}`, uri)
  }

  async function probeAudio(uri: string): Promise<{ durationMs: number }> {
    const media = await readMedia(uri)
    if (media?.kind === 'audio' || (media?.kind === 'video' && media.info.hasAudio)) {
      return { durationMs: media.info.durationMs }
    }
    throw new JoinError('audio_unsupported', `No decodable audio track in ${uri}`, uri)
  }

  async function writeOutput(request: JoinRequest, options: JoinOptions): Promise<JoinOutput> {
    const { outputUri, signal, onProgress } = options
    throwIfAborted(signal)
    for (const clip of request.clips) await probe(clip.uri)
    if (request.music) await probeAudio(request.music.uri)

    const interrupt = interruptions.shift()
    await writeFile(outputUri, 'partial output')
    for (let tickCount = 1; tickCount <= TICK_COUNT; tickCount++) {
      await new Promise((resolve) => setTimeout(resolve, tickMs))
      throwIfAborted(signal)
      onProgress(tickCount / TICK_COUNT)
      if (interrupt && tickCount === INTERRUPTION_TICK_COUNT) {
        await Promise.race([interrupt(), waitForAbort(signal)])
      }
      throwIfAborted(signal)
    }

    const [firstClip] = request.clips
    const frame = getFrameSize(rotateSize(firstClip, firstClip.rotation))
    const durationMs = getDurationMs(request)
    const { content } = createFakeVideo({ ...frame, durationMs })
    await writeFile(outputUri, content)
    return { uri: outputUri, ...frame, durationMs, sizeBytes: content.length }
  }

  return {
    probe,
    probeAudio,
    async thumbnail(uri, timeMs, options) {
      const thumbnailCount = calls.thumbnails.push({ uri, timeMs, ...options })
      const thumbnailUri = `${files.cacheDirectoryUri}/thumbnail-${thumbnailCount}.jpg`
      await probe(uri)
      await writeFile(thumbnailUri, `frame at ${timeMs} ms`)
      return thumbnailUri
    },
    estimateSizeBytes: async (request) => getDurationMs(request) * ESTIMATED_BYTES_PER_MS,
    async join(request, options) {
      if (isJoining) throw new JoinError('encoder_failed', 'Another join is running')
      calls.requests.push(request)
      isJoining = true
      try {
        return await writeOutput(request, options)
      } catch (error) {
        await files.delete(options.outputUri)
        throw error
      } finally {
        isJoining = false
      }
    },
    setExpectedRequest(request) {
      calls.expectedRequests.push(request)
    },
    suspendIdleWork() {
      let isReleased = false
      calls.suspensionCount++
      calls.activeSuspensionCount++
      return () => {
        if (!isReleased) calls.activeSuspensionCount--
        isReleased = true
      }
    },

    calls,
    queueFailure(errorCode, sourceUri) {
      const error = new JoinError(errorCode, `Queued ${errorCode} failure`, sourceUri)
      interruptions.push(() => Promise.reject(error))
    },
    queueStall() {
      let resumeJoin!: () => void
      const resumption = new Promise<void>((resolve) => (resumeJoin = resolve))
      interruptions.push(() => resumption)
      return resumeJoin
    }
  }
}
