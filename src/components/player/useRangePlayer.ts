import type { VideoPlayer } from 'expo-video'
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react'
import type { TimeRange } from '../../lib/track'
import { RangePlayer, type RangePlayerListener } from './RangePlayer'
import { usePlayer } from './usePlayer'

/** Android buffers 20 seconds on the Java heap by default: over 100 MB for each 4K clip. */
function limitBuffer(player: VideoPlayer): void {
  player.bufferOptions = { preferredForwardBufferDuration: 3, minBufferForPlayback: 0.5 }
}

/** A player that is paused at the start of `initialRange`. To change `uri`, remount the component. */
export function useRangePlayer(
  uri: string,
  initialRange: TimeRange,
  onEvent: RangePlayerListener
): RangePlayer {
  const { player: videoPlayer } = usePlayer(uri, limitBuffer)
  const [player] = useState(() => new RangePlayer(videoPlayer, initialRange))
  const handleEvent = useEffectEvent(onEvent)

  // A layout effect, because its cleanup runs before `useVideoPlayer` releases the native player.
  useLayoutEffect(() => player.connect(handleEvent), [player])
  useEffect(() => player.rewind(), [player])

  return player
}
