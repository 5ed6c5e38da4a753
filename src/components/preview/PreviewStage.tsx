import { useEffect, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { useStoreState } from '../../hooks/useStoreState'
import { fitSize, type Size } from '../../lib/geometry'
import { RotatedVideo } from '../player/RotatedVideo'
import { useLayoutSize } from '../player/useLayoutSize'
import { useRangePlayer } from '../player/useRangePlayer'
import type { ClipSlot, DraftPlayback } from './DraftPlayback'

interface ClipLayerProps {
  playback: DraftPlayback
  slot: ClipSlot
  frame: Size
}

function ClipLayer({ playback, slot, frame }: ClipLayerProps): ReactElement {
  const clip = playback.request.clips[slot.clipIndex]
  const player = useRangePlayer(clip.uri, clip, (event, source) => playback.handleClipEvent(slot, event, source))

  useEffect(() => playback.attachClipPlayer(slot, player), [playback, slot, player])

  return <RotatedVideo player={player.videoPlayer} rotation={clip.rotation} frame={frame} />
}

interface PreviewStageProps {
  playback: DraftPlayback
  /** In pixels. */
  outputFrame: Size
}

/** The output frame, as large as fits. The current clip covers the preloaded one. A tap plays or pauses. */
export function PreviewStage({ playback, outputFrame }: PreviewStageProps): ReactElement {
  const [stageSize, handleLayout] = useLayoutSize()
  const currentSlot = useStoreState(playback, (state) => state.currentSlot)
  const preloadSlot = useStoreState(playback, (state) => state.preloadSlot)
  const slots = preloadSlot ? [preloadSlot, currentSlot] : [currentSlot]
  const frame = fitSize(outputFrame, stageSize)

  return (
    <View testID="preview-stage" className="min-h-[160px] grow" onLayout={handleLayout}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0 items-center justify-center"
        onPress={() => playback.togglePlaying()}
      >
        <View testID="preview-frame" className="overflow-hidden rounded-control" style={frame}>
          {slots.map((slot) => (
            <ClipLayer key={slot.key} playback={playback} slot={slot} frame={frame} />
          ))}
          {/* The border tells black bars apart from the page. */}
          <View className="absolute inset-0 rounded-control border border-line" />
        </View>
      </Pressable>
    </View>
  )
}
