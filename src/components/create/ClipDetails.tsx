import type { ReactElement } from 'react'
import { View } from 'react-native'
import { getClipLabel, getTrimmedMs, type DraftClip } from '../../draft/model'
import { isLetterboxed } from '../../join/frame'
import type { Size } from '../../lib/geometry'
import { formatDuration } from '../../lib/time'
import { Chip } from '../ui/Chip'
import { RowLabel } from '../ui/RowLabel'
import { Text } from '../ui/Text'
import { Thumbnail } from '../ui/Thumbnail'

interface ClipDetailsProps {
  clip: DraftClip
  /** The output frame, or null while it is unknown. */
  frame: Size | null
}

export function ClipDetails({ clip, frame }: ClipDetailsProps): ReactElement {
  return (
    <>
      <Thumbnail uri={clip.thumbnailUri} rotation={clip.rotation} />
      <View className="flex-1">
        <Text variant="label">{getClipLabel(clip)}</Text>
        <Text variant="caption" hasTabularDigits>
          {formatDuration(getTrimmedMs(clip))}
        </Text>
        <View className="flex-row flex-wrap gap-1">
          {frame && isLetterboxed(clip, frame) && <Chip label="Black bars" />}
          {clip.isMuted && <Chip label="Muted" />}
        </View>
      </View>
    </>
  )
}

/** Shows the file name, because a source that cannot be read may have no thumbnail. */
export function FlaggedClipDetails({ clip }: { clip: DraftClip }): ReactElement {
  return (
    <>
      <Thumbnail uri={clip.thumbnailUri} rotation={clip.rotation} placeholderIcon="alert-circle" />
      <RowLabel title={getClipLabel(clip)} subtitle={clip.fileName ?? undefined} maxSubtitleLines={2} />
    </>
  )
}
