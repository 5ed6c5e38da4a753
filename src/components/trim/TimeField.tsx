import { useEffect, useState, type ReactElement } from 'react'
import { Platform, useWindowDimensions, View, type KeyboardTypeOptions } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import type { Trim } from '../../draft/rules'
import { moveEdge, type TrimEdge } from '../../draft/trimEdits'
import { hasErrors, type TrimForm } from '../../draft/trimForm'
import { IconButton } from '../ui/IconButton'
import { MAX_FONT_SCALE } from '../ui/Text'
import { TextField } from '../ui/TextField'

const STEP_MS = 100
/** On the way to "1:30", both "1" and "1:" may be invalid, so an error waits for a pause in typing. */
const ERROR_DELAY_MS = 600
/** In points. The fields stack when both do not fit on one line. */
const BUTTONS_WIDTH = 88
const TEXT_WIDTH = 66

// No numeric keypad has a colon. Android's `visible-password` is a text keyboard with a row of
// digits and without suggestions.
const KEYBOARD_TYPE: KeyboardTypeOptions = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password'

const LABELS: Record<TrimEdge, string> = { startMs: 'Start', endMs: 'End' }

/** Returns `error` once `text` has been unchanged for `ERROR_DELAY_MS`, and until it is corrected. */
function useDelayedError(error: string | undefined, text: string): string | undefined {
  const [settledError, setSettledError] = useState(error)

  useEffect(() => {
    const timer = setTimeout(() => setSettledError(error), ERROR_DELAY_MS)
    return () => clearTimeout(timer)
  }, [error, text])

  return error && settledError
}

interface TimeFieldProps {
  edge: TrimEdge
  form: TrimForm
  onTextChange: (text: string, edge: TrimEdge) => void
  onTrimChange: (trim: Trim, edge: TrimEdge) => void
  onBlur: () => void
}

export function TimeField({ edge, form, onTextChange, onTrimChange, onBlur }: TimeFieldProps): ReactElement {
  const { system } = useServices()
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  const { text } = form.fields[edge]
  const error = useDelayedError(form.errors[edge], text)

  function renderStepButton(stepMs: number): ReactElement {
    const steppedTrim = moveEdge(form.trim, edge, form.trim[edge] + stepMs, form.durationMs)
    return (
      <IconButton
        isRepeatable
        icon={stepMs < 0 ? 'minus' : 'plus'}
        iconSize={18}
        label={`${LABELS[edge]} 0.1 seconds ${stepMs < 0 ? 'earlier' : 'later'}`}
        isDisabled={hasErrors(form) || steppedTrim[edge] === form.trim[edge]}
        className="rounded-thumbnail"
        onPress={() => {
          system.playHaptic('selection')
          onTrimChange(steppedTrim, edge)
        }}
      />
    )
  }

  return (
    // The minimum height reserves a line for the error, so that the controls do not move.
    <View className="min-h-[106px] grow" style={{ flexBasis: BUTTONS_WIDTH + TEXT_WIDTH * fontScale }}>
      <TextField
        hasTabularDigits
        selectTextOnFocus
        label={LABELS[edge]}
        counter="±0.1 s"
        value={text}
        error={error}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputClassName="px-10 text-center font-medium"
        leading={renderStepButton(-STEP_MS)}
        trailing={renderStepButton(STEP_MS)}
        onChangeText={(nextText) => onTextChange(nextText, edge)}
        onBlur={onBlur}
      />
    </View>
  )
}
