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

/** A row of cropped frames of equal width. */
export function FrameStrip({ uris, rotation, size }: FrameStripProps): ReactElement {
  const cellSize = { width: size.width / uris.length, height: size.height }

  return (
    <View className="flex-row">
      {uris.map((uri, index) => (
        <Thumbnail key={index} uri={uri} rotation={rotation} size={cellSize} className="rounded-none" />
      ))}
    </View>
  )
}
