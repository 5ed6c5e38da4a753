import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { getClipLabel, type DraftClip } from '../../draft/model'
import { useStoreState } from '../../hooks/useStoreState'
import { getSourcePosition } from '../../join/previewTimeline'
import { formatTimecode } from '../../lib/time'
import { getTrackTimeMs } from '../../lib/track'
import { createTrackPan, createTrackTap } from '../player/trackGestures'
import { Playhead } from '../player/Playhead'
import { useLayoutSize } from '../player/useLayoutSize'
import { ClipSegment } from './ClipSegment'
import type { DraftPlayback } from './DraftPlayback'

/** In points. With the page margin, it keeps the track outside the area of the system's back gesture. */
export const TRACK_INSET = 12

interface SeekBarProps {
  playback: DraftPlayback
  clips: DraftClip[]
}

/** The whole output, with one segment for each clip. A tap seeks and a drag scrubs. */
export function SeekBar({ playback, clips }: SeekBarProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize()
  const durationMs = useStoreState(playback, (state) => state.range.endMs)
  const track = { width, durationMs }

  function seekToTouch(x: number): void {
    playback.seek(getTrackTimeMs(track, x - TRACK_INSET))
  }

  function formatPosition(outputMs: number): string {
    const { clipIndex } = getSourcePosition(playback.request.clips, outputMs)
    return `${formatTimecode(outputMs)}, ${getClipLabel(clips[clipIndex])}`
  }

  const pan = createTrackPan()
    .withTestId('seek-pan')
    .runOnJS(true)
    .onStart(() => playback.beginScrub())
    .onUpdate(({ x }) => seekToTouch(x))
    .onEnd(() => playback.endScrub())
  const tap = createTrackTap(seekToTouch).withTestId('seek-tap')

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false} className="pb-3 pt-[18px]" style={{ paddingHorizontal: TRACK_INSET }}>
        <View testID="seek-track" onLayout={handleLayout}>
          <View aria-hidden className="pointer-events-none flex-row">
            {clips.map((clip) => (
              <ClipSegment key={clip.id} clip={clip} track={track} playback={playback} />
            ))}
          </View>
          <Playhead playback={playback} track={track} formatValue={formatPosition} />
        </View>
      </View>
    </GestureDetector>
  )
}
