import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { getClipLabel, type Draft } from '../../draft/model'
import { useStoreState } from '../../hooks/useStoreState'
import { createJoinRequest } from '../../join/request'
import type { Size } from '../../lib/geometry'
import { PlaybackRow } from '../player/PlaybackRow'
import { PlayerFailure } from '../player/PlayerFailure'
import { Notice } from '../ui/Notice'
import { ClipCaption } from './ClipCaption'
import { DraftPlayback } from './DraftPlayback'
import { PreviewMusic } from './PreviewMusic'
import { PreviewStage } from './PreviewStage'
import { SeekBar } from './SeekBar'

interface DraftPlayerProps {
  /** Read once. To play a different draft, remount the component. */
  draft: Draft
  outputFrame: Size
  onRetry: () => void
}

/** Only small components subscribe to the current clip, because their render delays each cut. */
export function DraftPlayer({ draft, outputFrame, onRetry }: DraftPlayerProps): ReactElement {
  const { joiner } = useServices()
  const [playback] = useState(() => new DraftPlayback(createJoinRequest(draft)))
  const failedClip = useStoreState(playback, (state) =>
    state.hasFailed ? draft.clips[state.currentSlot.clipIndex] : null
  )
  const hasMusicFailed = useStoreState(playback, (state) => state.hasMusicFailed)
  const { music } = playback.request

  // The players hold up to three decoders, also while they are paused.
  useEffect(() => joiner.suspendIdleWork(), [joiner])

  return (
    <>
      {hasMusicFailed && (
        <Notice
          tone="warning"
          message="Can’t play the soundtrack."
          action={{ label: 'Try again', onPress: onRetry }}
          className="mb-3"
        />
      )}
      {failedClip ? (
        <PlayerFailure clipLabel={getClipLabel(failedClip)} onRetry={onRetry} />
      ) : (
        <PreviewStage playback={playback} outputFrame={outputFrame} />
      )}
      {music && !hasMusicFailed && <PreviewMusic playback={playback} music={music} />}
      <View className="py-2">
        <PlaybackRow playback={playback} variant="main" />
      </View>
      <View className="rounded-control border border-line bg-card">
        <SeekBar playback={playback} clips={draft.clips} />
        <ClipCaption playback={playback} draft={draft} />
      </View>
    </>
  )
}
