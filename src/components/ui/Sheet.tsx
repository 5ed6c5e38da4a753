import { useEffect, type ReactElement, type ReactNode } from 'react'
import { Modal, ScrollView, View } from 'react-native'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Backdrop } from './Backdrop'
import { IconButton } from './IconButton'
import { Text } from './Text'

/** In points. */
const SLIDE_DISTANCE = 160
const SLIDE_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) }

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
  const translateY = useSharedValue(SLIDE_DISTANCE)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }))

  // Modal's own slide would move the backdrop too. Reanimated skips this one under reduced motion.
  useEffect(() => {
    translateY.set(withTiming(isOpen ? 0 : SLIDE_DISTANCE, SLIDE_TIMING))
  }, [isOpen, translateY])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      animationType="fade"
      onRequestClose={onClose}
    >
      <View className="flex-1 justify-end" onAccessibilityEscape={onClose}>
        <Backdrop onPress={onClose} />
        <Animated.View style={[{ maxHeight: '85%' }, slideStyle]}>
          <View className="shrink rounded-t-sheet bg-card" style={{ paddingBottom: insets.bottom }}>
            <View className="flex-row items-center pl-5 pr-2 pt-3">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="x" label="Close" color="secondary" onPress={onClose} />
            </View>
            <ScrollView contentContainerClassName="gap-3 px-5 pb-4 pt-1">{children}</ScrollView>
            <View className="gap-2 border-t border-line px-5 py-3">{footer}</View>
          </View>
        </Animated.View>
      </View>
    </Modal>
  )
}
