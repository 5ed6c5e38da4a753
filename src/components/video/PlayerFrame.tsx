import type { ReactElement, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { fitSize, type Size } from '../../lib/geometry'

const PAGE_MARGIN = 20
/** The screen scrolls rather than give the player less height than this. */
const MIN_AVAILABLE_HEIGHT = 220
/** For a recovered video that could not be probed. */
const FALLBACK_SIZE: Size = { width: 16, height: 9 }

interface PlayerFrameProps {
  videoSize: Size
  /** The points that the rest of the screen needs, including its header and footer. */
  reservedHeight: number
  children: ReactNode
}

/** A black frame with the video's aspect ratio, as large as the screen allows. */
export function PlayerFrame({ videoSize, reservedHeight, children }: PlayerFrameProps): ReactElement {
  const windowSize = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const frameSize = fitSize(videoSize.width > 0 ? videoSize : FALLBACK_SIZE, {
    width: windowSize.width - insets.left - insets.right - 2 * PAGE_MARGIN,
    height: Math.max(MIN_AVAILABLE_HEIGHT, windowSize.height - insets.top - insets.bottom - reservedHeight)
  })

  // The minimum size keeps room for the native controls.
  return (
    <View
      className="min-h-36 min-w-44 self-center overflow-hidden rounded-control border border-line bg-black"
      style={frameSize}
    >
      {children}
    </View>
  )
}
