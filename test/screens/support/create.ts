import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { createFakeVideo, createTestServices } from '../../doubles'
import { advanceTime, pressButton, renderApp } from './renderApp'

/** One video for each duration in seconds, so that a card's duration identifies it. */
export function createVideos(...durationsSeconds: number[]) {
  return durationsSeconds.map((seconds) => createFakeVideo({ durationMs: seconds * 1000 }))
}

export async function pickVideos({ services }, videos) {
  services.pickers.queueVideos(videos)
  await pressButton('Add videos')
}

/** Launches the app and picks `videos` on Create. */
export async function renderCreate(videos = createVideos(1, 2, 3)) {
  const app = await renderApp()
  await pickVideos(app, videos)
  return app
}

export function relaunchApp({ services: { files, keyValue }, unmount }, initialUrl = '/') {
  unmount()
  return renderApp({ services: createTestServices({ files, keyValue }), initialUrl })
}

export function getDraft({ stores }) {
  return stores.draft.getState().draft
}

/** Applies `changes` as the Trim screen's Save does. */
export async function editClip(app, index: number, changes) {
  await act(() => app.stores.draft.updateClip(getDraft(app).clips[index].id, changes))
}

/** Runs a screen reader action on the control that shows `text`. */
export async function runAccessibilityAction(text: string, actionName: string) {
  fireEvent(screen.getByText(text), 'accessibilityAction', { nativeEvent: { actionName } })
  await advanceTime(0)
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name })
}

export function getCard(index: number) {
  return within(screen.getAllByTestId('clip-card')[index])
}

export function getCardDurations() {
  return screen
    .queryAllByTestId('clip-card')
    .map((card) => within(card).getByText(/^\d+:\d\d$/).props.children)
}
