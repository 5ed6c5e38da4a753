import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import type { PressHandler } from '../../hooks/useGuardedPress'
import { mergeClasses } from '../../theme/mergeClasses'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { Text, type TextColor } from './Text'
import { Touchable } from './Touchable'

export type NoticeTone = 'info' | 'success' | 'warning' | 'danger'

const TONE_STYLES: Record<NoticeTone, { icon: IconName; color: TextColor; className: string }> = {
  info: { icon: 'info', color: 'accent', className: 'bg-accent/10' },
  success: { icon: 'check-circle', color: 'success', className: 'bg-success/10' },
  warning: { icon: 'alert-triangle', color: 'warning', className: 'bg-warning/10' },
  danger: { icon: 'alert-circle', color: 'danger', className: 'bg-danger/10' }
}

interface NoticeProps {
  message: string
  tone?: NoticeTone
  action?: { label: string; onPress: PressHandler }
  onDismiss?: () => void
  className?: string
}

/** An inline message that screen readers announce. The action wraps below a long message. */
export function Notice({ message, tone = 'info', action, onDismiss, className }: NoticeProps): ReactElement {
  const toneStyle = TONE_STYLES[tone]
  useAnnouncement(message)

  return (
    <View
      role="alert"
      className={mergeClasses(
        'flex-row items-start gap-1 rounded-control py-0.5 pl-4',
        !onDismiss && 'pr-2',
        toneStyle.className,
        className
      )}
    >
      <View className="h-11 justify-center">
        <Icon name={toneStyle.icon} size={18} color={toneStyle.color} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between">
        <Text className="shrink px-2 py-3">{message}</Text>
        {action && (
          <Touchable
            className="min-h-11 min-w-11 justify-center rounded-thumbnail px-2 active:bg-white/10"
            onPress={action.onPress}
          >
            <Text variant="label" color={toneStyle.color}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && <IconButton icon="x" label="Dismiss" color="secondary" iconSize={18} onPress={onDismiss} />}
    </View>
  )
}
