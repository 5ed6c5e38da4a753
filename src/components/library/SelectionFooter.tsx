import { useState, type ReactElement } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useConfirm } from '../../context/ConfirmContext'
import { useStores } from '../../context/StoresContext'
import { formatCount } from '../../lib/text'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { NoticeArea } from '../ui/NoticeArea'
import { createDeleteConfirmation } from '../video/createDeleteConfirmation'

interface SelectionFooterProps {
  selectedIds: ReadonlySet<string>
  onDeleted: () => void
  onDeleteFailed: (failedIds: string[]) => void
}

export function SelectionFooter({ selectedIds, onDeleted, onDeleteFailed }: SelectionFooterProps): ReactElement {
  const { library } = useStores()
  const confirm = useConfirm()
  const [isDeleting, setIsDeleting] = useState(false)
  const [failedCount, setFailedCount] = useState(0)
  const selectionLabel = formatCount(selectedIds.size, 'video')

  async function confirmDelete(): Promise<void> {
    if (!(await confirm(createDeleteConfirmation(selectedIds.size)))) return
    setIsDeleting(true)
    const failedIds = await library.deleteVideos([...selectedIds])
    setIsDeleting(false)
    setFailedCount(failedIds.length)
    if (failedIds.length > 0) {
      onDeleteFailed(failedIds)
    } else {
      AccessibilityInfo.announceForAccessibility(`${selectionLabel} deleted`)
      onDeleted()
    }
  }

  return (
    <>
      <NoticeArea>
        {failedCount > 0 && !isDeleting && (
          <Notice tone="danger" message={`Couldn’t delete ${formatCount(failedCount, 'video')}. Try again.`} />
        )}
      </NoticeArea>
      <Button
        label={selectedIds.size === 0 ? 'Delete' : `Delete ${selectionLabel}`}
        icon="trash-2"
        variant="danger"
        isBusy={isDeleting}
        isDisabled={selectedIds.size === 0}
        onPress={confirmDelete}
      />
    </>
  )
}
