import { Gesture, type PanGesture } from 'react-native-gesture-handler'

/** In points. Less than a scroll view's threshold, and small enough for fine adjustments. */
const ACTIVATION_OFFSET = 3

/** A one-finger drag along a track. A touch that moves less than the offset remains a tap. */
export function createHorizontalPan(): PanGesture {
  return Gesture.Pan().maxPointers(1).activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
}
