import { Children, type ReactElement, type ReactNode } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'

const MAX_WINDOW_FRACTION = 0.3

/** Holds the notices of a fixed footer. Tall notices scroll, so that large text leaves room for the body. */
export function NoticeArea({ children }: { children: ReactNode }): ReactElement | null {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION
  if (Children.toArray(children).length === 0) return null

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight }}
      contentContainerClassName="gap-2"
    >
      {children}
    </ScrollView>
  )
}
