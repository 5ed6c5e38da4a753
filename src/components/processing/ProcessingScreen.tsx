import { router } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import { JoinFailure } from './JoinFailure'
import { JoinProgress } from './JoinProgress'

export function ProcessingScreen(): ReactElement | null {
  const { system } = useServices()
  const { join } = useStores()
  const job = useStoreState(join, (state) => state.job)
  const hasResult = useStoreState(join, (state) => state.result !== null)
  const isIdle = job.status === 'idle'
  const isCancelledByUser = job.errorCode === 'cancelled'

  useEffect(() => {
    if (hasResult) {
      system.playHaptic('success')
      router.replace('/result')
    } else if (isIdle || isCancelledByUser) {
      router.dismissTo('/')
    }
  }, [hasResult, isIdle, isCancelledByUser, system])

  if (isIdle) return null
  if (job.errorMessage === null || isCancelledByUser) return <JoinProgress job={job} />
  return <JoinFailure message={job.errorMessage} wasBackgrounded={job.errorCode === 'backgrounded'} />
}
