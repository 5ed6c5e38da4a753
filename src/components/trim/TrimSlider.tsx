import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { useServices } from '../../context/ServicesContext'
import type { DraftClip } from '../../draft/model'
import type { Trim } from '../../draft/rules'
import type { TrimEdge } from '../../draft/trimEdits'
import { useStoreState } from '../../hooks/useStoreState'
import { getTrackX } from '../../lib/track'
import { colors } from '../../theme/tokens'
import type { Playback } from '../player/playback'
import { Playhead } from '../player/Playhead'
import { useLayoutSize } from '../player/useLayoutSize'
import { Filmstrip } from './Filmstrip'
import { OUTLINE_WIDTH, TrimHandle } from './TrimHandle'
import { TRACK_INSET, useTrimGesture } from './useTrimGesture'

const styles = StyleSheet.create({
  shade: { position: 'absolute', inset: 0, backgroundColor: colors.black, opacity: 0.62 },
  outline: {
    position: 'absolute',
    top: -OUTLINE_WIDTH,
    bottom: -OUTLINE_WIDTH,
    borderColor: colors.accent,
    borderTopWidth: OUTLINE_WIDTH,
    borderBottomWidth: OUTLINE_WIDTH
  }
})

interface TrimSliderProps {
  clip: DraftClip
  trim: Trim
  player: Playback
  onPreview: (trim: Trim, edge: TrimEdge) => void
  onChange: (trim: Trim, edge: TrimEdge) => void
}

/** The two-handle slider over a filmstrip of the whole clip. */
export function TrimSlider({ clip, trim, player, onPreview, onChange }: TrimSliderProps): ReactElement {
  const { joiner } = useServices()
  const [{ width }, handleLayout] = useLayoutSize()
  const track = { width, durationMs: clip.durationMs }
  const sharedTrim = useSharedValue(trim)
  const { gesture, pressedEdge } = useTrimGesture({ track, sharedTrim, player, onPreview, onChange })
  const isScrubbing = useStoreState(player, (state) => state.isScrubbing)

  useEffect(() => sharedTrim.set(trim), [sharedTrim, trim])
  useEffect(() => {
    if (isScrubbing) return joiner.suspendIdleWork()
  }, [isScrubbing, joiner])

  const startShadeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getTrackX(track, sharedTrim.get().startMs) - width }]
  }))
  const endShadeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getTrackX(track, sharedTrim.get().endMs) }]
  }))
  const outlineStyle = useAnimatedStyle(() => ({
    left: getTrackX(track, sharedTrim.get().startMs),
    right: width - getTrackX(track, sharedTrim.get().endMs)
  }))
  const handleProps = { track, trim, sharedTrim, pressedEdge, onChange }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="pb-3.5 pt-[18px]" style={{ paddingHorizontal: TRACK_INSET }}>
        <View testID="trim-track" onLayout={handleLayout}>
          <View className="pointer-events-none overflow-hidden">
            <Filmstrip clip={clip} playback={player} width={width} />
            <Animated.View style={[styles.shade, startShadeStyle]} />
            <Animated.View style={[styles.shade, endShadeStyle]} />
          </View>
          <Animated.View style={[styles.outline, outlineStyle]} />
          <TrimHandle edge="startMs" {...handleProps} />
          <TrimHandle edge="endMs" {...handleProps} />
          <Playhead playback={player} track={track} />
        </View>
      </View>
    </GestureDetector>
  )
}
