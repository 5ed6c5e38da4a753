import { useState, type ComponentProps } from 'react'
import { Keyboard } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { ignoreRejection } from '../../lib/promises'
import type { JoinedVideo } from '../../library/model'
import type { Notice } from '../ui/Notice'

type NoticeProps = ComponentProps<typeof Notice>

export interface VideoExport {
  /** The outcome of the latest action, when there is one to report. */
  notice: NoticeProps | null
  isSavingToPhotos: boolean
  shareVideo: () => Promise<void>
  saveToPhotos: () => Promise<void>
}

/** Share and Save to Photos for a saved video. Neither rejects. */
export function useVideoExport(video: JoinedVideo): VideoExport {
  const { system } = useServices()
  const { library } = useStores()
  const [notice, setNotice] = useState<NoticeProps | null>(null)
  const [isSavingToPhotos, setIsSavingToPhotos] = useState(false)

  const savedNotice: NoticeProps = { tone: 'success', message: 'Saved to Photos' }
  const deniedNotice: NoticeProps = {
    tone: 'warning',
    message: 'Allow Reelknit to add to Photos, then try again.',
    action: { label: 'Open settings', onPress: () => ignoreRejection(system.openSettings()) }
  }

  async function runExport(task: () => Promise<void>, errorMessage: string): Promise<void> {
    Keyboard.dismiss()
    setNotice(null)
    try {
      await task()
    } catch {
      await library.checkFile(video)
      setNotice({ tone: 'danger', message: errorMessage })
    }
  }

  function shareVideo(): Promise<void> {
    return runExport(
      () => system.shareFile(video.fileUri, 'video/mp4'),
      'Couldn’t share the video. Try again.'
    )
  }

  async function saveToPhotos(): Promise<void> {
    setIsSavingToPhotos(true)
    await runExport(async () => {
      const outcome = await system.saveToPhotos(video.fileUri)
      setNotice(outcome === 'saved' ? savedNotice : deniedNotice)
    }, 'Couldn’t save to Photos. Free up some space, then try again.')
    setIsSavingToPhotos(false)
  }

  return {
    notice: notice && { ...notice, onDismiss: () => setNotice(null) },
    isSavingToPhotos,
    shareVideo,
    saveToPhotos
  }
}
