import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '../ui/Button'
import type { VideoExport } from './useVideoExport'

interface ExportButtonsProps {
  videoExport: VideoExport
  isDisabled?: boolean
}

export function ExportButtons({ videoExport, isDisabled }: ExportButtonsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Save to Photos"
        icon="download"
        variant="secondary"
        className="shrink grow px-3"
        isBusy={videoExport.isSavingToPhotos}
        isDisabled={isDisabled}
        onPress={videoExport.saveToPhotos}
      />
      <Button
        label="Share"
        icon="share"
        className="grow-[3] px-3"
        isDisabled={isDisabled}
        onPress={videoExport.shareVideo}
      />
    </View>
  )
}
