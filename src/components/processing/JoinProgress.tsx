import { usePreventRemove } from 'expo-router/react-navigation'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useStores } from '../../context/StoresContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useStoreState } from '../../hooks/useStoreState'
import { describeRemainingTime, type JoinJob } from '../../join/job'
import type { Size } from '../../lib/geometry'
import { Button } from '../ui/Button'
import { ProgressBar } from '../ui/ProgressBar'
import { Screen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { Thumbnail } from '../ui/Thumbnail'

const TITLE = 'Joining your clips'
const ANNOUNCEMENT_STEP_PERCENT = 25
/** Five of these fit across a 320-point screen. */
const THUMBNAIL_SIZE: Size = { width: 52, height: 72 }

export function JoinProgress({ job }: { job: JoinJob }): ReactElement {
  const { draft, join } = useStores()
  const clips = useStoreState(draft, (state) => state.draft.clips)
  const [isCancelling, setIsCancelling] = useState(false)
  const percent = Math.floor(job.progress * 100)
  const announcedPercent = percent - (percent % ANNOUNCEMENT_STEP_PERCENT)

  function cancelJoin(): void {
    setIsCancelling(true)
    join.cancelJoin()
  }

  useAnnouncement(announcedPercent === 0 ? TITLE : `${announcedPercent}% joined`)
  // Android's back button acts as Cancel, so that a job never runs behind another screen.
  usePreventRemove(job.status === 'running', cancelJoin)

  return (
    <Screen
      bodyClassName="items-center justify-center gap-8"
      footer={<Button label="Cancel" variant="secondary" isBusy={isCancelling} onPress={cancelJoin} />}
    >
      <View className="flex-row gap-1">
        {clips.map((clip) => (
          <Thumbnail key={clip.id} uri={clip.thumbnailUri} rotation={clip.rotation} size={THUMBNAIL_SIZE} />
        ))}
      </View>
      <View className="gap-2">
        <Text role="heading" variant="display" className="text-center">
          {TITLE}
        </Text>
        <Text color="secondary" className="text-center">
          Keep Reelknit open until it finishes.
        </Text>
      </View>
      <View className="w-full max-w-xs gap-3">
        <ProgressBar label="Join progress" progress={job.progress} />
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="title" hasTabularDigits>
            {percent}%
          </Text>
          <Text color="secondary">{isCancelling ? 'Cancelling…' : describeRemainingTime(job.remainingMs)}</Text>
        </View>
      </View>
    </Screen>
  )
}
