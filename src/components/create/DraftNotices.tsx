import type { ReactElement } from 'react'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import { Notice } from '../ui/Notice'
import { NoticeArea } from '../ui/NoticeArea'

/** Placed in the footer, where a notice is always visible and does not move the cards. */
export function DraftNotices(): ReactElement | null {
  const stores = useStores()
  const notice = useStoreState(stores.draft, (state) => state.notice)
  const hasWriteFailed = useStoreState(stores.draft, (state) => state.hasWriteFailed)

  return (
    <NoticeArea>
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
    </NoticeArea>
  )
}
