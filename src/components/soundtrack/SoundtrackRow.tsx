import type { ReactElement } from 'react'
import { useStores } from '../../context/StoresContext'
import { isSoundtrackMissing } from '../../draft/rules'
import { describeSoundtrack } from '../../draft/soundtrack'
import { useStoreState } from '../../hooks/useStoreState'
import { GroupCard } from '../ui/GroupCard'
import { ListRow } from '../ui/ListRow'

export function SoundtrackRow({ onPress }: { onPress: () => void }): ReactElement {
  const stores = useStores()
  const { draft, problems } = useStoreState(stores.draft, (state) => state)
  const isMissing = isSoundtrackMissing(draft, problems)

  return (
    <GroupCard>
      <ListRow
        icon={isMissing ? 'alert-circle' : 'music'}
        title="Soundtrack"
        subtitle={isMissing ? 'The MP3 file is missing' : describeSoundtrack(draft)}
        maxSubtitleLines={2}
        isDestructive={isMissing}
        onPress={onPress}
      />
    </GroupCard>
  )
}
