import { router } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { useStores } from '../../context/StoresContext'
import { ResultView } from './ResultView'

export function ResultScreen(): ReactElement | null {
  const { join } = useStores()
  // The state at mount, so that the content stays during the transition after Save or Discard.
  const [{ job, result }] = useState(join.getState)

  useEffect(() => {
    if (!result) router.dismissTo('/')
  }, [result])

  // A result that is reopened at launch must not start playing sound unprompted.
  return result && <ResultView video={result} shouldAutoplay={job.status === 'succeeded'} />
}
