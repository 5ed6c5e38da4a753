import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { formatCount, formatMegabytes } from '../../lib/text'
import { formatDuration } from '../../lib/time'
import { formatCreationDate, type JoinedVideo } from '../../library/model'
import { mergeClasses } from '../../theme/mergeClasses'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Thumbnail } from '../ui/Thumbnail'
import { Touchable } from '../ui/Touchable'
import { useIsFileMissing } from '../video/useIsFileMissing'

const ACCESSIBILITY_ACTIONS = [{ name: 'select', label: 'Select' }]

interface VideoRowProps {
  video: JoinedVideo
  isSelecting: boolean
  isSelected: boolean
  onToggle: (id: string) => void
}

export const VideoRow = memo(function VideoRow({
  video,
  isSelecting,
  isSelected,
  onToggle
}: VideoRowProps): ReactElement {
  const { system } = useServices()
  const isMissing = useIsFileMissing(video)

  function openVideo(): void {
    router.navigate({ pathname: '/video/[id]', params: { id: video.id } })
  }

  function toggleVideo(): void {
    system.playHaptic(isSelecting ? 'selection' : 'lift')
    onToggle(video.id)
  }

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      accessibilityActions={isSelecting ? [] : ACCESSIBILITY_ACTIONS}
      isRepeatable={isSelecting}
      className={mergeClasses('flex-row items-center gap-3 px-5 py-3 active:bg-white/5', isSelected && 'bg-accent/10')}
      onPress={isSelecting ? toggleVideo : openVideo}
      onLongPress={toggleVideo}
      onAccessibilityAction={toggleVideo}
    >
      <Thumbnail uri={isMissing ? null : video.thumbnailUri} placeholderIcon={isMissing ? 'video-off' : 'film'} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2} className="mb-0.5 text-left">
          {video.title}
        </Text>
        {isMissing ? (
          <Text variant="caption" color="warning" className="font-medium">
            File missing
          </Text>
        ) : (
          <Text variant="caption">{formatSummary(video)}</Text>
        )}
        <Text variant="caption">{formatCreationDate(video)}</Text>
      </View>
      {isSelecting ? <CheckMark isChecked={isSelected} /> : <Icon name="chevron-right" color="secondary" />}
    </Touchable>
  )
})

function formatSummary({ durationMs, sizeBytes, clipCount }: JoinedVideo): string {
  const parts = [formatDuration(durationMs), formatMegabytes(sizeBytes)]
  if (clipCount !== null) parts.push(formatCount(clipCount, 'clip'))
  return parts.join(' · ')
}

function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={mergeClasses(
        'h-[22px] w-[22px] items-center justify-center rounded-full border-2',
        isChecked ? 'border-accent bg-accent' : 'border-outline'
      )}
    >
      {isChecked && <Icon name="check" size={14} color="ink" />}
    </View>
  )
}
