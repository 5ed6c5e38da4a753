import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useStores } from '../../context/StoresContext'
import type { DraftClip } from '../../draft/model'
import { createTrimForm, hasErrors } from '../../draft/trimForm'
import { formatDuration } from '../../lib/time'
import { goBack } from '../navigation/goBack'
import { Header } from '../navigation/Header'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { TrimControls } from './TrimControls'
import type { ClipOptions } from './TrimTools'

/** Holds the unsaved changes to `clip`. */
export function TrimEditor({ clip }: { clip: DraftClip }): ReactElement {
  const stores = useStores()
  const [form, setForm] = useState(() => createTrimForm(clip, clip.durationMs))
  const [options, setOptions] = useState<ClipOptions>({ isMuted: clip.isMuted, rotation: clip.rotation })
  const [retryCount, setRetryCount] = useState(0)

  function saveClip(): void {
    void stores.draft.updateClip(clip.id, { ...form.trim, ...options })
    goBack()
  }

  return (
    <Screen
      bodyClassName="gap-0 py-0"
      header={
        <Header
          title={`Trim clip ${clip.order + 1}`}
          actions={
            <Text variant="caption" hasTabularDigits maxFontSizeMultiplier={1.3} className="pr-3">
              Full clip {formatDuration(clip.durationMs)}
            </Text>
          }
        />
      }
      footer={
        <View className="flex-row gap-3">
          <Button label="Cancel" variant="secondary" className="flex-1" onPress={goBack} />
          <Button label="Save" className="flex-1" isDisabled={hasErrors(form)} onPress={saveClip} />
        </View>
      }
    >
      <TrimControls
        // A new key replaces a player that failed.
        key={retryCount}
        clip={{ ...clip, ...options }}
        form={form}
        onFormChange={setForm}
        onOptionsChange={setOptions}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </Screen>
  )
}
