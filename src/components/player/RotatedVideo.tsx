import { VideoView, type VideoPlayer } from 'expo-video'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { rotateSize, type Rotation, type Size } from '../../lib/geometry'

interface RotatedVideoProps {
  player: VideoPlayer
  rotation: Rotation
  /** The size of the parent view. */
  frame: Size
}

/** Covers its parent with the rotated picture, letterboxed in black. */
export function RotatedVideo({ player, rotation, frame }: RotatedVideoProps): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center bg-black">
      <View style={{ ...rotateSize(frame, rotation), transform: [{ rotate: `${rotation}deg` }] }}>
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="contain"
          // Android's default surface view cannot be rotated, clipped or stacked.
          surfaceType="textureView"
          // Hides the Live Text button that iOS draws over a paused frame.
          allowsVideoFrameAnalysis={false}
          style={{ width: '100%', height: '100%' }}
        />
      </View>
    </View>
  )
}
