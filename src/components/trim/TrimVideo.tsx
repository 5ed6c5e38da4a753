import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { getClipLabel, type DraftClip } from '../../draft/model'
import { useStoreState } from '../../hooks/useStoreState'
import { PlayerFailure } from '../player/PlayerFailure'
import type { RangePlayer } from '../player/RangePlayer'
import { RotatedVideo } from '../player/RotatedVideo'
import { useLayoutSize } from '../player/useLayoutSize'

interface TrimVideoProps {
  clip: DraftClip
  player: RangePlayer
  onRetry: () => void
}

/** Takes the height that the controls leave. A tap plays or pauses. */
export function TrimVideo({ clip, player, onRetry }: TrimVideoProps): ReactElement {
  const [frame, handleLayout] = useLayoutSize()
  const hasFailed = useStoreState(player, (state) => state.hasFailed)

  if (hasFailed) return <PlayerFailure clipLabel={getClipLabel(clip)} onRetry={onRetry} />

  return (
    <View className="min-h-[140px] grow overflow-hidden rounded-control bg-black" onLayout={handleLayout}>
      <RotatedVideo player={player.videoPlayer} rotation={clip.rotation} frame={frame} />
      <Pressable accessible={false} tabIndex={-1} className="absolute inset-0" onPress={() => player.togglePlaying()} />
    </View>
  )
}
