import { useRef } from 'react'
import type { GestureResponderEvent } from 'react-native'

export const DOUBLE_TAP_INTERVAL_MS = 350
/** In points. */
const DOUBLE_TAP_RADIUS = 16

/** May return a promise, which blocks further presses until it settles. */
export type PressHandler = () => unknown

interface Press {
  /** Identifies the control. */
  target: object
  timeMs: number
  /** Null when a keyboard or a screen reader activated the control. */
  position: { x: number; y: number } | null
}

// Shared by all controls: the first tap can move another control, or another screen, under the finger.
let lastPress: Press | null = null

function createPress(target: object, event?: GestureResponderEvent): Press {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {}
  const position = pageX && pageY ? { x: pageX, y: pageY } : null
  // The touch's own time, because rendering after the first tap delays the second tap's handler.
  const timeMs = timestamp ?? event?.timeStamp ?? performance.now()
  return { target, timeMs, position }
}

function isDoubleTap(first: Press, second: Press): boolean {
  if (Math.abs(second.timeMs - first.timeMs) >= DOUBLE_TAP_INTERVAL_MS) return false
  if (first.target === second.target) return true
  if (!first.position || !second.position) return false
  const distance = Math.hypot(
    second.position.x - first.position.x,
    second.position.y - first.position.y
  )
  return distance <= DOUBLE_TAP_RADIUS
}

/** Records `press` and returns true, unless it is the second tap of a double tap. */
function acceptPress(press: Press): boolean {
  if (lastPress && isDoubleTap(lastPress, press)) return false
  lastPress = press
  return true
}

/** Wraps `onPress` so that it ignores the second tap of a double tap and never overlaps itself. */
export function useGuardedPress(onPress: PressHandler): (event?: GestureResponderEvent) => void {
  const isPending = useRef(false)

  return (event) => {
    if (isPending.current || !acceptPress(createPress(isPending, event))) return
    const result = onPress()
    if (!(result instanceof Promise)) return
    isPending.current = true
    void result.finally(() => {
      isPending.current = false
    })
  }
}
