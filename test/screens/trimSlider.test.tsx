import { screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { TrimScreen } from '../../src/components/trim/TrimScreen'
import { TRACK_INSET } from '../../src/components/trim/useTrimGesture'
import { adjustSlider, beginDrag, fireTap, playUntil, renderTrim, TRACK_WIDTH } from './support/editing'
import { advanceTime, pressButton } from './support/interactions'

/** The touch position of a time in the default 10-second clip. */
const getTouchX = (seconds: number) => TRACK_INSET + (TRACK_WIDTH * seconds) / 10
const getFieldTexts = () => ['Start', 'End'].map((label) => screen.getByLabelText(label).props.value)

async function dragBetween(startSeconds: number, endSeconds: number) {
  const drag = await beginDrag('trim-pan', getTouchX(startSeconds))
  await drag.moveTo(getTouchX(endSeconds))
  await drag.release()
}

describe('handles', () => {
  test('a handle moves by the distance of the drag, wherever it was touched', async () => {
    await renderTrim()
    await dragBetween(-1, 2)
    expect(getFieldTexts()).toEqual(['00:03.0', '00:10.0'])
  })

  test('the video follows the handle in scrubbing mode, with idle work suspended', async () => {
    const { player, services } = await renderTrim()
    await pressButton('Play')
    const drag = await beginDrag('trim-pan', getTouchX(0))
    await drag.moveTo(getTouchX(4))
    expect(player).toMatchObject({
      playing: false,
      currentTime: 4,
      scrubbingModeOptions: { scrubbingModeEnabled: true }
    })
    expect(services.joiner.calls.activeSuspensionCount).toBe(1)
  })

  test('the end handle shows the last frame that is kept', async () => {
    const { player } = await renderTrim()
    await dragBetween(10, 6)
    expect(player.currentTime).toBe(5.999)
  })

  test('a drag that ends after the screen has closed does not seek the released player', async () => {
    const { player } = await renderTrim()
    const drag = await beginDrag('trim-pan', getTouchX(0))
    await drag.moveTo(getTouchX(4))
    const { handlers } = getByGestureTestId('trim-pan')
    await pressButton('Cancel')

    // On a phone, the UI thread runs these worklets until it has processed the unmount.
    handlers.onUpdate({ x: getTouchX(6) })
    handlers.onEnd()
    await advanceTime(0)

    expect(player.currentTime).toBe(4)
  })

  test.each(['release', 'cancel'])('%s commits the drag and ends scrubbing', async (method) => {
    const { player, services } = await renderTrim()
    const drag = await beginDrag('trim-pan', getTouchX(0))
    await drag.moveTo(getTouchX(4))
    await drag[method]()
    expect(getFieldTexts()).toEqual(['00:04.0', '00:10.0'])
    expect(player).toMatchObject({ scrubbingModeOptions: { scrubbingModeEnabled: false } })
    expect(services.joiner.calls.activeSuspensionCount).toBe(0)
  })

  test('handles that met 0.5 s apart can both be moved again', async () => {
    await renderTrim({ changes: { endMs: 5000 } })
    await dragBetween(0, 9)
    expect(getFieldTexts()).toEqual(['00:04.5', '00:05.0'])
    await dragBetween(5, 5.1)
    await dragBetween(4.5, 1)
    expect(getFieldTexts()).toEqual(['00:01.0', '00:05.1'])
  })

  test('a drag plays one haptic each at its start, its limit and its end', async () => {
    const { services } = await renderTrim()
    const drag = await beginDrag('trim-pan', getTouchX(0))
    for (const seconds of [3, 6, 9.7, 9.9]) await drag.moveTo(getTouchX(seconds))
    await drag.release()
    expect(services.system.calls.haptics).toEqual(['lift', 'selection', 'drop'])
  })

  test('screen readers adjust both handles', async () => {
    await renderTrim()
    adjustSlider('Start handle', 'increment')
    adjustSlider('End handle', 'decrement')
    expect(getFieldTexts()).toEqual(['00:00.2', '00:09.8'])
    expect(screen.getByLabelText('End handle')).toHaveAccessibilityValue({ text: '00:09.8' })
  })
})

describe('playhead', () => {
  test('a tap seeks', async () => {
    const { player } = await renderTrim()
    await fireTap('trim-tap', getTouchX(4))
    await advanceTime(100)
    expect(player.currentTime).toBe(4)
    expect(screen.getByTestId('playback-position')).toHaveTextContent('00:04.0')
  })

  test('a drag between the handles scrubs and keeps the trim', async () => {
    const { player } = await renderTrim()
    await dragBetween(3, 7)
    expect(player.currentTime).toBe(7)
    expect(getFieldTexts()).toEqual(['00:00.0', '00:10.0'])
  })

  test('screen readers adjust it', async () => {
    const { player } = await renderTrim()
    adjustSlider('Playhead', 'increment')
    adjustSlider('Playhead', 'increment')
    expect(player.currentTime).toBe(0.4)
  })

  test('"Start here" and "End here" cut in one pass of playback', async () => {
    const { player, getClip } = await renderTrim()
    await pressButton('Play')
    await playUntil(player, 2.345)
    await pressButton('Start here')
    await playUntil(player, 6.789)
    await pressButton('End here')
    await pressButton('Save')
    expect(getClip()).toMatchObject({ startMs: 2345, endMs: 6789 })
  })

  test('"End here" is disabled within 0.5 s of the start', async () => {
    await renderTrim()
    expect(screen.getByRole('button', { name: 'End here' })).toBeDisabled()
    await fireTap('trim-tap', getTouchX(2))
    expect(screen.getByRole('button', { name: 'End here' })).toBeEnabled()
  })
})

describe('rendering', () => {
  /** The clock's updates in one second, and one for the playhead's accessibility value. */
  const MAX_COMMITS_PER_SECOND = 12

  async function renderProfiledTrim() {
    const onRender = jest.fn()
    const ProfiledTrim = () => (
      <Profiler id="trim" onRender={onRender}>
        <TrimScreen />
      </Profiler>
    )
    const { player } = await renderTrim({}, { index: () => null, 'trim/[id]': ProfiledTrim })
    return { player, onRender }
  }

  const getSliderProps = () => screen.getByTestId('trim-track').props

  test('60 frames of a drag render only the throttled clock', async () => {
    const { player, onRender } = await renderProfiledTrim()
    const drag = await beginDrag('trim-pan', getTouchX(0))
    const sliderProps = getSliderProps()
    onRender.mockClear()
    for (let frame = 1; frame <= 60; frame++) await drag.moveTo(getTouchX(frame / 10))
    expect(player.currentTime).toBe(6)
    expect(getSliderProps()).toBe(sliderProps)
    expect(onRender.mock.calls.length).toBeLessThanOrEqual(MAX_COMMITS_PER_SECOND)
  })

  test('20 time updates render only the throttled clock', async () => {
    const { player, onRender } = await renderProfiledTrim()
    await pressButton('Play')
    await playUntil(player, 1)
    const sliderProps = getSliderProps()
    onRender.mockClear()
    for (let count = 1; count <= 20; count++) await playUntil(player, 1 + count / 20)
    expect(getSliderProps()).toBe(sliderProps)
    expect(onRender.mock.calls.length).toBeLessThanOrEqual(MAX_COMMITS_PER_SECOND)
  })
})
