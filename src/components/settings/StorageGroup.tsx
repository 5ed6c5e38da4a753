import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import { formatCount, formatMegabytes } from '../../lib/text'
import { getLibrarySizeBytes } from '../../library/libraryStore'
import { GroupCard } from '../ui/GroupCard'
import { ListRow } from '../ui/ListRow'
import { Text } from '../ui/Text'

export function StorageGroup(): ReactElement {
  const { library, settings } = useStores()
  const videoCount = useStoreState(library, (state) => state.videos.length)
  const librarySizeBytes = useStoreState(library, getLibrarySizeBytes)
  const [draftSizeText, setDraftSizeText] = useState<string>()

  useEffect(() => {
    settings.measureDraftSizeBytes().then(
      (sizeBytes) => setDraftSizeText(formatMegabytes(sizeBytes)),
      () => setDraftSizeText('Unknown')
    )
  }, [settings])

  return (
    <View className="gap-2">
      <GroupCard title="Space used">
        <ListRow
          icon="film"
          title="Saved videos"
          subtitle={formatCount(videoCount, 'video')}
          value={formatMegabytes(librarySizeBytes)}
        />
        <ListRow icon="scissors" title="Clips in Create" subtitle="Freed when you save" value={draftSizeText} />
      </GroupCard>
      <Text variant="caption" className="px-1">
        Uninstalling Reelknit removes videos that you haven’t saved to Photos.
      </Text>
    </View>
  )
}
