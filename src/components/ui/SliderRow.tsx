import Slider from '@react-native-community/slider'
import { useState, type ReactElement } from 'react'
import { View, type AccessibilityActionEvent } from 'react-native'
import { colors } from '../../theme/tokens'
import { Text } from './Text'

/** The most screen reader swipes that it takes to cross the whole range. */
const MAX_SWIPE_COUNT = 20

interface SliderRowProps {
  label: string
  value: number
  minimumValue?: number
  maximumValue: number
  step: number
  formatValue: (value: number) => string
  /** Called when a drag ends and on each screen reader adjustment. */
  onValueCommit: (value: number) => void
}

export function SliderRow({
  label,
  value,
  minimumValue = 0,
  maximumValue,
  step,
  formatValue,
  onValueCommit
}: SliderRowProps): ReactElement {
  const [dragValue, setDragValue] = useState<number | null>(null)
  const valueText = formatValue(dragValue ?? value)
  const range = maximumValue - minimumValue

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    const increment = step * Math.ceil(range / step / MAX_SWIPE_COUNT)
    const nextValue = event.nativeEvent.actionName === 'increment' ? value + increment : value - increment
    onValueCommit(Math.min(maximumValue, Math.max(minimumValue, nextValue)))
  }

  function handleSlidingComplete(finalValue: number): void {
    setDragValue(null)
    onValueCommit(finalValue)
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      // A percentage, because the native accessibility value holds only integers.
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={range > 0 ? Math.round((100 * (value - minimumValue)) / range) : 0}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      className="px-4 pb-1 pt-3"
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        <Text color="secondary" hasTabularDigits>
          {valueText}
        </Text>
      </View>
      <View aria-hidden>
        <Slider
          tapToSeek
          value={value}
          minimumValue={minimumValue}
          maximumValue={maximumValue}
          step={step}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.white}
          style={{ height: 44 }}
          onValueChange={setDragValue}
          onSlidingComplete={handleSlidingComplete}
        />
      </View>
    </View>
  )
}
