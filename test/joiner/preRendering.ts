import type { JoinRequest } from '../../src/services/joiner'
import { generateVideo } from '../media/generate'
import { createClip, createRequest } from './requests'
import { createTestJoiner } from './testJoiner'

/** Both start between keyframes, so they cannot be copied. They last 30.3 and 15.3 frames. */
export const firstClip = createClip(generateVideo(), { startMs: 200, endMs: 1210 })
export const secondClip = createClip(generateVideo(), { startMs: 400, endMs: 910 })
export const ineligibleRequest = createRequest([firstClip, secondClip])

/** A test joiner on fake timers. All of its I/O is synchronous, so draining the timers settles it. */
export function createIdleJoiner() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
  const testJoiner = createTestJoiner()
  return {
    ...testJoiner,
    /** Sets the expected request and waits until the joiner is idle or a render stalls. */
    async announceRequest(request: JoinRequest | null) {
      testJoiner.joiner.setExpectedRequest(request)
      await jest.runAllTimersAsync()
    },
    async completeJoin(request: JoinRequest) {
      const [result] = await Promise.allSettled([
        testJoiner.joinRequest(request),
        jest.runAllTimersAsync()
      ])
      return result.status === 'fulfilled' ? result.value : Promise.reject(result.reason)
    }
  }
}
