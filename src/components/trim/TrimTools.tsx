import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import type { DraftClip } from '../../draft/model'
import type { Trim } from '../../draft/rules'
import { markEdge, type TrimEdge } from '../../draft/trimEdits'
import { useStoreState } from '../../hooks/useStoreState'
import { rotateClockwise } from '../../lib/geometry'
import type { Playback, PlaybackState } from '../player/playback'
import { ToolButton } from './ToolButton'

export type ClipOptions = Pick<DraftClip, 'isMuted' | 'rotation'>

interface TrimToolsProps {
  clip: DraftClip
  player: Playback
  onTrimChange: (trim: Trim, edge: TrimEdge) => void
  onOptionsChange: (options: ClipOptions) => void
}

export function TrimTools({ clip, player, onTrimChange, onOptionsChange }: TrimToolsProps): ReactElement {
  const { system } = useServices()
  const { durationMs, hasAudio, isMuted, rotation } = clip
  const getMarkedTrim = ({ range, positionMs }: PlaybackState, edge: TrimEdge): Trim | null =>
    markEdge(range, edge, positionMs, durationMs)
  const canMarkStart = useStoreState(player, (state) => getMarkedTrim(state, 'startMs') !== null)
  const canMarkEnd = useStoreState(player, (state) => getMarkedTrim(state, 'endMs') !== null)
  const muteLabel = isMuted ? 'Unmute' : 'Mute'

  function markPlayhead(edge: TrimEdge): void {
    const markedTrim = getMarkedTrim(player.getState(), edge)
    if (!markedTrim) return
    system.playHaptic('selection')
    onTrimChange(markedTrim, edge)
  }

  return (
    <View className="flex-row border-t border-line">
      <ToolButton
        icon="arrow-right"
        barSide="left"
        label="Start here"
        isDisabled={!canMarkStart}
        onPress={() => markPlayhead('startMs')}
      />
      <ToolButton
        icon="arrow-right"
        barSide="right"
        label="End here"
        isDisabled={!canMarkEnd}
        onPress={() => markPlayhead('endMs')}
      />
      <ToolButton
        icon={hasAudio && !isMuted ? 'volume-2' : 'volume-x'}
        label={hasAudio ? muteLabel : 'No sound'}
        isActive={isMuted}
        isDisabled={!hasAudio}
        onPress={() => onOptionsChange({ isMuted: !isMuted, rotation })}
      />
      <ToolButton
        icon="rotate-cw"
        label="Turn"
        valueText={`${rotation} degrees`}
        isActive={rotation !== 0}
        onPress={() => onOptionsChange({ isMuted, rotation: rotateClockwise(rotation) })}
      />
    </View>
  )
}
