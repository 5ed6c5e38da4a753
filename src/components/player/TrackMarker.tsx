import type { ReactElement } from 'react'
import { View, type AccessibilityActionEvent, type ViewProps } from 'react-native'
import { formatTimecode } from '../../lib/time'
import { clamp, getAdjustStepMs, type Track } from '../../lib/track'

interface TrackMarkerProps extends Pick<ViewProps, 'children' | 'className' | 'style'> {
  label: string
  track: Track
  timeMs: number
  /** Returns what a screen reader speaks as the value. */
  formatValue?: (timeMs: number) => string
  onAdjust: (timeMs: number) => void
}

/** A position on a track that screen readers move by swiping up and down. */
export function TrackMarker({
  label,
  track,
  timeMs,
  formatValue = formatTimecode,
  onAdjust,
  ...props
}: TrackMarkerProps): ReactElement {
  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    const direction = event.nativeEvent.actionName === 'increment' ? 1 : -1
    onAdjust(clamp(timeMs + direction * getAdjustStepMs(track), 0, track.durationMs))
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={track.durationMs}
      aria-valuenow={timeMs}
      aria-valuetext={formatValue(timeMs)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
      {...props}
    />
  )
}
