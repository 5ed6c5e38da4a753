import { useEffect, useMemo } from 'react'
import { View } from 'react-native'

const mountedPlayers = new Set<FakeVideoPlayer>()

/** Replaces expo-video's `VideoPlayer`. Tests drive it through the `simulate` methods. */
class FakeVideoPlayer {
  duration = 0
  loop = false
  muted = false
  playing = false
  status = 'readyToPlay'
  timeUpdateEventInterval = 0
  volume = 1
  private isReleased = false
  private positionSeconds = 0
  private listeners = new Map<string, Set<(payload) => void>>()

  constructor(public source) {}

  get currentTime() {
    return this.positionSeconds
  }

  set currentTime(seconds: number) {
    this.throwIfReleased()
    this.positionSeconds = seconds
  }

  addListener(eventName: string, listener: (payload) => void) {
    const listeners = this.listeners.get(eventName) ?? new Set()
    this.listeners.set(eventName, listeners.add(listener))
    return { remove: () => listeners.delete(listener) }
  }

  play() {
    this.setPlaying(true)
  }

  pause() {
    this.setPlaying(false)
  }

  release() {
    this.isReleased = true
  }

  simulateTimeUpdate(seconds: number) {
    this.currentTime = seconds
    this.emit('timeUpdate', { currentTime: seconds })
  }

  simulateStatusChange(status: 'idle' | 'loading' | 'readyToPlay' | 'error') {
    this.status = status
    this.emit('statusChange', { status })
  }

  simulatePlayToEnd() {
    this.setPlaying(false)
    this.emit('playToEnd')
  }

  /** A released native player throws on every call. */
  private throwIfReleased() {
    if (this.isReleased) throw new Error('VideoPlayer was used after release')
  }

  private setPlaying(isPlaying: boolean) {
    this.throwIfReleased()
    if (this.playing === isPlaying) return
    this.playing = isPlaying
    this.emit('playingChange', { isPlaying })
  }

  private emit(eventName: string, payload?) {
    for (const listener of [...(this.listeners.get(eventName) ?? [])]) listener(payload)
  }
}

/** Returns the players of the mounted components, in mount order. */
export function getMountedPlayers() {
  return [...mountedPlayers]
}

export function useVideoPlayer(source, setup?: (player: FakeVideoPlayer) => void) {
  const sourceKey = JSON.stringify(source)
  const player = useMemo(() => {
    const newPlayer = new FakeVideoPlayer(JSON.parse(sourceKey))
    setup?.(newPlayer)
    return newPlayer
    // eslint-disable-next-line react-hooks/exhaustive-deps -- expo-video runs `setup` once per source.
  }, [sourceKey])

  useEffect(() => {
    mountedPlayers.add(player)
    return () => {
      mountedPlayers.delete(player)
      player.release()
    }
  }, [player])

  return player
}

export function VideoView({ player, ...props }) {
  return <View testID="video-view" {...props} />
}
