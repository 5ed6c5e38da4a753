import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useServices } from '../../context/ServicesContext'
import type { Trim } from '../../draft/rules'
import {
  findHandle,
  HANDLE_HIT_SLOP,
  HANDLE_WIDTH,
  isEdgeAtLimit,
  moveEdge,
  type TrimEdge
} from '../../draft/trimEdits'
import { getTrackTimeMs, getTrackX, type Track } from '../../lib/track'
import { createTrackPan, createTrackTap } from '../player/trackGestures'
import type { Playback } from '../player/playback'

/**
 * Points between the gesture's view and the track. With the page margin, it keeps the handles 32
 * points from the screen's edges, outside the area of the system's back gesture.
 */
export const TRACK_INSET = HANDLE_WIDTH + HANDLE_HIT_SLOP

interface TrimGestureOptions {
  track: Track
  /** Written on the UI thread during a drag. */
  sharedTrim: SharedValue<Trim>
  player: Playback
  /** Called on every frame in which a handle moves. Must not set React state. */
  onPreview: (trim: Trim, edge: TrimEdge) => void
  /** Called when a handle is released, or when the system cancels the drag. */
  onChange: (trim: Trim, edge: TrimEdge) => void
}

interface TrimGesture {
  gesture: ComposedGesture
  pressedEdge: SharedValue<TrimEdge | null>
}

/** A drag moves the handle under the finger, or else the playhead. A tap seeks. */
export function useTrimGesture({
  track,
  sharedTrim,
  player,
  onPreview,
  onChange
}: TrimGestureOptions): TrimGesture {
  const { system } = useServices()
  const pressedEdge = useSharedValue<TrimEdge | null>(null)
  /** Subtracted from the finger's x to get the track x of what it drags. */
  const touchOffset = useSharedValue(0)

  function seekPlayhead(timeMs: number): void {
    const { startMs, endMs } = player.getState().range
    if (timeMs < startMs || timeMs >= endMs) player.pause()
    player.seek(timeMs)
  }

  function handleTap(x: number): void {
    const { range } = player.getState()
    const edge = findHandle(track, range, x - TRACK_INSET)
    seekPlayhead(edge ? range[edge] : getTrackTimeMs(track, x - TRACK_INSET))
  }

  function beginDrag(edge: TrimEdge | null): void {
    if (edge) system.playHaptic('lift')
    player.beginScrub()
  }

  function previewDrag(trim: Trim, edge: TrimEdge): void {
    if (isEdgeAtLimit(trim, edge, track.durationMs)) system.playHaptic('selection')
    onPreview(trim, edge)
  }

  function endDrag(trim: Trim, edge: TrimEdge | null): void {
    if (edge) {
      system.playHaptic('drop')
      onChange(trim, edge)
    }
    player.endScrub()
  }

  const pan = createTrackPan()
    .withTestId('trim-pan')
    .onBegin(({ x }) => {
      'worklet'
      const trim = sharedTrim.get()
      const edge = findHandle(track, trim, x - TRACK_INSET)
      pressedEdge.set(edge)
      touchOffset.set(edge ? x - getTrackX(track, trim[edge]) : TRACK_INSET)
    })
    .onStart(() => {
      'worklet'
      scheduleOnRN(beginDrag, pressedEdge.get())
    })
    .onUpdate(({ x }) => {
      'worklet'
      const edge = pressedEdge.get()
      const timeMs = getTrackTimeMs(track, x - touchOffset.get())
      if (!edge) return scheduleOnRN(seekPlayhead, timeMs)
      const trim = moveEdge(sharedTrim.get(), edge, timeMs, track.durationMs)
      if (trim[edge] === sharedTrim.get()[edge]) return
      sharedTrim.set(trim)
      scheduleOnRN(previewDrag, trim, edge)
    })
    .onEnd(() => {
      'worklet'
      scheduleOnRN(endDrag, sharedTrim.get(), pressedEdge.get())
    })
    .onFinalize(() => {
      'worklet'
      pressedEdge.set(null)
    })

  const tap = createTrackTap(handleTap).withTestId('trim-tap')

  return { gesture: Gesture.Race(pan, tap), pressedEdge }
}
