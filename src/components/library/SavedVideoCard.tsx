import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import type { JoinedVideo } from '../../library/model'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { ExportButtons } from '../video/ExportButtons'
import { useVideoExport } from '../video/useVideoExport'

const TITLE = 'Video saved'

interface SavedVideoCardProps {
  video: JoinedVideo
  onDismiss: () => void
}

/** Offers Share and Save to Photos for the video that was just saved. */
export function SavedVideoCard({ video, onDismiss }: SavedVideoCardProps): ReactElement {
  const videoExport = useVideoExport(video)
  useAnnouncement(TITLE)

  return (
    <View className="mx-5 my-2 gap-3 rounded-panel border border-line bg-card p-3">
      <View className="flex-row items-center gap-3">
        <View className="h-10 w-10 items-center justify-center rounded-full bg-success/10">
          <Icon name="check" size={20} color="success" />
        </View>
        <View accessible className="flex-1">
          <Text variant="label">{TITLE}</Text>
          <Text variant="caption" numberOfLines={1} className="text-left">
            {video.title}
          </Text>
        </View>
        <IconButton icon="x" label="Close" color="secondary" iconSize={18} onPress={onDismiss} />
      </View>
      <ExportButtons videoExport={videoExport} />
      {videoExport.notice && <Notice {...videoExport.notice} />}
    </View>
  )
}
