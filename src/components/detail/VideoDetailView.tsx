import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useConfirm } from '../../context/ConfirmContext'
import { useStores } from '../../context/StoresContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { formatCreationDate, type JoinedVideo } from '../../library/model'
import { goBack } from '../navigation/goBack'
import { Header } from '../navigation/Header'
import { Button } from '../ui/Button'
import { GroupCard } from '../ui/GroupCard'
import { ListRow } from '../ui/ListRow'
import { Notice } from '../ui/Notice'
import { Screen } from '../ui/Screen'
import { createDeleteConfirmation } from '../video/createDeleteConfirmation'
import { NativePlayer } from '../video/NativePlayer'
import { PlayerFrame } from '../video/PlayerFrame'
import { useIsFileMissing } from '../video/useIsFileMissing'
import { usePlayerMount } from '../video/usePlayerMount'
import { useVideoExport } from '../video/useVideoExport'
import { VideoStats } from '../video/VideoStats'
import { TitleEditor } from './TitleEditor'

const RESERVED_HEIGHT = 476

interface VideoDetailViewProps {
  video: JoinedVideo
  isDeleted: boolean
}

export function VideoDetailView({ video, isDeleted }: VideoDetailViewProps): ReactElement {
  const { library } = useStores()
  const confirm = useConfirm()
  const isMissing = useIsFileMissing(video)
  const { isPlayerMounted, unmountPlayer, remountPlayer } = usePlayerMount()
  const { notice, isSavingToPhotos, shareVideo, saveToPhotos } = useVideoExport(video)
  const [deleteStatus, setDeleteStatus] = useState<'idle' | 'running' | 'failed'>('idle')
  const canExport = !isMissing && deleteStatus !== 'running'

  useAnnouncement(isDeleted ? 'Video deleted' : null)

  async function confirmDelete(): Promise<void> {
    if (!(await confirm(createDeleteConfirmation(1)))) return
    setDeleteStatus('running')
    await unmountPlayer()
    const failedIds = await library.deleteVideos([video.id])
    if (failedIds.length === 0) {
      router.dismissTo('/videos')
    } else {
      setDeleteStatus('failed')
      remountPlayer()
    }
  }

  const footer = (
    <>
      {deleteStatus === 'failed' && (
        <Notice
          tone="danger"
          message="Couldn’t delete the video. Try again."
          onDismiss={() => setDeleteStatus('idle')}
        />
      )}
      {canExport && notice && <Notice {...notice} />}
      <Button label="Share" icon="share" isDisabled={!canExport} onPress={shareVideo} />
    </>
  )

  return (
    <Screen header={<Header title="Video" subtitle={formatCreationDate(video)} onBack={goBack} />} footer={footer}>
      {isMissing ? (
        <Notice
          tone="warning"
          message="This video’s file is missing, so it can’t be played or shared. You can delete it from the list."
        />
      ) : (
        <PlayerFrame videoSize={video} reservedHeight={RESERVED_HEIGHT}>
          {isPlayerMounted && <NativePlayer uri={video.fileUri} />}
        </PlayerFrame>
      )}
      <VideoStats video={video} />
      <TitleEditor video={video} isDeleted={isDeleted} />
      <GroupCard>
        <ListRow
          icon="download"
          title="Save to Photos"
          hasChevron={false}
          isBusy={isSavingToPhotos}
          isDisabled={!canExport}
          onPress={saveToPhotos}
        />
        <ListRow
          icon="trash-2"
          title="Delete"
          hasChevron={false}
          isDestructive
          isBusy={deleteStatus === 'running'}
          isDisabled={isSavingToPhotos}
          onPress={confirmDelete}
        />
      </GroupCard>
    </Screen>
  )
}
