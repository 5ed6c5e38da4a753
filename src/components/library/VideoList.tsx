import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list'
import { useScrollToTop } from 'expo-router'
import { useCallback, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import type { JoinedVideo } from '../../library/model'
import { SavedVideoCard } from './SavedVideoCard'
import { VideoRow } from './VideoRow'

interface VideoListProps {
  videos: readonly JoinedVideo[]
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null
  onToggle: (id: string) => void
}

export function VideoList({ videos, selectedIds, onToggle }: VideoListProps): ReactElement {
  const { library } = useStores()
  const lastSavedId = useStoreState(library, (state) => state.lastSavedId)
  const lastSavedVideo = videos.find(({ id }) => id === lastSavedId)
  const listRef = useRef<FlashListRef<JoinedVideo>>(null)
  useScrollToTop(listRef)

  const renderRow = useCallback<ListRenderItem<JoinedVideo>>(
    ({ item }) => (
      <VideoRow
        video={item}
        isSelecting={selectedIds !== null}
        isSelected={selectedIds?.has(item.id) ?? false}
        onToggle={onToggle}
      />
    ),
    [onToggle, selectedIds]
  )

  return (
    <FlashList
      // A save remounts the list at its top. It cannot be scrolled then, because Result covers it.
      key={lastSavedId}
      ref={listRef}
      testID="video-list"
      data={videos}
      renderItem={renderRow}
      keyExtractor={getVideoId}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        lastSavedVideo && <SavedVideoCard video={lastSavedVideo} onDismiss={() => library.dismissLastSaved()} />
      }
    />
  )
}

function getVideoId({ id }: JoinedVideo): string {
  return id
}

function RowSeparator(): ReactElement {
  return <View className="mx-5 h-px bg-line" />
}
