import type { ReactElement } from 'react'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import { Header } from '../navigation/Header'
import { IconButton } from '../ui/IconButton'
import { Notice } from '../ui/Notice'
import { Screen } from '../ui/Screen'
import { EmptyLibrary } from './EmptyLibrary'
import { SelectionFooter } from './SelectionFooter'
import { SelectionHeader } from './SelectionHeader'
import { useSelection } from './useSelection'
import { VideoList } from './VideoList'

const TITLE = 'Joined Videos'

export function LibraryScreen(): ReactElement {
  const { library } = useStores()
  const videos = useStoreState(library, (state) => state.videos)
  const hasLoadFailed = useStoreState(library, (state) => state.hasLoadFailed)
  const { selectedIds, selectIds, toggleId, exitSelection } = useSelection()
  const reloadVideos = (): Promise<void> => library.loadVideos()

  if (videos.length === 0) {
    return (
      <Screen header={<Header title={TITLE} hasSettingsButton />}>
        <EmptyLibrary hasLoadFailed={hasLoadFailed} onReload={reloadVideos} />
      </Screen>
    )
  }

  const header = selectedIds ? (
    <SelectionHeader videos={videos} selectedCount={selectedIds.size} onSelect={selectIds} onExit={exitSelection} />
  ) : (
    <Header
      title={TITLE}
      hasSettingsButton
      actions={<IconButton icon="check-circle" label="Select videos" onPress={() => selectIds([])} />}
    />
  )
  const footer = selectedIds && (
    <SelectionFooter selectedIds={selectedIds} onDeleted={exitSelection} onDeleteFailed={selectIds} />
  )

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {hasLoadFailed && (
        <Notice
          tone="warning"
          message="Some videos couldn’t be loaded."
          action={{ label: 'Try again', onPress: reloadVideos }}
          className="mx-5 my-2"
        />
      )}
      <VideoList videos={videos} selectedIds={selectedIds} onToggle={toggleId} />
    </Screen>
  )
}
