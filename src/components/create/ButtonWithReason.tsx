import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { Button } from '../ui/Button'
import { StatusLine } from './StatusLine'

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
  const [highlightedReason, setHighlightedReason] = useState<string | null>(null)
  if (highlightedReason && highlightedReason !== disabledReason) setHighlightedReason(null)

  function highlightReason(): void {
    if (!disabledReason) return
    setHighlightedReason(disabledReason)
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
      <StatusLine message={disabledReason} color={highlightedReason ? 'warning' : 'secondary'} />
    </View>
  )
}
