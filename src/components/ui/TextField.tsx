import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { mergeClasses } from '../../theme/mergeClasses'
import { colors } from '../../theme/tokens'
import { MAX_FONT_SCALE, TABULAR_DIGITS_STYLE, Text } from './Text'

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string
  error?: string | null
  /** Shown opposite the label, such as "12 / 60". */
  counter?: string
  hasTabularDigits?: boolean
  inputClassName?: string
  /** Controls drawn over the ends of the input. Pad the text clear of them with `inputClassName`. */
  leading?: ReactNode
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  error,
  counter,
  hasTabularDigits,
  className,
  inputClassName,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  useAnnouncement(error)

  return (
    <View className={mergeClasses('gap-2', className)}>
      <View className="flex-row justify-between gap-2">
        <Text variant="caption" className="shrink font-semibold">
          {label}
        </Text>
        {counter ? (
          <Text variant="caption" hasTabularDigits>
            {counter}
          </Text>
        ) : null}
      </View>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? undefined}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={mergeClasses(
            'min-h-12 rounded-input border border-outline bg-card px-4 py-3 font-normal text-[16px] text-primary',
            props.multiline && 'min-h-36',
            isFocused && 'border-accent',
            error && 'border-danger',
            inputClassName
          )}
          style={hasTabularDigits ? TABULAR_DIGITS_STYLE : undefined}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...props}
        />
        {leading && <View className="absolute left-px">{leading}</View>}
        {trailing && <View className="absolute right-px">{trailing}</View>}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  )
}
