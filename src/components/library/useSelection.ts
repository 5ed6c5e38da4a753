import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useState } from 'react'
import { BackHandler, Platform } from 'react-native'

interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null
  /** Enters selection mode with exactly `ids` selected. */
  selectIds: (ids: readonly string[]) => void
  /** Also enters selection mode. Keeps its identity between renders. */
  toggleId: (id: string) => void
  exitSelection: () => void
}

/** Selection mode, which also ends on Android's back button and when the screen loses focus. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null)
  const isSelecting = selectedIds !== null

  const exitSelection = useCallback(() => setSelectedIds(null), [])

  const toggleId = useCallback((id: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds)
      if (nextIds.has(id)) nextIds.delete(id)
      else nextIds.add(id)
      return nextIds
    })
  }, [])

  // The cleanup function runs on blur.
  useFocusEffect(useCallback(() => exitSelection, [exitSelection]))

  useEffect(() => {
    if (!isSelecting || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      exitSelection()
      return true
    })
    return () => subscription.remove()
  }, [exitSelection, isSelecting])

  return { selectedIds, selectIds: (ids) => setSelectedIds(new Set(ids)), toggleId, exitSelection }
}
