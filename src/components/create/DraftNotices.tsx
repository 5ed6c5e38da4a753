import type { ReactElement } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import { Notice } from '../ui/Notice'

/** Taller notices scroll, so that large text leaves room for the clips. */
const MAX_WINDOW_FRACTION = 0.3

/** Placed in the footer, where a notice is always visible and does not move the cards. */
export function DraftNotices(): ReactElement | null {
  const stores = useStores()
  const notice = useStoreState(stores.draft, (state) => state.notice)
  const hasWriteFailed = useStoreState(stores.draft, (state) => state.hasWriteFailed)
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION
  if (!notice && !hasWriteFailed) return null

  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight }} contentContainerClassName="gap-2">
      {hasWriteFailed && (
        <Notice
          tone="danger"
          message="Your changes aren’t saved. Check your free space."
          action={{ label: 'Retry', onPress: () => stores.draft.writeDraft() }}
        />
      )}
      {notice && (
        <Notice
          // Consecutive removals can have the same message. A new key announces each one.
          key={notice.removedClip?.clip.id}
          tone={notice.tone}
          message={notice.message}
          action={notice.removedClip && { label: 'Undo', onPress: () => stores.draft.undoRemoval() }}
          onDismiss={() => stores.draft.dismissNotice()}
        />
      )}
    </ScrollView>
  )
}
