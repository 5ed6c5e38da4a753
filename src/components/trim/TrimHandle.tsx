import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import type { Trim } from '../../draft/rules'
import { HANDLE_WIDTH, moveEdge, type TrimEdge } from '../../draft/trimEdits'
import { getTrackX, type Track } from '../../lib/track'
import { colors, radii } from '../../theme/tokens'
import { TrackMarker } from '../player/TrackMarker'

/** In points. The outline of the selection, which the handles continue. */
export const OUTLINE_WIDTH = 3

const LABELS: Record<TrimEdge, string> = { startMs: 'Start handle', endMs: 'End handle' }

const EDGE_STYLES = {
  startMs: { left: -HANDLE_WIDTH, borderTopLeftRadius: radii.thumbnail, borderBottomLeftRadius: radii.thumbnail },
  endMs: { left: 0, borderTopRightRadius: radii.thumbnail, borderBottomRightRadius: radii.thumbnail }
}

interface TrimHandleProps {
  edge: TrimEdge
  track: Track
  trim: Trim
  sharedTrim: SharedValue<Trim>
  pressedEdge: SharedValue<TrimEdge | null>
  onChange: (trim: Trim, edge: TrimEdge) => void
}

export function TrimHandle({ edge, track, trim, sharedTrim, pressedEdge, onChange }: TrimHandleProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    backgroundColor: pressedEdge.get() === edge ? colors.accent : colors.white,
    transform: [{ translateX: getTrackX(track, sharedTrim.get()[edge]) }]
  }))

  return (
    <Animated.View
      style={[
        { position: 'absolute', top: -OUTLINE_WIDTH, bottom: -OUTLINE_WIDTH, width: HANDLE_WIDTH },
        EDGE_STYLES[edge],
        animatedStyle
      ]}
    >
      <TrackMarker
        label={LABELS[edge]}
        track={track}
        timeMs={trim[edge]}
        className="flex-1 items-center justify-center gap-[3px]"
        onAdjust={(timeMs) => onChange(moveEdge(trim, edge, timeMs, track.durationMs), edge)}
      >
        {[0, 1, 2].map((lineIndex) => (
          <View key={lineIndex} className="h-0.5 w-2.5 rounded-full bg-ink" />
        ))}
      </TrackMarker>
    </Animated.View>
  )
}
