import { useState, type ReactElement } from 'react'
import { useStores } from '../../context/StoresContext'
import type { Draft } from '../../draft/model'
import { isSoundtrackMissing, MISSING_MP3_MESSAGE } from '../../draft/rules'
import { useStoreState } from '../../hooks/useStoreState'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { NoticeArea } from '../ui/NoticeArea'
import { Sheet } from '../ui/Sheet'
import { MusicOptionRows } from './MusicOptionRows'
import { SourceRows } from './SourceRows'

interface SoundtrackSheetProps {
  isOpen: boolean
  onOpenChange: (isOpen: boolean) => void
}

/** Each change is applied to the draft at once. Done only closes the sheet. */
export function SoundtrackSheet({ isOpen, onOpenChange }: SoundtrackSheetProps): ReactElement {
  const stores = useStores()
  const { draft, problems, activeImport } = useStoreState(stores.draft, (state) => state)
  const [importError, setImportError] = useState<string | null>(null)
  const errorMessage = importError ?? (isSoundtrackMissing(draft, problems) ? MISSING_MP3_MESSAGE : null)

  function handleEdit(edit: (draft: Draft) => Draft): void {
    setImportError(null)
    void stores.draft.applyEdit(edit)
  }

  async function handlePickFile(): Promise<void> {
    setImportError(null)
    const message = await stores.draft.pickAudioFile()
    setImportError(message)
    // The user may have closed the sheet during a slow import.
    if (message) onOpenChange(true)
  }

  function handleClose(): void {
    setImportError(null)
    onOpenChange(false)
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Soundtrack"
      onClose={handleClose}
      footer={
        <>
          <NoticeArea>{errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}</NoticeArea>
          <Button label="Done" onPress={handleClose} />
        </>
      }
    >
      <SourceRows
        draft={draft}
        problems={problems}
        isImporting={activeImport !== null}
        onEdit={handleEdit}
        onPickFile={handlePickFile}
      />
      <MusicOptionRows draft={draft} problems={problems} onEdit={handleEdit} />
    </Sheet>
  )
}
