import { useState, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { fitSize, type Size } from '../../lib/geometry'
import type { JoinedVideo } from '../../library/model'
import { PlayerFailure } from '../player/PlayerFailure'
import { NativePlayer } from './NativePlayer'

/** The points that the page margins, header, statistics, title field and footer take. */
const RESERVED_SIZE: Size = { width: 42, height: 324 }
/** The screen scrolls rather than give the player less height than this. */
const MIN_AVAILABLE_HEIGHT = 220
/** For a recovered video that could not be probed. */
const FALLBACK_SIZE: Size = { width: 16, height: 9 }

interface FittedPlayerProps {
  video: JoinedVideo
  /** False releases the player and keeps its frame. */
  isPlayerMounted: boolean
  shouldAutoplay?: boolean
}

/** A player with the video's aspect ratio, centred in the height that the screen has left. */
export function FittedPlayer({ video, isPlayerMounted, shouldAutoplay = false }: FittedPlayerProps): ReactElement {
  const windowSize = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const [hasFailed, setHasFailed] = useState(false)
  // Based on the window instead of the layout, so that the keyboard does not resize the player.
  const playerSize = fitSize(video.width > 0 ? video : FALLBACK_SIZE, {
    width: windowSize.width - insets.left - insets.right - RESERVED_SIZE.width,
    height: Math.max(MIN_AVAILABLE_HEIGHT, windowSize.height - insets.top - insets.bottom - RESERVED_SIZE.height)
  })

  if (hasFailed) return <PlayerFailure clipLabel="This video" onRetry={() => setHasFailed(false)} />

  return (
    <View className="grow items-center justify-center">
      <View className="overflow-hidden rounded-control border border-line bg-black">
        {/* The minimum size keeps room for the native controls. */}
        <View className="min-h-36 min-w-44" style={playerSize}>
          {isPlayerMounted && (
            <NativePlayer uri={video.fileUri} shouldAutoplay={shouldAutoplay} onError={() => setHasFailed(true)} />
          )}
        </View>
      </View>
    </View>
  )
}
