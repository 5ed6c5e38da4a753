import { useEffect, useState } from 'react'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'
import { useServices } from '../../context/ServicesContext'
import {
  findDropIndex,
  getDragTop,
  getRowIndex,
  getRowTop,
  type Row,
  type RowDrag,
  type RowMove
} from '../../lib/reorder'

export const ROW_ANIMATION = { duration: 180 }

export interface RowDragController {
  /** Null unless a finger holds a row. */
  drag: SharedValue<RowDrag | null>
  /** The move that the rows display ahead of React. Applying it to the new order changes nothing. */
  pendingMove: SharedValue<RowMove | null>
  /** The row that is held, or that is still animating to its position after a drop. */
  activeRowId: string | null
  createDragGesture: (row: Row) => PanGesture
}

/** Tracks a drag on the UI thread. React renders only when a row is lifted, dropped and at rest. */
export function useRowDrag(
  rows: Row[],
  scrollOffset: SharedValue<number>,
  onMove: (move: RowMove) => void
): RowDragController {
  const { system } = useServices()
  const drag = useSharedValue<RowDrag | null>(null)
  const pendingMove = useSharedValue<RowMove | null>(null)
  const [activeRow, setActiveRow] = useState<{ id: string; isDropped: boolean } | null>(null)

  // Queued on the UI thread behind the rows' new styles, so that the old order is never displayed.
  useEffect(() => {
    scheduleOnUI(() => pendingMove.set(null))
  }, [pendingMove, rows])

  useEffect(() => {
    if (!activeRow?.isDropped) return
    const timer = setTimeout(() => setActiveRow(null), ROW_ANIMATION.duration)
    return () => clearTimeout(timer)
  }, [activeRow])

  function handleLift(id: string): void {
    system.playHaptic('lift')
    setActiveRow({ id, isDropped: false })
  }

  function handleTargetChange(): void {
    system.playHaptic('selection')
  }

  function handleDrop(id: string, move: RowMove | null): void {
    system.playHaptic('drop')
    setActiveRow({ id, isDropped: true })
    if (move) onMove(move)
  }

  function updatePendingMove(): void {
    'worklet'
    const currentDrag = drag.get()
    if (!currentDrag) return
    const { id } = currentDrag.row
    const startIndex = getRowIndex(rows, id)
    const targetIndex = findDropIndex(rows, id, getDragTop(rows, currentDrag, scrollOffset.get()))
    if (targetIndex === (pendingMove.get()?.targetIndex ?? startIndex)) return
    pendingMove.set(targetIndex === startIndex ? null : { id, targetIndex })
    scheduleOnRN(handleTargetChange)
  }

  // Auto-scrolling moves the list under a finger that is not moving.
  useAnimatedReaction(() => scrollOffset.get(), updatePendingMove)

  function createDragGesture(row: Row): PanGesture {
    return Gesture.Pan()
      .enabled(rows.length > 1)
      .onStart(() => {
        if (drag.get()) return
        const startViewportTop = getRowTop(rows, row.id) - scrollOffset.get()
        drag.set({ row, startViewportTop, translationY: 0 })
        scheduleOnRN(handleLift, row.id)
      })
      .onUpdate(({ translationY }) => {
        const currentDrag = drag.get()
        if (currentDrag?.row.id !== row.id) return
        drag.set({ ...currentDrag, translationY })
        updatePendingMove()
      })
      .onEnd((_event, isCompleted) => {
        if (drag.get()?.row.id !== row.id) return
        drag.set(null)
        if (!isCompleted) pendingMove.set(null)
        scheduleOnRN(handleDrop, row.id, pendingMove.get())
      })
  }

  return { drag, pendingMove, activeRowId: activeRow?.id ?? null, createDragGesture }
}
