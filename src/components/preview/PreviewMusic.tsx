import { VideoView } from 'expo-video'
import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { getLoopRange } from '../../join/previewTimeline'
import type { JoinMusic } from '../../services/joiner'
import { useRangePlayer } from '../player/useRangePlayer'
import type { DraftPlayback } from './DraftPlayback'

interface PreviewMusicProps {
  playback: DraftPlayback
  music: JoinMusic
}

function MusicPlayer({ playback, music, trackEndMs }: PreviewMusicProps & { trackEndMs: number }): ReactElement {
  const player = useRangePlayer(music.uri, getLoopRange(music, trackEndMs), (event, source) =>
    playback.handleMusicEvent(event, source)
  )

  useEffect(() => playback.attachMusicPlayer(player, trackEndMs), [playback, player, trackEndMs])

  // When the app goes to the background, expo-video pauses only the players that have a view.
  return (
    <View aria-hidden testID="preview-music" className="pointer-events-none absolute opacity-0">
      <VideoView
        player={player.videoPlayer}
        nativeControls={false}
        surfaceType="textureView"
        style={{ width: 1, height: 1 }}
      />
    </View>
  )
}

/** The invisible player of the soundtrack. It mounts once the length of the audio track is known. */
export function PreviewMusic({ playback, music }: PreviewMusicProps): ReactElement | null {
  const { joiner } = useServices()
  const [trackEndMs, setTrackEndMs] = useState<number | null>(null)

  useEffect(() => {
    joiner.probeAudio(music.uri).then(
      ({ durationMs }) => setTrackEndMs(durationMs),
      () => playback.reportMusicFailure()
    )
  }, [joiner, music.uri, playback])

  return trackEndMs === null ? null : <MusicPlayer playback={playback} music={music} trackEndMs={trackEndMs} />
}
