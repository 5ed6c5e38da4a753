import { cva } from 'class-variance-authority'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { mergeClasses } from '../../theme/mergeClasses'
import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Text, type TextColor } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

type ButtonVariant = 'main' | 'neutral' | 'secondary' | 'quiet' | 'danger'

const getButtonClasses = cva(
  'min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-3 active:opacity-70',
  {
    variants: {
      variant: {
        main: 'bg-accent',
        neutral: 'bg-primary',
        secondary: 'border border-line bg-raised',
        quiet: 'active:bg-white/5',
        danger: 'bg-danger'
      },
      isDisabled: { true: 'opacity-50' }
    }
  }
)

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  main: 'ink',
  neutral: 'ink',
  secondary: 'primary',
  quiet: 'primary',
  danger: 'ink'
}

interface ButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string
  variant?: ButtonVariant
  icon?: IconName
  /** Shows a spinner instead of the icon and ignores presses. */
  isBusy?: boolean
  /** Receives the taps while `isDisabled` is true, so that the screen can give the reason. */
  onDisabledPress?: () => void
}

export function Button({ onDisabledPress, className, ...props }: ButtonProps): ReactElement {
  if (!onDisabledPress) return <StyledButton className={className} {...props} />

  // A disabled button discards touches, so an overlay passes them to the wrapper instead.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className={className}
      onPress={props.isDisabled ? onDisabledPress : undefined}
    >
      <StyledButton className="grow" {...props} />
      {props.isDisabled && <View collapsable={false} className="absolute inset-0" />}
    </Pressable>
  )
}

function StyledButton({
  label,
  variant = 'main',
  icon,
  isBusy,
  isDisabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant]

  return (
    <Touchable
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      className={mergeClasses(getButtonClasses({ variant, isDisabled }), className)}
      {...props}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  )
}
