import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { renderTrim, renderWithClips } from './support/editing'
import { getMountedPlayers } from './support/expoVideo'
import { advanceTime, openRoute, pressButton } from './support/interactions'
import { renderApp } from './support/renderApp'

async function enterTime(label: 'Start' | 'End', text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  fireEvent(screen.getByLabelText(label), 'blur')
  await advanceTime(1000)
}

describe('Save and Cancel', () => {
  test('Save writes the trim, mute and rotation, and leaves', async () => {
    const { getClip, getPathname } = await renderTrim()
    await enterTime('Start', '2')
    await enterTime('End', '7')
    await pressButton('Mute')
    await pressButton('Turn')
    await pressButton('Save')
    expect(getClip()).toMatchObject({ startMs: 2000, endMs: 7000, isMuted: true, rotation: 90 })
    expect(getPathname()).toBe('/')
  })

  test('Save leaves without waiting for the new thumbnail', async () => {
    const { services, getPathname } = await renderTrim()
    jest.spyOn(services.joiner, 'thumbnail').mockReturnValue(new Promise(() => {}))
    await enterTime('Start', '2')
    await pressButton('Save')
    expect(getPathname()).toBe('/')
  })

  test('Cancel discards every change', async () => {
    const { getClip, getPathname } = await renderTrim()
    const originalClip = getClip()
    await enterTime('Start', '2')
    await pressButton('Turn')
    await pressButton('Cancel')
    expect(getClip()).toBe(originalClip)
    expect(getPathname()).toBe('/')
  })

  test('leaving deletes the filmstrip', async () => {
    const { services } = await renderTrim()
    const listCachedFiles = () => services.files.listAllFiles().filter((path) => path.startsWith('Caches/'))
    expect(listCachedFiles()).toHaveLength(6)
    await pressButton('Cancel')
    expect(listCachedFiles()).toEqual([])
  })
})

describe('fields', () => {
  test.each([
    ['75', '01:15.0'],
    [' 1:02,5 ', '01:02.5'],
    ['125:07', '125:07.0']
  ])('"%s" becomes %s', async (text, expected) => {
    await renderTrim({ durationMs: 8_000_000 })
    await enterTime('Start', text)
    expect(screen.getByLabelText('Start')).toHaveDisplayValue(expected)
  })

  test.each([
    ['soon', 'Type a time like 1:05.5'],
    ['1', 'End must be after start'],
    ['2.4', 'Keep at least 0.5 seconds'],
    ['11', 'The clip ends at 00:10.0']
  ])('the end "%s" stays visible, disables Save and shows "%s"', async (text, message) => {
    await renderTrim({ changes: { startMs: 2000 } })
    await enterTime('End', text)
    expect(screen.getByLabelText('End')).toHaveDisplayValue(text)
    expect(screen.getByRole('alert')).toHaveTextContent(message)
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })

  test('no error appears on the way to a valid time', async () => {
    await renderTrim({ durationMs: 300_000, changes: { startMs: 60_000 } })
    for (const text of ['2', '2:', '2:0', '2:00']) {
      fireEvent.changeText(screen.getByLabelText('End'), text)
      await advanceTime(400)
      expect(screen.queryByRole('alert')).toBeNull()
    }
  })

  test('a correction removes the error at once', async () => {
    await renderTrim()
    await enterTime('End', '11')
    fireEvent.changeText(screen.getByLabelText('End'), '1')
    expect(screen.queryByRole('alert')).toBeNull()
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled()
  })

  test('an untouched field keeps its exact milliseconds', async () => {
    const { getClip } = await renderTrim({ durationMs: 10_033 })
    await enterTime('Start', '1')
    await pressButton('Save')
    expect(getClip().endMs).toBe(10_033)
  })

  test('the video follows a typed time', async () => {
    const { player } = await renderTrim()
    await enterTime('Start', '4.5')
    expect(player.currentTime).toBe(4.5)
  })

  test('the keyboard has a colon', async () => {
    await renderTrim()
    const expected = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' })
    expect(screen.getByLabelText('Start')).toHaveProp('keyboardType', expected)
  })
})

describe('step buttons', () => {
  test('every quick tap moves the edge by 0.1 s', async () => {
    await renderTrim()
    for (let count = 0; count < 3; count++) fireEvent.press(screen.getByLabelText('End 0.1 seconds earlier'))
    expect(screen.getByLabelText('End')).toHaveDisplayValue('00:09.7')
  })

  test('they are disabled at the boundary and at the minimum length', async () => {
    await renderTrim({ changes: { endMs: 500 } })
    const enabledButton = screen.getByRole('button', { name: /0.1 seconds/, disabled: false })
    expect(enabledButton).toHaveAccessibleName('End 0.1 seconds later')
  })
})

describe('tools', () => {
  test('Mute silences the player until Unmute', async () => {
    const { player } = await renderTrim()
    await pressButton('Mute')
    expect(player.muted).toBe(true)
    await pressButton('Unmute')
    expect(player.muted).toBe(false)
  })

  test('a clip without audio cannot be muted', async () => {
    await renderTrim({ hasAudio: false })
    expect(screen.getByRole('button', { name: 'No sound' })).toBeDisabled()
  })

  test('Turn continues from the saved rotation', async () => {
    await renderTrim({ changes: { rotation: 180 } })
    await pressButton('Turn')
    expect(screen.getByRole('button', { name: 'Turn' })).toHaveAccessibilityValue({ text: '270 degrees' })
  })
})

describe('failures', () => {
  test('an unknown clip id leads back to Create', async () => {
    const { getPathname } = await renderApp({ initialUrl: '/trim/unknown' })
    expect(screen.getByText('Clip not found')).toBeOnTheScreen()
    await pressButton('Back to Create')
    expect(getPathname()).toBe('/')
  })

  test('a missing source is named', async () => {
    const { services, stores, getClips } = await renderWithClips([{}])
    await services.files.delete(getClips()[0].sourceUri)
    await act(() => stores.draft.checkSources())
    await openRoute(`/trim/${getClips()[0].id}`)
    expect(screen.getByText('Clip 1 is missing. Remove it and add it again.')).toBeOnTheScreen()
  })

  test('a player error is shown and disables Play', async () => {
    const { player } = await renderTrim()
    act(() => player.simulateStatusChange('error'))
    expect(screen.getByRole('alert')).toHaveTextContent('Clip 1 couldn’t be played.')
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled()
  })

  test('Try again replaces the player and keeps the unsaved trim', async () => {
    const { player } = await renderTrim()
    await enterTime('Start', '3')
    act(() => player.simulateStatusChange('error'))
    await pressButton('Try again')
    expect(getMountedPlayers()).toMatchObject([{ status: 'readyToPlay', currentTime: 3 }])
    expect(screen.getByLabelText('Start')).toHaveDisplayValue('00:03.0')
  })
})
