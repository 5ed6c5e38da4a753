import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import type { JoinedVideo } from '../../library/model'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { useVideoExport } from '../video/useVideoExport'

const TITLE = 'Video saved'

interface SavedVideoCardProps {
  video: JoinedVideo
  onDismiss: () => void
}

/** Offers Share and Save to Photos for the video that was just saved. */
export function SavedVideoCard({ video, onDismiss }: SavedVideoCardProps): ReactElement {
  const { notice, isSavingToPhotos, shareVideo, saveToPhotos } = useVideoExport(video)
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
      <View className="flex-row flex-wrap gap-2">
        <Button label="Share" icon="share" className="grow px-3" onPress={shareVideo} />
        <Button
          label="Save to Photos"
          icon="download"
          variant="secondary"
          className="grow px-3"
          isBusy={isSavingToPhotos}
          onPress={saveToPhotos}
        />
      </View>
      {notice && <Notice {...notice} />}
    </View>
  )
}
