import { useEvent } from 'expo'
import { VideoView } from 'expo-video'
import { useEffect, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { usePlayer } from '../player/usePlayer'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

interface NativePlayerProps {
  uri: string
  shouldAutoplay?: boolean
}

/** Fills its parent and plays `uri` with the platform's own controls. */
export function NativePlayer({ uri, shouldAutoplay = false }: NativePlayerProps): ReactElement {
  const { player } = usePlayer(uri)
  const { status } = useEvent(player, 'statusChange', { status: player.status })
  // The status returns to `readyToPlay` after every seek, which must not resume playback.
  const isAutoplayPending = useRef(shouldAutoplay)

  useEffect(() => {
    if (status !== 'readyToPlay' || !isAutoplayPending.current) return
    isAutoplayPending.current = false
    player.play()
  }, [player, status])

  if (status === 'error') {
    return (
      <View role="alert" className="flex-1 items-center justify-center gap-2 p-4">
        <Icon name="video-off" color="secondary" />
        <Text color="secondary" className="text-center">
          This video can’t be played here.
        </Text>
      </View>
    )
  }

  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      // Android's default SurfaceView is not clipped by rounded corners.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      style={{ width: '100%', height: '100%' }}
    />
  )
}
