import { screen } from '@testing-library/react-native'
import { createFakeMp3 } from '../../doubles'
import { renderCreate } from './create'
import { getButton, pressElement } from './interactions'

export function getSoundtrackRow() {
  return getButton('Soundtrack')
}

export function getRadio(name: string) {
  return screen.getByRole('radio', { name })
}

/** Launches the app, picks `videos` and opens the Soundtrack sheet. */
export async function renderSoundtrackSheet(videos?) {
  const app = await renderCreate(videos)
  await pressElement(getSoundtrackRow())
  return app
}

export async function pickMp3({ services }, mp3 = createFakeMp3()) {
  services.pickers.queueMp3(mp3)
  await pressElement(screen.getByText(/^Pick (another )?MP3 file$/))
}
