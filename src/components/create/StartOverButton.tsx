import type { ReactElement } from 'react'
import { useConfirm } from '../../context/ConfirmContext'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** Leaves room for the header's title on a narrow phone. */
const MAX_FONT_SCALE = 1.5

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

  return (
    <Touchable className="min-h-11 justify-center rounded-control px-3 active:bg-white/10" onPress={handlePress}>
      <Text variant="label" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Start over
      </Text>
    </Touchable>
  )
}
