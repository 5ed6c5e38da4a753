import type { VideoPlayer, VideoPlayerStatus } from 'expo-video'
import { BaseStore } from '../../lib/store'
import type { TimeRange } from '../../lib/track'
import {
  createPlaybackState,
  TIME_UPDATE_INTERVAL_MS,
  type Playback,
  type PlaybackState
} from './playback'

/** Playback stops at the time update that is nearest to the end of the range. */
const END_MARGIN_MS = TIME_UPDATE_INTERVAL_MS / 2
/** How far a reported position may be from the expected one. */
const POSITION_TOLERANCE_MS = 150

/** `interrupt` is a pause by the system: a call, unplugged headphones or the app going to the background. */
export type RangePlayerEvent = 'advance' | 'end' | 'interrupt' | 'error'
export type RangePlayerListener = (event: RangePlayerEvent, player: RangePlayer) => void

/** Plays one time range of a `VideoPlayer`, which has no range API of its own. */
export class RangePlayer extends BaseStore<PlaybackState> implements Playback {
  private listener: RangePlayerListener | null = null
  /** A drag's callbacks come from the UI thread, so they can arrive after the player is released. */
  private isConnected = false
  private isBuffering = false
  /** Native events are asynchronous: until this is true, they may predate the last play or seek. */
  private hasAdvanced = false
  /** The `performance.now()` of the last play or seek. */
  private commandTimeMs = 0

  constructor(
    readonly videoPlayer: VideoPlayer,
    range: TimeRange
  ) {
    super(createPlaybackState(range))
  }

  /** Returns the disconnect function, which must run before `videoPlayer` is released. */
  connect(listener: RangePlayerListener): () => void {
    const { videoPlayer } = this
    this.listener = listener
    this.isConnected = true
    const subscriptions = [
      videoPlayer.addListener('timeUpdate', (event) => this.handleTimeUpdate(event.currentTime)),
      videoPlayer.addListener('statusChange', (event) => this.handleStatus(event.status)),
      videoPlayer.addListener('playingChange', (event) => this.handlePlaying(event.isPlaying)),
      videoPlayer.addListener('playToEnd', () => this.handleFileEnd())
    ]
    this.handleStatus(videoPlayer.status)
    return () => {
      subscriptions.forEach((subscription) => subscription.remove())
      this.pause()
      this.isConnected = false
    }
  }

  play(): void {
    this.recordCommand()
    this.setState({ isPlaying: true })
    this.videoPlayer.play()
    this.videoPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_MS / 1000
  }

  pause(): void {
    if (!this.state.isPlaying) return
    this.setState({ isPlaying: false })
    this.videoPlayer.pause()
    // Android sends time updates while paused too.
    this.videoPlayer.timeUpdateEventInterval = 0
  }

  /** Starts from the beginning of the range when the position is outside it or at its end. */
  togglePlaying(): void {
    const { isPlaying, positionMs, range } = this.state
    if (isPlaying) return this.pause()
    if (positionMs < range.startMs || this.isRangeEnd(positionMs)) this.rewind()
    this.play()
  }

  /** A new `range` is applied in the same state update as the position. */
  seek(positionMs: number, range = this.state.range): void {
    if (!this.isConnected) return
    this.recordCommand()
    this.setState({ positionMs, range })
    // A frame that starts at `endMs` is the first one after the range.
    const frameMs = positionMs === range.endMs ? positionMs - 1 : positionMs
    this.videoPlayer.currentTime = frameMs / 1000
  }

  rewind(): void {
    this.seek(this.state.range.startMs)
  }

  beginScrub(): void {
    if (!this.isConnected) return
    this.pause()
    this.setState({ isScrubbing: true })
    this.videoPlayer.scrubbingModeOptions = { scrubbingModeEnabled: true }
  }

  endScrub(): void {
    if (!this.isConnected) return
    this.setState({ isScrubbing: false })
    this.videoPlayer.scrubbingModeOptions = { scrubbingModeEnabled: false }
    // In scrubbing mode, iOS drops a seek to the last target of the previous drag.
    this.seek(this.state.positionMs)
  }

  setRange(range: TimeRange): void {
    this.setState({ range })
  }

  setMuted(isMuted: boolean): void {
    this.videoPlayer.muted = isMuted
  }

  setVolume(gain: number): void {
    this.videoPlayer.volume = gain
  }

  /** The native position. On Android this waits until the main thread has applied earlier calls. */
  readPositionMs(): number {
    return this.videoPlayer.currentTime * 1000
  }

  private recordCommand(): void {
    this.hasAdvanced = false
    this.commandTimeMs = performance.now()
  }

  private isRangeEnd(positionMs: number): boolean {
    return positionMs >= this.state.range.endMs - END_MARGIN_MS
  }

  /** True when playback cannot have reached `reportedMs` since the last play or seek. */
  private isStale(reportedMs: number): boolean {
    if (this.hasAdvanced) return false
    const offsetMs = reportedMs - this.state.positionMs
    const elapsedMs = performance.now() - this.commandTimeMs
    return offsetMs < -POSITION_TOLERANCE_MS || offsetMs > elapsedMs + POSITION_TOLERANCE_MS
  }

  private handleTimeUpdate(seconds: number): void {
    const positionMs = Math.round(seconds * 1000)
    if (!this.state.isPlaying || this.isStale(positionMs)) return
    if (this.isRangeEnd(positionMs)) {
      this.stop('end')
    } else if (positionMs > this.state.positionMs) {
      this.hasAdvanced = true
      this.setState({ positionMs })
      this.listener?.('advance', this)
    }
  }

  private handleStatus(status: VideoPlayerStatus): void {
    this.isBuffering = status === 'loading'
    if (status !== 'error') return
    this.setState({ hasFailed: true })
    this.stop('error')
  }

  /** The native players also report `isPlaying: false` while they buffer and at the end of the file. */
  private handlePlaying(isPlaying: boolean): void {
    if (isPlaying || !this.state.isPlaying || !this.hasAdvanced || this.isBuffering) return
    const fileEndDistanceMs = Math.abs(this.videoPlayer.duration * 1000 - this.readPositionMs())
    this.stop(fileEndDistanceMs < POSITION_TOLERANCE_MS ? 'end' : 'interrupt')
  }

  private handleFileEnd(): void {
    if (this.state.isPlaying && !this.isStale(this.state.range.endMs)) this.stop('end')
  }

  private stop(event: RangePlayerEvent): void {
    this.pause()
    this.listener?.(event, this)
  }
}
