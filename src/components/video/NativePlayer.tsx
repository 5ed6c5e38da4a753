import { VideoView, type VideoPlayerStatus } from 'expo-video'
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react'
import { usePlayer } from '../player/usePlayer'

interface NativePlayerProps {
  uri: string
  shouldAutoplay: boolean
  onError: () => void
}

/** Fills its parent and plays `uri` with the platform's own controls. */
export function NativePlayer({ uri, shouldAutoplay, onError }: NativePlayerProps): ReactElement {
  const { player } = usePlayer(uri)
  // The status returns to `readyToPlay` after every seek, which must not resume playback.
  const isAutoplayPending = useRef(shouldAutoplay)

  const handleStatus = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === 'error') onError()
    if (status === 'readyToPlay' && isAutoplayPending.current) {
      isAutoplayPending.current = false
      player.play()
    }
  })

  useEffect(() => {
    // The player starts loading during render, so its status may already have changed.
    handleStatus(player.status)
    const subscription = player.addListener('statusChange', ({ status }) => handleStatus(status))
    return () => subscription.remove()
  }, [player])

  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      // Android's default SurfaceView is not clipped by rounded corners.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      style={{ width: '100%', height: '100%' }}
    />
  )
}
