import type { Encoder } from '../../modules/joiner/src/encoder.types'
import type { RenderPlan } from '../../modules/joiner/src/plan.types'
import { PRE_RENDER_DEBOUNCE_MS } from '../../modules/joiner/src/prerender/preRenderer'

/** Longer than any pause that the joiner makes before or between its idle renders. */
const IDLE_THRESHOLD_MS = PRE_RENDER_DEBOUNCE_MS + 1000
const POLL_INTERVAL_MS = 50

export interface ObservedEncoder extends Encoder {
  /** Every plan that `render` was called with. */
  renderPlans: RenderPlan[]
  /** Resolves once no render has run for `IDLE_THRESHOLD_MS`. */
  waitUntilIdle(): Promise<void>
}

export function observeEncoder(encoder: Encoder): ObservedEncoder {
  const renderPlans: RenderPlan[] = []
  let activeCount = 0
  let lastActiveAt = 0

  return {
    ...encoder,
    renderPlans,
    async render(plan, options) {
      renderPlans.push(plan)
      activeCount++
      try {
        await encoder.render(plan, options)
      } finally {
        activeCount--
        lastActiveAt = performance.now()
      }
    },
    async waitUntilIdle() {
      lastActiveAt = performance.now()
      while (activeCount > 0 || performance.now() - lastActiveAt < IDLE_THRESHOLD_MS) {
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
      }
    }
  }
}
