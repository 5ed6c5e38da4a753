import {
  getClipGain,
  getOutputDurationMs,
  getOutputMs,
  getOutputStartMs,
  getSourcePosition
} from '../../join/previewTimeline'
import { BaseStore } from '../../lib/store'
import type { JoinRequest } from '../../services/joiner'
import { createPlaybackState, type Playback, type PlaybackState } from '../player/playback'
import type { RangePlayer, RangePlayerEvent } from '../player/RangePlayer'
import { MusicSync } from './MusicSync'

/** One mounted player. `key` is never reused. */
export interface ClipSlot {
  key: number
  clipIndex: number
}

interface DraftPlaybackState extends PlaybackState {
  currentSlot: ClipSlot
  /** The following clip, paused on its first frame. Phones have few decoders, so there is only one. */
  preloadSlot: ClipSlot | null
  hasMusicFailed: boolean
}

/**
 * Plays a join request without joining it. The view mounts one player for each slot and one for the
 * music, and attaches them. The current clip's player is the clock.
 */
export class DraftPlayback extends BaseStore<DraftPlaybackState> implements Playback {
  private readonly players = new Map<ClipSlot, RangePlayer>()
  private musicSync: MusicSync | null = null
  private lastSlotKey = 0
  private hasRequestedPreload = false

  /** `request` must have at least one clip. */
  constructor(readonly request: JoinRequest) {
    super({
      ...createPlaybackState({ startMs: 0, endMs: getOutputDurationMs(request.clips) }),
      currentSlot: { key: 0, clipIndex: 0 },
      preloadSlot: null,
      hasMusicFailed: false
    })
  }

  /** Returns the detach function. */
  attachClipPlayer(slot: ClipSlot, player: RangePlayer): () => void {
    this.players.set(slot, player)
    player.setVolume(getClipGain(this.request))
    player.setMuted(!this.request.clips[slot.clipIndex].isAudible)
    if (slot === this.state.currentSlot) this.syncCurrentPlayer()
    return () => this.players.delete(slot)
  }

  /** Returns the detach function. */
  attachMusicPlayer(player: RangePlayer, trackEndMs: number): () => void {
    this.musicSync = new MusicSync(player, this.request, trackEndMs)
    return () => {
      this.musicSync = null
    }
  }

  togglePlaying(): void {
    if (this.state.isPlaying) return this.pause()
    if (this.state.positionMs >= this.state.range.endMs) this.seek(0)
    this.setState({ isPlaying: true })
    this.syncCurrentPlayer()
  }

  pause(): void {
    this.setState({ isPlaying: false })
    this.getCurrentPlayer()?.pause()
    this.musicSync?.stop()
  }

  seek(positionMs: number): void {
    this.musicSync?.stop()
    if (!this.state.isScrubbing) this.musicSync?.preloadPosition(positionMs)
    this.showPosition(positionMs)
  }

  beginScrub(): void {
    this.pause()
    this.setState({ isScrubbing: true })
    this.getCurrentPlayer()?.beginScrub()
  }

  endScrub(): void {
    this.setState({ isScrubbing: false })
    this.getCurrentPlayer()?.endScrub()
    this.musicSync?.preloadPosition(this.state.positionMs)
  }

  handleClipEvent(slot: ClipSlot, event: RangePlayerEvent, player: RangePlayer): void {
    // The device may have no second decoder. The clip gets a new player when it becomes current.
    if (slot === this.state.preloadSlot && event === 'error') this.setState({ preloadSlot: null })
    if (slot !== this.state.currentSlot) return

    switch (event) {
      case 'advance':
        return this.handleAdvance(player.getState().positionMs)
      case 'end':
        return this.handleClipEnd()
      case 'interrupt':
        return this.pause()
      case 'error':
        this.pause()
        return this.setState({ hasFailed: true, preloadSlot: null })
    }
  }

  handleMusicEvent(event: RangePlayerEvent, player: RangePlayer): void {
    if (event === 'end') player.rewind()
    if (event === 'interrupt') this.pause()
    if (event === 'error') this.reportMusicFailure()
  }

  reportMusicFailure(): void {
    this.setState({ hasMusicFailed: true })
  }

  private getCurrentPlayer(): RangePlayer | undefined {
    return this.players.get(this.state.currentSlot)
  }

  /** The first clip follows the last, because playback rewinds at the end. */
  private getNextClipIndex(): number {
    return (this.state.currentSlot.clipIndex + 1) % this.request.clips.length
  }

  private createSlot(clipIndex: number): ClipSlot {
    return { key: ++this.lastSlotKey, clipIndex }
  }

  private handleAdvance(sourceMs: number): void {
    const { clipIndex } = this.state.currentSlot
    const positionMs = getOutputMs(this.request.clips, { clipIndex, sourceMs })
    this.setState({ positionMs })
    this.musicSync?.followPosition(positionMs)

    // Preloading starts after the cut, so that creating a native player does not delay the cut.
    if (this.hasRequestedPreload || this.request.clips.length === 1) return
    this.hasRequestedPreload = true
    this.setState({ preloadSlot: this.createSlot(this.getNextClipIndex()) })
  }

  private handleClipEnd(): void {
    const nextClipIndex = this.getNextClipIndex()
    if (nextClipIndex > 0) {
      this.showPosition(getOutputStartMs(this.request.clips, nextClipIndex))
    } else {
      this.pause()
      this.seek(0)
    }
  }

  private showPosition(positionMs: number): void {
    const { clipIndex } = getSourcePosition(this.request.clips, positionMs)
    const { currentSlot, preloadSlot } = this.state
    if (clipIndex !== currentSlot.clipIndex) {
      this.getCurrentPlayer()?.pause()
      this.hasRequestedPreload = false
      const slot = preloadSlot?.clipIndex === clipIndex ? preloadSlot : this.createSlot(clipIndex)
      this.setState({ currentSlot: slot, preloadSlot: null, hasFailed: false })
    }
    this.setState({ positionMs })
    this.syncCurrentPlayer()
  }

  /** Applies the state to the current player. A preloaded player needs no seek to start. */
  private syncCurrentPlayer(): void {
    const player = this.getCurrentPlayer()
    if (!player) return
    const { positionMs, isPlaying, isScrubbing } = this.state
    const { sourceMs } = getSourcePosition(this.request.clips, positionMs)
    if (isScrubbing && !player.getState().isScrubbing) player.beginScrub()
    if (sourceMs !== player.getState().positionMs) player.seek(sourceMs)
    if (isPlaying) player.play()
  }
}
