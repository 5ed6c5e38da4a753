import type { ReactElement } from 'react'
import { useStores } from '../../context/StoresContext'
import { countFreeSlots, MIN_CLIP_COUNT } from '../../draft/model'
import { MAX_CLIPS_MESSAGE } from '../../draft/notices'
import { useStoreState } from '../../hooks/useStoreState'
import { ButtonWithReason } from './ButtonWithReason'

export function AddVideosButton(): ReactElement {
  const stores = useStores()
  const { draft, activeImport, isAccessDenied } = useStoreState(stores.draft, (state) => state)
  const isImporting = activeImport !== null
  const isMainAction = draft.clips.length < MIN_CLIP_COUNT && !isAccessDenied

  return (
    <ButtonWithReason
      label={isImporting ? 'Importing…' : 'Add videos'}
      icon="plus"
      variant={isMainAction ? 'main' : 'secondary'}
      isBusy={isImporting}
      disabledReason={countFreeSlots(draft) === 0 ? MAX_CLIPS_MESSAGE : null}
      onPress={() => stores.draft.addVideos()}
    />
  )
}
