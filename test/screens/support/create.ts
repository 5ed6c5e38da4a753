import { act, screen, within } from '@testing-library/react-native'
import { createFakeVideo } from '../../doubles'
import { pressButton } from './interactions'
import { renderApp } from './renderApp'

/** One video for each duration in seconds, so that a card's duration identifies it. */
export function createVideos(...durationsSeconds: number[]) {
  return durationsSeconds.map((seconds) => createFakeVideo({ durationMs: seconds * 1000 }))
}

export async function pickVideos({ services }, videos) {
  services.pickers.queueVideos(videos)
  await pressButton('Add videos')
}

/** Launches the app with `videos` in the draft. */
export async function renderCreate(videos = createVideos(1, 2, 3), routes?) {
  const app = await renderApp({ routes })
  app.services.pickers.queueVideos(videos)
  await act(() => app.stores.draft.addVideos())
  return app
}

export function getDraft({ stores }) {
  return stores.draft.getState().draft
}

/** Applies `changes` as the Trim screen's Save does. */
export async function editClip(app, index: number, changes) {
  await act(() => app.stores.draft.updateClip(getDraft(app).clips[index].id, changes))
}

export function getCard(index: number) {
  return within(screen.getAllByTestId('clip-card')[index])
}

export function getCardDurations() {
  return screen
    .queryAllByTestId('clip-card')
    .map((card) => within(card).getByText(/^\d+:\d\d$/).props.children)
}
