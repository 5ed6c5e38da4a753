import { cva } from 'class-variance-authority'
import type { ReactElement } from 'react'
import { mergeClasses } from '../../theme/mergeClasses'
import type { ColorName } from '../../theme/tokens'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

const getIconButtonClasses = cva('h-11 w-11 items-center justify-center rounded-control active:opacity-70', {
  variants: {
    variant: {
      quiet: 'active:bg-white/10',
      secondary: 'border border-line bg-raised',
      main: 'rounded-full bg-accent'
    },
    isDisabled: { true: 'opacity-40' }
  }
})

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName
  /** The accessible name. */
  label: string
  variant?: 'quiet' | 'secondary' | 'main'
  color?: ColorName
  iconSize?: number
}

export function IconButton({
  icon,
  label,
  variant = 'quiet',
  color = variant === 'main' ? 'ink' : 'primary',
  iconSize = 20,
  isDisabled,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      className={mergeClasses(getIconButtonClasses({ variant, isDisabled }), className)}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  )
}
