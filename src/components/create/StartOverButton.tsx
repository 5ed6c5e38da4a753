import type { ReactElement } from 'react'
import { useConfirm } from '../../context/ConfirmContext'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import { HeaderButton } from '../navigation/HeaderButton'

/** Renders nothing while there is nothing to clear, or while an import would refill the draft. */
export function StartOverButton(): ReactElement | null {
  const stores = useStores()
  const confirm = useConfirm()
  const { draft, activeImport } = useStoreState(stores.draft, (state) => state)
  const hasContent = draft.clips.length > 0 || draft.audioFileUri !== null
  if (!hasContent || activeImport) return null

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Start over?',
      message: 'This clears your clips, trims and soundtrack. The original files stay on your phone.',
      confirmLabel: 'Start over',
      isDestructive: true
    })
    if (isConfirmed) await stores.draft.clearDraft()
  }

  return <HeaderButton label="Start over" onPress={handlePress} />
}
