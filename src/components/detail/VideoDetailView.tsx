import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useConfirm } from '../../context/ConfirmContext'
import { useStores } from '../../context/StoresContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { formatCreationDate, type JoinedVideo } from '../../library/model'
import { goBack } from '../navigation/goBack'
import { Header } from '../navigation/Header'
import { EmptyState } from '../ui/EmptyState'
import { IconButton } from '../ui/IconButton'
import { Notice } from '../ui/Notice'
import { NoticeArea } from '../ui/NoticeArea'
import { Screen } from '../ui/Screen'
import { createDeleteConfirmation } from '../video/createDeleteConfirmation'
import { ExportButtons } from '../video/ExportButtons'
import { FittedPlayer } from '../video/FittedPlayer'
import { useIsFileMissing } from '../video/useIsFileMissing'
import { usePlayerMount } from '../video/usePlayerMount'
import { useVideoExport } from '../video/useVideoExport'
import { VideoStats } from '../video/VideoStats'
import { TitleEditor } from './TitleEditor'

interface VideoDetailViewProps {
  video: JoinedVideo
  isDeleted: boolean
}

export function VideoDetailView({ video, isDeleted }: VideoDetailViewProps): ReactElement {
  const { library } = useStores()
  const confirm = useConfirm()
  const isMissing = useIsFileMissing(video)
  const videoExport = useVideoExport(video)
  const { isPlayerMounted, unmountPlayer, remountPlayer } = usePlayerMount()
  const [deleteStatus, setDeleteStatus] = useState<'idle' | 'running' | 'failed'>('idle')
  const isDeleting = deleteStatus === 'running'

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

  const header = (
    <Header
      title="Video"
      subtitle={formatCreationDate(video)}
      onBack={goBack}
      actions={
        <IconButton
          icon="trash-2"
          label="Delete"
          color="danger"
          isDisabled={isDeleting || videoExport.isSavingToPhotos}
          onPress={confirmDelete}
        />
      }
    />
  )
  const footer = (
    <>
      <NoticeArea>
        {deleteStatus === 'failed' && (
          <Notice
            tone="danger"
            message="Couldn’t delete the video. Try again."
            onDismiss={() => setDeleteStatus('idle')}
          />
        )}
        {!isMissing && videoExport.notice && <Notice {...videoExport.notice} />}
      </NoticeArea>
      <ExportButtons videoExport={videoExport} isDisabled={isMissing || isDeleting} />
    </>
  )

  return (
    <Screen header={header} footer={footer}>
      {isMissing ? (
        <EmptyState
          icon="video-off"
          iconColor="warning"
          title="File missing"
          message="Reelknit no longer has this video. If you saved it to Photos, you’ll find it there."
        />
      ) : (
        <FittedPlayer video={video} isPlayerMounted={isPlayerMounted} />
      )}
      <VideoStats video={video} />
      <TitleEditor video={video} isDeleted={isDeleted} />
    </Screen>
  )
}
