import { useEventListener } from 'expo'
import { useIsFocused } from 'expo-router'
import { useVideoPlayer, type VideoPlayer, type VideoSource } from 'expo-video'
import { useEffect, useState } from 'react'
import { useServices } from '../../context/ServicesContext'

interface PlayerState {
  player: VideoPlayer
  isPlaying: boolean
}

/** `useVideoPlayer` that pauses when its screen loses focus and has the decoders to itself while playing. */
export function usePlayer(source: VideoSource, setup?: (player: VideoPlayer) => void): PlayerState {
  const { joiner } = useServices()
  const isFocused = useIsFocused()
  const player = useVideoPlayer(source, setup)
  // Not a boolean: a new source replaces the player, and the released one emits no final event.
  const [playingPlayer, setPlayingPlayer] = useState<VideoPlayer | null>(null)
  const isPlaying = playingPlayer === player

  useEventListener(player, 'playingChange', (event) =>
    setPlayingPlayer(event.isPlaying ? player : null)
  )

  useEffect(() => {
    if (isPlaying) return joiner.suspendIdleWork()
  }, [isPlaying, joiner])

  // Not in a cleanup function, which would also run on unmount, after the player is released.
  useEffect(() => {
    if (!isFocused) player.pause()
  }, [isFocused, player])

  return { player, isPlaying }
}
