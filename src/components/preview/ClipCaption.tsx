import type { ReactElement } from 'react'
import { View } from 'react-native'
import { getClipLabel, type Draft } from '../../draft/model'
import { useStoreState } from '../../hooks/useStoreState'
import { describeClipAudio } from '../../join/previewLabels'
import { Text } from '../ui/Text'
import type { DraftPlayback } from './DraftPlayback'

interface ClipCaptionProps {
  playback: DraftPlayback
  draft: Draft
}

/** Names the current clip and its audio. */
export function ClipCaption({ playback, draft }: ClipCaptionProps): ReactElement {
  const clip = useStoreState(playback, (state) => draft.clips[state.currentSlot.clipIndex])

  return (
    <View className="flex-row items-center gap-4 px-3.5 pb-3">
      <Text variant="caption" color="primary" hasTabularDigits className="font-semibold">
        {getClipLabel(clip)} of {draft.clips.length}
      </Text>
      <Text variant="caption" numberOfLines={1} className="flex-1 text-right">
        {describeClipAudio(draft, clip)}
      </Text>
    </View>
  )
}
