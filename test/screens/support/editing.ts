import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { createFakeVideo } from '../../doubles'
import { editClip, getDraft, renderCreate } from './create'
import { getMountedPlayers } from './expoVideo'
import { advanceTime, openRoute } from './interactions'

export const TRACK_WIDTH = 200
const FRAME_INTERVAL_MS = 16

/** Each entry of `clips` holds the options of `createFakeVideo` and the clip's saved `changes`. */
export async function renderWithClips(clips, routes?) {
  const app = await renderCreate(
    clips.map(({ changes, ...video }) => createFakeVideo(video)),
    routes
  )
  for (const [index, { changes }] of clips.entries()) {
    if (changes) await editClip(app, index, changes)
  }
  return { ...app, getClips: () => getDraft(app).clips }
}

export async function fireLayout(testId: string, width: number, height: number) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { width, height } } })
  await advanceTime(0)
}

/** Opens Trim for a draft of one clip. The default clip lasts 10 s, which is 50 ms per point. */
export async function renderTrim(clip = {}, routes?) {
  const app = await renderWithClips([clip], routes)
  await openRoute(`/trim/${app.getClips()[0].id}`)
  await fireLayout('trim-track', TRACK_WIDTH, 88)
  return { ...app, player: getMountedPlayers()[0], getClip: () => app.getClips()[0] }
}

/** Lets as much time pass as `player` needs to reach `seconds`, then sends the time update. */
export async function playUntil(player, seconds: number) {
  await advanceTime(Math.round((seconds - player.currentTime) * 1000))
  act(() => player.simulateTimeUpdate(seconds))
}

export async function fireTap(gestureId: string, x: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureId), [{ state: State.ACTIVE, x }])
  )
}

/** Unlike `fireGestureHandler`, lets React render and time pass between the events of one drag. */
export async function beginDrag(gestureId: string, startX: number) {
  const { handlerTag } = getByGestureTestId(gestureId)
  async function emitEvent(eventName: string, event: object) {
    await act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, x: startX, ...event }))
    await advanceTime(FRAME_INTERVAL_MS)
  }
  const changeState = (oldState: State, state: State) =>
    emitEvent('onGestureHandlerStateChange', { oldState, state })

  await changeState(State.UNDETERMINED, State.BEGAN)
  await changeState(State.BEGAN, State.ACTIVE)
  return {
    moveTo: (x: number) => emitEvent('onGestureHandlerEvent', { state: State.ACTIVE, x }),
    release: () => changeState(State.ACTIVE, State.END),
    cancel: () => changeState(State.ACTIVE, State.CANCELLED)
  }
}

export function adjustSlider(name: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName }
  })
}

export async function openPreview() {
  await openRoute('/preview')
  await fireLayout('seek-track', TRACK_WIDTH, 48)
}

/** Returns the most recently mounted player of `uri`, or undefined. */
export function findPlayer(uri: string) {
  return getMountedPlayers().findLast((player) => player.source === uri)
}
