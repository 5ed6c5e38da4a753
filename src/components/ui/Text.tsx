import { cva, type VariantProps } from 'class-variance-authority'
import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native'
import { mergeClasses } from '../../theme/mergeClasses'

const getTextClasses = cva('text-primary', {
  variants: {
    variant: {
      display: 'font-bold text-[28px] leading-[34px] tracking-[-0.6px]',
      title: 'font-bold text-xl tracking-[-0.4px]',
      heading: 'font-bold text-lg',
      label: 'font-semibold text-sm',
      body: 'font-normal text-sm',
      caption: 'font-normal text-xs leading-[18px] text-secondary',
      overline: 'font-semibold text-xs uppercase tracking-[0.6px] text-secondary'
    },
    color: {
      primary: 'text-primary',
      secondary: 'text-secondary',
      accent: 'text-accent',
      danger: 'text-danger',
      warning: 'text-warning',
      success: 'text-success',
      ink: 'text-ink'
    }
  },
  defaultVariants: { variant: 'body' }
})

// NativeWind's `tabular-nums` class has no effect on a phone.
export const TABULAR_DIGITS_STYLE: TextStyle = { fontVariant: ['tabular-nums'] }
export const MAX_FONT_SCALE = 2

type TextVariants = VariantProps<typeof getTextClasses>
export type TextColor = NonNullable<TextVariants['color']>

interface TextProps extends NativeTextProps, TextVariants {
  hasTabularDigits?: boolean
}

export function Text({ variant, color, hasTabularDigits, className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(getTextClasses({ variant, color }), className)}
      style={hasTabularDigits ? [TABULAR_DIGITS_STYLE, style] : style}
      {...props}
    />
  )
}
