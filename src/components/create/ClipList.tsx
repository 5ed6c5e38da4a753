import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedRef, useAnimatedStyle, useScrollOffset, withTiming } from 'react-native-reanimated'
import { useStores } from '../../context/StoresContext'
import { moveClip } from '../../draft/edits'
import { useStoreState } from '../../hooks/useStoreState'
import { getListHeight, type RowMove } from '../../lib/reorder'
import { ClipCard } from './ClipCard'
import { DraggableRow } from './DraggableRow'
import { useAutoScroll } from './useAutoScroll'
import { ROW_ANIMATION, useRowDrag } from './useRowDrag'

/** A card at the default text size, plus the gap below it. Used until the row is measured. */
const ESTIMATED_ROW_HEIGHT = 84

/** The draft's cards in a scroll view, followed by `footer`. */
export function ClipList({ footer }: { footer: ReactNode }): ReactElement {
  const stores = useStores()
  const clips = useStoreState(stores.draft, (state) => state.draft.clips)
  const [heightsById, setHeightsById] = useState<Partial<Record<string, number>>>({})
  const [viewportHeight, setViewportHeight] = useState(0)
  const rows = useMemo(
    () => clips.map(({ id }) => ({ id, height: heightsById[id] ?? ESTIMATED_ROW_HEIGHT })),
    [clips, heightsById]
  )

  function handleMove({ id, targetIndex }: RowMove): void {
    void stores.draft.applyEdit((draft) => moveClip(draft, id, targetIndex))
  }

  const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
  const scrollOffset = useScrollOffset(scrollViewRef)
  const controller = useRowDrag(rows, scrollOffset, handleMove)
  useAutoScroll({ rows, controller, scrollViewRef, scrollOffset, viewportHeight })
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(getListHeight(rows), ROW_ANIMATION) }))

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      testID="clip-list"
      scrollEnabled={controller.activeRowId === null}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View className="px-5 pb-4">
        <Animated.View style={[{ overflow: 'hidden' }, heightStyle]}>
          {clips.map((clip, index) => (
            <DraggableRow
              key={clip.id}
              row={rows[index]}
              rows={rows}
              controller={controller}
              scrollOffset={scrollOffset}
              onHeightChange={(height) => setHeightsById((heights) => ({ ...heights, [clip.id]: height }))}
            >
              <ClipCard clip={clip} isDragged={controller.activeRowId === clip.id} onMove={handleMove} />
            </DraggableRow>
          ))}
        </Animated.View>
        {footer}
      </View>
    </Animated.ScrollView>
  )
}
