import { router } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import { Header } from '../navigation/Header'
import { SoundtrackSheet } from '../soundtrack/SoundtrackSheet'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'
import { DraftBody } from './DraftBody'
import { DraftNotices } from './DraftNotices'
import { JoinControls } from './JoinControls'
import { StartOverButton } from './StartOverButton'

export function CreateScreen(): ReactElement {
  const stores = useStores()
  const isLoaded = useStoreState(stores.draft, (state) => state.isLoaded)
  const [isSoundtrackOpen, setIsSoundtrackOpen] = useState(false)
  const header = <Header title="Create" actions={<StartOverButton />} hasSettingsButton />

  // Reopens a result that was neither saved nor discarded before the app was closed.
  useEffect(() => {
    if (stores.join.getState().result) router.navigate('/result')
  }, [stores])

  if (!isLoaded) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="alert-circle"
          iconColor="danger"
          title="Your clips couldn’t be loaded"
          message="Nothing was deleted. Check that your phone has some free space, then retry."
        >
          <Button label="Retry" className="w-full max-w-xs" onPress={() => stores.draft.loadDraft()} />
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen header={header} isScrollable={false}>
      <View className="min-h-20 flex-1">
        <DraftBody onOpenSoundtrack={() => setIsSoundtrackOpen(true)} />
      </View>
      <View className="shrink gap-2 border-t border-line px-5 py-3">
        <DraftNotices />
        <JoinControls />
      </View>
      <SoundtrackSheet isOpen={isSoundtrackOpen} onOpenChange={setIsSoundtrackOpen} />
    </Screen>
  )
}
