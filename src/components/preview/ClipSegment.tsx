import type { ReactElement } from 'react'
import { View } from 'react-native'
import { getTrimmedMs, type DraftClip } from '../../draft/model'
import { useStoreState } from '../../hooks/useStoreState'
import { getTrackX, type Track } from '../../lib/track'
import { mergeClasses } from '../../theme/mergeClasses'
import { FrameStrip } from '../player/FrameStrip'
import { Text } from '../ui/Text'
import type { DraftPlayback } from './DraftPlayback'

const HEIGHT = 48
/** In points. A narrower segment has no room for its number. */
const MIN_NUMBERED_WIDTH = 28

interface ClipSegmentProps {
  clip: DraftClip
  track: Track
  playback: DraftPlayback
}

/** Outlines the current clip and dims the others. */
function SegmentOverlay({ clip, playback }: Omit<ClipSegmentProps, 'track'>): ReactElement {
  const isCurrent = useStoreState(playback, (state) => state.currentSlot.clipIndex === clip.order)
  const stateClasses = isCurrent ? 'border-2 border-accent' : 'bg-black/40'
  return <View className={mergeClasses('absolute inset-0 rounded-chip', stateClasses)} />
}

/** One clip's part of the seek bar, tiled with its thumbnail. */
export function ClipSegment({ clip, track, playback }: ClipSegmentProps): ReactElement {
  const width = getTrackX(track, getTrimmedMs(clip))
  const tileCount = Math.max(1, Math.round(width / HEIGHT))
  const uris = Array.from({ length: tileCount }, () => clip.thumbnailUri)

  return (
    <View testID="clip-segment" style={{ width }}>
      <View className="mx-px overflow-hidden rounded-chip">
        <FrameStrip uris={uris} rotation={clip.rotation} size={{ width, height: HEIGHT }} />
        <SegmentOverlay clip={clip} playback={playback} />
        {width >= MIN_NUMBERED_WIDTH && (
          <View className="absolute bottom-1 left-1 w-[18px] items-center rounded bg-black/75">
            <Text variant="caption" color="primary" allowFontScaling={false} className="font-semibold">
              {clip.order + 1}
            </Text>
          </View>
        )}
      </View>
    </View>
  )
}
