import { AccessibilityInfo, type AccessibilityProps } from 'react-native'
import type { DraftClip } from '../../draft/model'
import type { RowMove } from '../../lib/reorder'

/** The props that let a screen reader reorder `clip` without dragging. */
export function createMoveActionProps(
  clip: DraftClip,
  clipCount: number,
  onMove: (move: RowMove) => void
): AccessibilityProps {
  const actions = [
    { name: 'moveUp', label: 'Move up', targetIndex: clip.order - 1 },
    { name: 'moveDown', label: 'Move down', targetIndex: clip.order + 1 }
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < clipCount)

  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: (event) => {
      const action = actions.find(({ name }) => name === event.nativeEvent.actionName)
      if (!action) return
      onMove({ id: clip.id, targetIndex: action.targetIndex })
      AccessibilityInfo.announceForAccessibility(
        `Moved to position ${action.targetIndex + 1} of ${clipCount}`
      )
    }
  }
}
