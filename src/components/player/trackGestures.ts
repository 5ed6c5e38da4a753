import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler'

/** In points. Less than a scroll view's threshold, and small enough for fine adjustments. */
const PAN_ACTIVATION_OFFSET = 3
/** In points. Without a limit, a quick vertical swipe counts as a tap. */
const TAP_MAX_DISTANCE = 10

export function createTrackPan(): PanGesture {
  return Gesture.Pan().maxPointers(1).activeOffsetX([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET])
}

/** Calls `onTap` on the JavaScript thread, with the x within the gesture's view. */
export function createTrackTap(onTap: (x: number) => void): TapGesture {
  return Gesture.Tap()
    .maxDistance(TAP_MAX_DISTANCE)
    .runOnJS(true)
    .onStart(({ x }) => onTap(x))
}
