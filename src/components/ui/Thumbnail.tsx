import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { rotateSize, type Rotation, type Size } from '../../lib/geometry'
import { mergeClasses } from '../../theme/mergeClasses'
import { Icon, type IconName } from './Icon'

const DEFAULT_SIZE: Size = { width: 72, height: 58 }

interface ThumbnailProps {
  uri: string | null
  rotation?: Rotation
  size?: Size
  /** Visible while the image loads, and when it is missing. */
  placeholderIcon?: IconName
  className?: string
}

export function Thumbnail({
  uri,
  rotation = 0,
  size = DEFAULT_SIZE,
  placeholderIcon = 'film',
  className
}: ThumbnailProps): ReactElement {
  return (
    <View
      aria-hidden
      className={mergeClasses('items-center justify-center overflow-hidden rounded-thumbnail bg-raised', className)}
      style={size}
    >
      <Icon name={placeholderIcon} color="secondary" />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // The default disk cache would keep a copy after the video is deleted.
          cachePolicy="memory"
          contentFit="cover"
          accessibilityLabel=""
          style={{ position: 'absolute', ...rotateSize(size, rotation), transform: [{ rotate: `${rotation}deg` }] }}
        />
      ) : null}
    </View>
  )
}
