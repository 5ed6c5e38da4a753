import { useEffect, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { Button } from '../ui/Button'
import { StatusLine } from './StatusLine'

const HIGHLIGHT_DURATION_MS = 2000

interface ButtonWithReasonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'variant' | 'isBusy' | 'onPress'
> {
  /** Disables the button and is shown beneath it. Null enables the button. */
  disabledReason: string | null
  /** A control that shares the button's row. */
  leading?: ReactNode
}

/** A tap on the disabled button highlights and announces the reason. */
export function ButtonWithReason({ disabledReason, leading, variant, ...props }: ButtonWithReasonProps): ReactElement {
  const { system } = useServices()
  const [isHighlighted, setIsHighlighted] = useState(false)

  useEffect(() => {
    if (!isHighlighted) return
    const timer = setTimeout(() => setIsHighlighted(false), HIGHLIGHT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isHighlighted])

  function highlightReason(): void {
    if (!disabledReason) return
    setIsHighlighted(true)
    system.playHaptic('selection')
    AccessibilityInfo.announceForAccessibility(disabledReason)
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        {leading}
        <Button
          className="flex-1"
          variant={disabledReason ? 'secondary' : variant}
          isDisabled={disabledReason !== null}
          accessibilityHint={disabledReason ?? undefined}
          onDisabledPress={highlightReason}
          {...props}
        />
      </View>
      <StatusLine message={disabledReason} color={isHighlighted ? 'warning' : 'secondary'} />
    </View>
  )
}
