import type { ReactElement } from 'react'
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { FullWindowOverlay } from 'react-native-screens'
import { Backdrop } from './Backdrop'
import { Button } from './Button'
import { Text } from './Text'

const FADE_DURATION_MS = 150

export interface ConfirmOptions {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose
}: ConfirmDialogProps): ReactElement {
  const handleCancel = (): void => onClose(false)

  const content = (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={StyleSheet.absoluteFill}>
      <View className="flex-1 items-center justify-center px-5 py-16" onAccessibilityEscape={handleCancel}>
        <Backdrop onPress={handleCancel} />
        <View
          testID="dialog"
          className="w-full max-w-sm shrink overflow-hidden rounded-panel border border-line bg-card"
        >
          <View className="h-[3px] bg-accent" />
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="secondary">{message}</Text>
          </ScrollView>
          <View className="flex-row flex-wrap justify-end gap-2 px-5 pb-5">
            <Button label={cancelLabel} variant="secondary" className="min-w-[88px]" onPress={handleCancel} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'neutral'}
              className="min-w-[88px]"
              onPress={() => onClose(true)}
            />
          </View>
        </View>
      </View>
    </Animated.View>
  )

  // On iOS, a Modal at the root cannot present while a modal screen or a sheet is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={handleCancel}>
      {content}
    </Modal>
  )
}
