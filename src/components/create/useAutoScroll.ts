import { useEffect } from 'react'
import type Animated from 'react-native-reanimated'
import {
  scrollTo,
  useFrameCallback,
  type AnimatedRef,
  type SharedValue
} from 'react-native-reanimated'
import { getAutoScrollDistance, type Row } from '../../lib/reorder'
import type { RowDragController } from './useRowDrag'

interface AutoScrollOptions {
  rows: Row[]
  controller: RowDragController
  scrollViewRef: AnimatedRef<Animated.ScrollView>
  scrollOffset: SharedValue<number>
  viewportHeight: number
}

/** Scrolls the list while a row is held near the top or bottom of the viewport. */
export function useAutoScroll({
  rows,
  controller: { drag, activeRowId },
  scrollViewRef,
  scrollOffset,
  viewportHeight
}: AutoScrollOptions): void {
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const currentDrag = drag.get()
    if (!currentDrag) return
    const viewport = { scrollOffset: scrollOffset.get(), height: viewportHeight }
    const distance = getAutoScrollDistance(rows, currentDrag, viewport, timeSincePreviousFrame ?? 0)
    if (distance !== 0) scrollTo(scrollViewRef, 0, viewport.scrollOffset + distance, false)
  }, false)

  useEffect(() => frameCallback.setActive(activeRowId !== null), [activeRowId, frameCallback])
}
