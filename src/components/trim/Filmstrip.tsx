import { useEffect, useState, type ReactElement } from 'react'
import { useServices } from '../../context/ServicesContext'
import { FILMSTRIP_FRAME_COUNT, FilmstripLoader, type FrameUris } from '../../draft/filmstripLoader'
import type { DraftClip } from '../../draft/model'
import { FrameStrip } from '../player/FrameStrip'
import type { Playback } from '../player/playback'

const HEIGHT = 88

interface FilmstripProps {
  clip: DraftClip
  /** Loading waits while it plays or scrubs. */
  playback: Playback
  width: number
}

export function Filmstrip({ clip, playback, width }: FilmstripProps): ReactElement {
  const services = useServices()
  const [frameUris, setFrameUris] = useState<FrameUris>([])
  const { sourceUri, durationMs, rotation } = clip

  useEffect(() => {
    const loader = new FilmstripLoader(services, { sourceUri, durationMs }, setFrameUris)
    function updateLoader(): void {
      const { isPlaying, isScrubbing } = playback.getState()
      loader.setPaused(isPlaying || isScrubbing)
    }
    updateLoader()
    const unsubscribe = playback.subscribe(updateLoader)
    return () => {
      unsubscribe()
      loader.dispose()
    }
  }, [services, sourceUri, durationMs, playback])

  const uris = Array.from({ length: FILMSTRIP_FRAME_COUNT }, (_, index) => frameUris[index] ?? null)
  return <FrameStrip uris={uris} rotation={rotation} size={{ width, height: HEIGHT }} />
}
