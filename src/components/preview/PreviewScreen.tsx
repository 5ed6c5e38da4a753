import { useState, type ReactElement } from 'react'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import { getDraftFrame, getFrameShape } from '../../join/frame'
import { describeUnplayableClip } from '../../join/previewLabels'
import { createJoinRequest } from '../../join/request'
import { formatCount } from '../../lib/text'
import { goBack } from '../navigation/goBack'
import { Header } from '../navigation/Header'
import { UnavailableScreen } from '../player/UnavailableScreen'
import { Screen } from '../ui/Screen'
import { DraftPlayer } from './DraftPlayer'

export function PreviewScreen(): ReactElement {
  const stores = useStores()
  const draft = useStoreState(stores.draft, (state) => state.draft)
  const problem = useStoreState(stores.draft, (state) => describeUnplayableClip(state.draft, state.problems))
  const [retryCount, setRetryCount] = useState(0)
  const outputFrame = getDraftFrame(draft)

  if (problem) {
    return <UnavailableScreen screenTitle="Preview" icon="video-off" title="Can’t preview yet" message={problem} />
  }
  if (!outputFrame) {
    return (
      <UnavailableScreen
        screenTitle="Preview"
        icon="film"
        title="Nothing to preview"
        message="Add videos to see how they play together."
      />
    )
  }

  const subtitle = `${formatCount(draft.clips.length, 'clip')} · ${getFrameShape(outputFrame)}`
  return (
    <Screen
      bodyClassName="gap-0 pb-4"
      header={<Header title="Preview" subtitle={subtitle} backIcon="x" backLabel="Close" onBack={goBack} />}
    >
      <DraftPlayer
        // A new key replaces the players: after a failure, or when an import that was in progress ends.
        key={JSON.stringify([retryCount, createJoinRequest(draft)])}
        draft={draft}
        outputFrame={outputFrame}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </Screen>
  )
}
