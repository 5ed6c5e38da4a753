import type { ReactElement, ReactNode } from 'react'
import { Modal, ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Backdrop } from './Backdrop'
import { IconButton } from './IconButton'
import { Text } from './Text'

interface SheetProps {
  isOpen: boolean
  title: string
  onClose: () => void
  /** Fixed below the scrolling body. */
  footer: ReactNode
  children: ReactNode
}

export function Sheet({ isOpen, title, onClose, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View className="flex-1 justify-end" onAccessibilityEscape={onClose}>
        <Backdrop onPress={onClose} />
        <View className="max-h-[85%] rounded-t-sheet bg-card" style={{ paddingBottom: insets.bottom }}>
          <View className="flex-row items-center pl-5 pr-2 pt-3">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="x" label="Close" color="secondary" onPress={onClose} />
          </View>
          <ScrollView contentContainerClassName="gap-3 px-5 pb-4 pt-1">{children}</ScrollView>
          <View className="gap-2 border-t border-line px-5 py-3">{footer}</View>
        </View>
      </View>
    </Modal>
  )
}
