import { act } from '@testing-library/react-native'
import { router, Stack } from 'expo-router'
import { usePlayer } from '../../../src/components/player/usePlayer'
import { getMountedPlayers } from '../support/expoVideo'
import { renderApp } from '../support/renderApp'

function PlayerScreen() {
  usePlayer('file:///clip.mp4')
  return null
}

async function startPlayback() {
  const { services, unmount } = await renderApp({
    routes: { _layout: () => <Stack />, index: PlayerScreen, settings: () => null }
  })
  const [player] = getMountedPlayers()
  act(() => player.play())
  return { player, joinerCalls: services.joiner.calls, unmount }
}

it('suspends idle work only while playing', async () => {
  const { player, joinerCalls } = await startPlayback()
  expect(joinerCalls.activeSuspensionCount).toBe(1)

  act(() => player.pause())

  expect(joinerCalls.activeSuspensionCount).toBe(0)
})

it('resumes idle work when it unmounts during playback', async () => {
  const { joinerCalls, unmount } = await startPlayback()

  unmount()

  expect(joinerCalls.activeSuspensionCount).toBe(0)
})

it('pauses when another screen opens', async () => {
  const { player } = await startPlayback()

  act(() => router.push('/settings'))

  expect(player.playing).toBe(false)
})
