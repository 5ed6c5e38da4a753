/** Lets pending events and timers run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0))
}

export interface TimeSlice {
  isExpired(): boolean
  /** Yields to the event loop, then starts the next slice. */
  startNext(): Promise<void>
}

/** A phone's file calls are synchronous, so `await` alone never frees the JavaScript thread. */
export function startTimeSlice(durationMs: number): TimeSlice {
  let startMs = performance.now()
  return {
    isExpired: () => performance.now() - startMs >= durationMs,
    async startNext() {
      await yieldToEventLoop()
      startMs = performance.now()
    }
  }
}
