import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated'
import { getDragTop, getRowTop, moveRow, type Row } from '../../lib/reorder'
import { Icon } from '../ui/Icon'
import { ROW_ANIMATION, type RowDragController } from './useRowDrag'

const LONG_PRESS_MS = 350

interface DraggableRowProps {
  row: Row
  rows: Row[]
  controller: RowDragController
  scrollOffset: SharedValue<number>
  onHeightChange: (height: number) => void
  /** The grip is drawn over its leading edge. */
  children: ReactNode
}

/** Positioned only by its transform, so that React's reordering after a drop moves nothing. */
export function DraggableRow({
  row,
  rows,
  controller,
  scrollOffset,
  onHeightChange,
  children
}: DraggableRowProps): ReactElement {
  const { drag, pendingMove, activeRowId, createDragGesture } = controller
  const isActive = activeRowId === row.id
  const isOtherRowActive = activeRowId !== null && !isActive
  const gripGesture = createDragGesture(row).minDistance(0).withTestId(`grip-${row.id}`)
  const longPressGesture = createDragGesture(row)
    .activateAfterLongPress(LONG_PRESS_MS)
    .withTestId(`long-press-${row.id}`)

  const positionStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get()
    if (currentDrag?.row.id === row.id) {
      return { transform: [{ translateY: getDragTop(rows, currentDrag, scrollOffset.get()) }] }
    }
    const move = pendingMove.get()
    const top = getRowTop(move ? moveRow(rows, move) : rows, row.id)
    return { transform: [{ translateY: withTiming(top, ROW_ANIMATION) }] }
  })

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The height is 0 while the navigator hides this screen.
    if (layout.height > 0) onHeightChange(layout.height)
  }

  return (
    <Animated.View
      style={[styles.row, isActive && styles.activeRow, isOtherRowActive && styles.disabledRow, positionStyle]}
    >
      <GestureDetector gesture={longPressGesture} touchAction="pan-y">
        <View collapsable={false} className="pb-2" onLayout={handleLayout}>
          {children}
        </View>
      </GestureDetector>
      {rows.length > 1 && (
        <GestureDetector gesture={gripGesture}>
          <View
            testID="drag-grip"
            collapsable={false}
            className="absolute bottom-2 left-0 top-0 w-11 justify-center pl-2"
          >
            <Icon name="menu" size={16} color={isActive ? 'accent' : 'secondary'} />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
  activeRow: { zIndex: 1 },
  // A second finger must not remove or open a clip during a drag.
  disabledRow: { pointerEvents: 'none' }
})
