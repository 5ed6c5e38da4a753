import { BottomTabBarHeightContext } from 'expo-router/js-tabs'
import { useContext, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { mergeClasses } from '../../theme/mergeClasses'

/** Points kept visible below the caret, enough for the field's border and its error message. */
const CARET_MARGIN = 56

interface ScreenProps {
  header?: ReactNode
  /** Fixed below the body. It moves up with the keyboard. */
  footer?: ReactNode
  /** False gives a body without padding, for a screen that has its own list or scroll view. */
  isScrollable?: boolean
  bodyClassName?: string
  children?: ReactNode
}

export function Screen({ header, footer, isScrollable = true, bodyClassName, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined
  const bottomInset = hasTabBar ? 0 : insets.bottom
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingBottom: bottomInset,
        paddingLeft: insets.left,
        paddingRight: insets.right
      }}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + CARET_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className={mergeClasses('grow gap-4 px-5 pb-6 pt-2', bodyClassName)}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={mergeClasses('flex-1', bodyClassName)}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-2 bg-page px-5 py-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  )
}
