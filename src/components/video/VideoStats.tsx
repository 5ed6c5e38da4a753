import type { ReactElement } from 'react'
import { View } from 'react-native'
import { formatMegabytes } from '../../lib/text'
import { formatDuration } from '../../lib/time'
import type { JoinedVideo } from '../../library/model'
import { Text } from '../ui/Text'

export function VideoStats({ video }: { video: JoinedVideo }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-2 rounded-control border border-line bg-card px-3 py-2.5">
      <Stat label="Length" value={formatDuration(video.durationMs)} />
      <Stat label="Size" value={formatMegabytes(video.sizeBytes)} />
      {video.clipCount !== null && <Stat label="Clips" value={String(video.clipCount)} />}
    </View>
  )
}

function Stat({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="min-w-16 items-center">
      <Text variant="caption">{label}</Text>
      <Text variant="label" hasTabularDigits>
        {value}
      </Text>
    </View>
  )
}
