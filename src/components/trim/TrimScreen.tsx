import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useStores } from '../../context/StoresContext'
import { findClip, getClipLabel } from '../../draft/model'
import { describeSourceProblem } from '../../draft/rules'
import { useStoreState } from '../../hooks/useStoreState'
import { UnavailableScreen } from '../player/UnavailableScreen'
import { TrimEditor } from './TrimEditor'

export function TrimScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const stores = useStores()
  const clip = useStoreState(stores.draft, (state) => findClip(state.draft, id))
  const problem = useStoreState(stores.draft, (state) => clip && state.problems[clip.sourceUri])

  if (!clip) {
    return (
      <UnavailableScreen
        screenTitle="Trim clip"
        icon="film"
        title="Clip not found"
        message="This clip is no longer in your video."
      />
    )
  }
  if (problem) {
    const message = describeSourceProblem(getClipLabel(clip), problem)
    return <UnavailableScreen screenTitle="Trim clip" icon="video-off" title="Can’t open this clip" message={message} />
  }
  return <TrimEditor key={clip.id} clip={clip} />
}
