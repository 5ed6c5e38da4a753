import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useConfirm } from '../../context/ConfirmContext'
import { useStores } from '../../context/StoresContext'
import { canPreview, getJoinBlocker } from '../../draft/rules'
import { useStoreState } from '../../hooks/useStoreState'
import type { SpaceShortage } from '../../join/joinStore'
import { describeDownscaling, describeOutput } from '../../join/summary'
import { formatMegabytes } from '../../lib/text'
import { Button } from '../ui/Button'
import { ButtonWithReason } from './ButtonWithReason'
import { StatusLine } from './StatusLine'

/** The summary of the output, Preview and Join. */
export function JoinControls(): ReactElement {
  const stores = useStores()
  const confirm = useConfirm()
  const { draft, problems, activeImport } = useStoreState(stores.draft, (state) => state)
  const estimatedSizeBytes = useStoreState(stores.join, (state) => state.estimatedSizeBytes)
  const blocker = activeImport ? 'Wait until importing finishes' : getJoinBlocker(draft, problems)
  const isPlayable = canPreview(draft, problems)

  function confirmLowSpace({ freeBytes, requiredBytes }: SpaceShortage): Promise<boolean> {
    return confirm({
      title: 'Your phone is low on space',
      message: `Joining may need ${formatMegabytes(requiredBytes)}, and only ${formatMegabytes(freeBytes)} is free. Free up some space or trim your clips.`,
      confirmLabel: 'Join anyway'
    })
  }

  async function handleJoin(): Promise<void> {
    const shortage = await stores.join.findSpaceShortage()
    if (shortage && !(await confirmLowSpace(shortage))) return
    void stores.join.startJoin()
    router.push('/processing')
  }

  return (
    <>
      {isPlayable && (
        <View>
          <StatusLine message={describeOutput(draft, estimatedSizeBytes)} color="primary" />
          {!blocker && <StatusLine message={describeDownscaling(draft)} />}
        </View>
      )}
      <ButtonWithReason
        label="Join"
        disabledReason={blocker}
        leading={
          isPlayable && (
            <Button
              label="Preview"
              icon="play"
              variant="secondary"
              isDisabled={activeImport !== null}
              onPress={() => router.push('/preview')}
            />
          )
        }
        onPress={handleJoin}
      />
    </>
  )
}
