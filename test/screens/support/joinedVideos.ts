import { act } from '@testing-library/react-native'
import { router } from 'expo-router'
import { createTestServices } from '../../doubles'
import { addVideos, launchApp, saveVideo } from '../../storage/support/launchApp'
import { advanceTime, pressButton } from './interactions'
import { renderApp } from './renderApp'

/** Longer than the stand-in joiner takes. */
export const JOIN_DURATION_MS = 100

export const UNUSUAL_TITLES = [
  '../a/b %20 #1 & why?',
  'First line\nSecond line',
  'Beach 🏖️ 👨‍👩‍👧',
  'رحلة إلى البحر'
]

/** Launches the app with one saved video per title, oldest first, and two clips in the draft. */
export async function renderWithVideos(titles: string[], initialUrl = '/') {
  jest.useRealTimers()
  const previousLaunch = await launchApp()
  const videos = []
  for (const title of titles) videos.push(await saveVideo(previousLaunch, title))
  await addVideos(previousLaunch, 2)

  const services = createTestServices({
    files: previousLaunch.files,
    keyValue: previousLaunch.keyValue
  })
  services.system.setCurrentDate(previousLaunch.system.getCurrentDate())
  return { ...(await renderApp({ services, initialUrl })), videos }
}

export async function renderVideoDetail(title: string) {
  const app = await renderWithVideos([title], '/videos')
  await pressButton(title)
  return { ...app, video: app.videos[0] }
}

/** Does what Create's Join button does, then lets the job run. */
export async function startJoin({ stores }) {
  act(() => {
    void stores.join.startJoin()
    router.push('/processing')
  })
  await advanceTime(JOIN_DURATION_MS)
}
