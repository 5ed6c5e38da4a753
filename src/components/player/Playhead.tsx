import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useStoreState } from '../../hooks/useStoreState'
import { getTrackX, type Track } from '../../lib/track'
import { TIME_UPDATE_INTERVAL_MS, type Playback, type PlaybackState } from './playback'
import { TrackMarker } from './TrackMarker'

const WIDTH = 12
const INTERPOLATION = { duration: TIME_UPDATE_INTERVAL_MS, easing: Easing.linear }

/** Changes once a second during playback. Null during a drag. */
function selectAccessiblePositionMs({ positionMs, isPlaying, isScrubbing }: PlaybackState): number | null {
  if (isScrubbing) return null
  return isPlaying ? positionMs - (positionMs % 1000) : positionMs
}

interface PlayheadProps {
  playback: Playback
  track: Track
  formatValue?: (timeMs: number) => string
}

/** Its parent must have the width of `track`. */
export function Playhead({ playback, track, formatValue }: PlayheadProps): ReactElement {
  const accessiblePositionMs = useStoreState(playback, selectAccessiblePositionMs)
  const positionMs = useSharedValue(playback.getState().positionMs)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: getTrackX(track, positionMs.get()) }] }))

  useEffect(
    () =>
      playback.subscribe(() => {
        const state = playback.getState()
        positionMs.set(state.isPlaying ? withTiming(state.positionMs, INTERPOLATION) : state.positionMs)
      }),
    [playback, positionMs]
  )

  function handleAdjust(timeMs: number): void {
    playback.pause()
    playback.seek(timeMs)
  }

  return (
    <Animated.View
      style={[{ position: 'absolute', top: -12, bottom: -4, left: -WIDTH / 2, width: WIDTH }, animatedStyle]}
    >
      <TrackMarker
        label="Playhead"
        track={track}
        timeMs={accessiblePositionMs ?? playback.getState().positionMs}
        formatValue={formatValue}
        className="flex-1 items-center"
        onAdjust={handleAdjust}
      >
        <View className="border-x-[6px] border-t-[8px] border-x-transparent border-t-white" />
        <View className="w-1 flex-1 border-x border-black bg-white" />
      </TrackMarker>
    </Animated.View>
  )
}
