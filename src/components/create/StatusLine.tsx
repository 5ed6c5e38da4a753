import type { ReactElement } from 'react'
import { Text, type TextColor } from '../ui/Text'

/** The footer does not scroll, so its text grows less than the body's. */
const MAX_FONT_SCALE = 1.5

/** A centred caption above or beneath a button. Renders nothing when `message` is null. */
export function StatusLine({ message, color }: { message: string | null; color?: TextColor }): ReactElement | null {
  if (message === null) return null

  return (
    <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
      {message}
    </Text>
  )
}
