import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { MIN_CLIP_COUNT } from '../../draft/model'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useStoreState } from '../../hooks/useStoreState'
import { ignoreRejection } from '../../lib/promises'
import { SoundtrackRow } from '../soundtrack/SoundtrackRow'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Notice } from '../ui/Notice'
import { AddVideosButton } from './AddVideosButton'
import { ClipList } from './ClipList'

const ACCESS_PROMPT = 'Allow access to your videos'
const OPEN_SETTINGS_LABEL = 'Open settings'
const PROMPT_CLASSES = 'w-full max-w-72 gap-4 self-center py-1'

/** The scrolling part of Create: the clips or the empty hint, Add videos and the soundtrack row. */
export function DraftBody({ onOpenSoundtrack }: { onOpenSoundtrack: () => void }): ReactElement {
  const { system } = useServices()
  const stores = useStores()
  const isEmpty = useStoreState(stores.draft, (state) => state.draft.clips.length === 0)
  const isAccessDenied = useStoreState(stores.draft, (state) => state.isAccessDenied)
  const openSettings = (): Promise<void> => ignoreRejection(system.openSettings())

  if (isEmpty) {
    return (
      <ScrollView contentContainerClassName="grow gap-3 px-5 pb-4">
        {isAccessDenied ? <AccessPrompt onOpenSettings={openSettings} /> : <EmptyHint />}
        <SoundtrackRow onPress={onOpenSoundtrack} />
      </ScrollView>
    )
  }

  return (
    <ClipList
      footer={
        <View className="gap-4">
          {isAccessDenied && (
            <Notice
              tone="warning"
              message={ACCESS_PROMPT}
              action={{ label: OPEN_SETTINGS_LABEL, onPress: openSettings }}
            />
          )}
          <AddVideosButton />
          <SoundtrackRow onPress={onOpenSoundtrack} />
        </View>
      }
    />
  )
}

function EmptyHint(): ReactElement {
  return (
    <EmptyState
      icon="film"
      title={`Add at least ${MIN_CLIP_COUNT} videos to begin`}
      message="Trim them, add music, make one video."
      className={PROMPT_CLASSES}
    >
      <View className="w-full">
        <AddVideosButton />
      </View>
    </EmptyState>
  )
}

function AccessPrompt({ onOpenSettings }: { onOpenSettings: () => Promise<void> }): ReactElement {
  useAnnouncement(ACCESS_PROMPT)

  return (
    <EmptyState
      icon="lock"
      iconColor="warning"
      title={ACCESS_PROMPT}
      message="The videos you pick stay on your phone."
      className={PROMPT_CLASSES}
    >
      <View className="w-full gap-2">
        <Button label={OPEN_SETTINGS_LABEL} onPress={onOpenSettings} />
        <AddVideosButton />
      </View>
    </EmptyState>
  )
}
