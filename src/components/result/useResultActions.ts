import { router } from 'expo-router'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useConfirm } from '../../context/ConfirmContext'
import { useStores } from '../../context/StoresContext'
import { usePlayerMount } from '../video/usePlayerMount'

type ResultAction = 'save' | 'discard'

const ERROR_MESSAGES: Record<ResultAction, string> = {
  save: 'Couldn’t save, but your video is still here. Free up some space, then try again.',
  discard: 'Couldn’t discard the video. Try again.'
}

interface ResultActions {
  activeAction: ResultAction | null
  errorMessage: string | null
  isPlayerMounted: boolean
  saveResult: (title: string) => Promise<void>
  confirmDiscard: () => Promise<void>
}

/** Save and Discard. Each leaves the screen when it succeeds, and sets `errorMessage` when it fails. */
export function useResultActions(): ResultActions {
  const { join } = useStores()
  const confirm = useConfirm()
  const { isPlayerMounted, unmountPlayer, remountPlayer } = usePlayerMount()
  const [activeAction, setActiveAction] = useState<ResultAction | null>(null)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  async function runAction(action: ResultAction, task: () => Promise<void>): Promise<void> {
    Keyboard.dismiss()
    setActiveAction(action)
    setErrorMessage(null)
    await unmountPlayer()
    try {
      await task()
      router.dismissTo(action === 'save' ? '/videos' : '/')
    } catch {
      setActiveAction(null)
      setErrorMessage(ERROR_MESSAGES[action])
      remountPlayer()
    }
  }

  function saveResult(title: string): Promise<void> {
    return runAction('save', () => join.saveResult(title))
  }

  async function confirmDiscard(): Promise<void> {
    if (activeAction) return
    const isConfirmed = await confirm({
      title: 'Discard this video?',
      message: 'It hasn’t been saved. Your clips stay in Create, so you can join them again.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true
    })
    if (isConfirmed) await runAction('discard', () => join.discardResult())
  }

  return { activeAction, errorMessage, isPlayerMounted, saveResult, confirmDiscard }
}
