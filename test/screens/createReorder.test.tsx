import { fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { createCorruptFile, createFakeVideo } from '../doubles'
import { getCard, getCardDurations, getDraft, renderCreate } from './support/create'
import { advanceTime, getButton, recordAnnouncements, runAccessibilityAction } from './support/interactions'

const ROW_HEIGHT = 84

async function dragFirstCard(app, { translationY, gestureName = 'grip', finalState = State.END as State }) {
  fireGestureHandler(getByGestureTestId(`${gestureName}-${getDraft(app).clips[0].id}`), [
    { state: State.ACTIVE, translationY: 0 },
    { state: State.ACTIVE, translationY },
    { state: finalState, translationY }
  ])
  await advanceTime(500)
}

describe('dragging', () => {
  it.each(['grip', 'long-press'])('reorders the clips with the %s gesture', async (gestureName) => {
    const app = await renderCreate()

    await dragFirstCard(app, { translationY: 2 * ROW_HEIGHT, gestureName })

    expect(getCardDurations()).toEqual(['00:02', '00:03', '00:01'])
  })

  it('uses the measured height of each card', async () => {
    const app = await renderCreate()
    fireEvent(screen.getAllByTestId('clip-card')[1], 'layout', { nativeEvent: { layout: { height: 2 * ROW_HEIGHT } } })
    await advanceTime(0)

    await dragFirstCard(app, { translationY: 2 * ROW_HEIGHT })

    expect(getCardDurations()).toEqual(['00:02', '00:01', '00:03'])
  })

  it('plays haptics on lift, on passing a card and on drop', async () => {
    const app = await renderCreate()

    await dragFirstCard(app, { translationY: ROW_HEIGHT })

    expect(app.services.system.calls.haptics).toEqual(['lift', 'selection', 'drop'])
  })

  it('keeps the order after a short drag', async () => {
    const app = await renderCreate()

    await dragFirstCard(app, { translationY: ROW_HEIGHT / 4 })

    expect(getCardDurations()).toEqual(['00:01', '00:02', '00:03'])
  })

  it('keeps the order when the system cancels the gesture', async () => {
    const app = await renderCreate()

    await dragFirstCard(app, { translationY: ROW_HEIGHT, finalState: State.CANCELLED })

    expect(getCardDurations()).toEqual(['00:01', '00:02', '00:03'])
  })
})

describe('screen reader actions', () => {
  it.each([
    ['moveUp', ['00:02', '00:01', '00:03']],
    ['moveDown', ['00:01', '00:03', '00:02']]
  ])('%s moves the clip by one index', async (actionName, expected) => {
    await renderCreate()

    await runAccessibilityAction('Clip 2', actionName)

    expect(getCardDurations()).toEqual(expected)
  })

  it('announce the new position', async () => {
    await renderCreate()
    const getAnnouncements = recordAnnouncements()

    await runAccessibilityAction('Clip 1', 'moveDown')

    expect(getAnnouncements()).toEqual(['Moved to position 2 of 3'])
  })

  it('omit moves past the ends of the list', async () => {
    await renderCreate()

    expect(getButton('Clip 1')).toHaveProp('accessibilityActions', [{ name: 'moveDown', label: 'Move down' }])
    expect(getButton('Clip 3')).toHaveProp('accessibilityActions', [{ name: 'moveUp', label: 'Move up' }])
  })

  it('move a flagged clip', async () => {
    await renderCreate([createCorruptFile(), createFakeVideo()])

    await runAccessibilityAction('Clip 1', 'moveDown')

    expect(getCard(1).getByText('corrupt.mp4')).toBeOnTheScreen()
  })
})
