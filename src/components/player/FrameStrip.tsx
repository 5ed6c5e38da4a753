import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Rotation, Size } from '../../lib/geometry'
import { Thumbnail } from '../ui/Thumbnail'

interface FrameStripProps {
  /** One per cell. Null shows a placeholder. */
  uris: (string | null)[]
  rotation: Rotation
  size: Size
}

/** A row of cropped frames of equal width. It slightly exceeds `size.width`, so the parent clips it. */
export function FrameStrip({ uris, rotation, size }: FrameStripProps): ReactElement {
  const cellSize = { width: Math.ceil(size.width / uris.length), height: size.height }

  return (
    <View className="flex-row gap-px">
      {uris.map((uri, index) => (
        <Thumbnail key={index} uri={uri} rotation={rotation} size={cellSize} className="rounded-none" />
      ))}
    </View>
  )
}
