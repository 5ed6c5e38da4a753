import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import type { Rotation, Size } from '../../lib/geometry'
import { Thumbnail } from '../ui/Thumbnail'

interface FrameStripProps {
  /** One per cell. Null shows a placeholder. */
  uris: (string | null)[]
  rotation: Rotation
  size: Size
}

const Frame = memo(function Frame({
  uri,
  rotation,
  ...size
}: Size & { uri: string | null; rotation: Rotation }): ReactElement {
  return <Thumbnail uri={uri} rotation={rotation} size={size} className="rounded-none" />
})

/** A row of cropped frames of equal width. It slightly exceeds `size.width`, so the parent clips it. */
export function FrameStrip({ uris, rotation, size }: FrameStripProps): ReactElement {
  const cellWidth = Math.ceil(size.width / uris.length)

  return (
    <View className="flex-row gap-px">
      {uris.map((uri, index) => (
        <Frame key={index} uri={uri} rotation={rotation} width={cellWidth} height={size.height} />
      ))}
    </View>
  )
}
