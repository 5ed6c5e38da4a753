import Feather from '@expo/vector-icons/Feather'
import type { ComponentProps, ReactElement } from 'react'
import { colors, type ColorName } from '../../theme/tokens'

export type IconName = ComponentProps<typeof Feather>['name']

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative: the control or text next to it carries the accessible name. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />
}
