import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { AppState } from 'react-native'
import { useConfirm } from '../../context/ConfirmContext'
import { useStores } from '../../context/StoresContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import type { JoinedVideo } from '../../library/model'
import type { ConfirmOptions } from '../ui/ConfirmDialog'
import { TitleField } from '../video/TitleField'
import { useTitleForm } from '../video/useTitleForm'

const LEAVE_CONFIRMATION: ConfirmOptions = {
  title: 'Leave without renaming?',
  message: 'The new title couldn’t be saved, so the video will keep its old one.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep editing'
}

interface TitleEditorProps {
  video: JoinedVideo
  isDeleted: boolean
}

/** Renames `video` when the user leaves the field, the screen or the app. */
export function TitleEditor({ video, isDeleted }: TitleEditorProps): ReactElement {
  const { library } = useStores()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { control, trigger, setError } = useTitleForm(video.title)
  const typedTitle = useWatch({ control, name: 'title' })
  const [wasRenamed, setWasRenamed] = useState(false)
  const isLeavePending = useRef(false)
  const hasUnsavedTitle = !isDeleted && typedTitle.trim() !== video.title
  const statusText = wasRenamed && !hasUnsavedTitle ? 'Title saved' : null

  /** Resolves with false when the typed title is invalid or could not be written. */
  async function saveTitle(): Promise<boolean> {
    if (!hasUnsavedTitle) return true
    if (!(await trigger('title'))) return false
    try {
      await library.renameVideo(video.id, typedTitle)
      setWasRenamed(true)
      return true
    } catch {
      setError('title', { message: 'Couldn’t save the title. Free up some space, then try again.' })
      return false
    }
  }

  useAnnouncement(statusText)

  usePreventRemove(hasUnsavedTitle, async ({ data }) => {
    if (isLeavePending.current) return
    isLeavePending.current = true
    const canLeave = (await saveTitle()) || (await confirm(LEAVE_CONFIRMATION))
    isLeavePending.current = false
    if (canLeave) navigation.dispatch(data.action)
  })

  const handleAppStateChange = useEffectEvent(() => void saveTitle())
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleAppStateChange())
    return () => subscription.remove()
  }, [])

  return <TitleField control={control} statusText={statusText} onBlur={saveTitle} />
}
