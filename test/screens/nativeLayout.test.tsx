import { render, screen } from '@testing-library/react-native'
import { Text, View } from 'react-native'
import { createCorruptFile, createFakeVideo } from '../doubles'
import { createVideos, renderCreate } from './support/create'
import { openPreview, renderTrim } from './support/editing'
import { getButton, pressButton } from './support/interactions'
import { renderVideoDetail, renderWithVideos, startJoin } from './support/joinedVideos'
import { findOverflowingViews, setUpNativeLayout } from './support/nativeLayout'
import { renderApp } from './support/renderApp'
import { pickMp3, renderSoundtrackSheet } from './support/soundtrack'

setUpNativeLayout()

const RENDER_FUNCTIONS_BY_STATE = {
  'an empty Create': () => renderApp(),
  'Create with a notice and a small first clip': async () => {
    await renderCreate([createFakeVideo({ width: 640, height: 360 }), ...createVideos(1, 2)])
    await pressButton('Remove Clip 3')
  },
  'Create with a notice and more than 30 minutes': () => renderCreate(createVideos(900, 900, 1, 2, 3, 4)),
  'a dialog': async () => {
    await renderCreate()
    await pressButton('Start over')
  },
  'the Soundtrack sheet with an MP3': async () => pickMp3(await renderSoundtrackSheet()),
  'the Soundtrack sheet with an error': async () => pickMp3(await renderSoundtrackSheet(), createCorruptFile()),
  Trim: () => renderTrim(),
  Preview: async () => {
    await renderCreate()
    await openPreview()
  },
  Processing: async () => {
    const app = await renderCreate()
    app.services.joiner.queueStall()
    await startJoin(app)
  },
  'a failed join': async () => {
    const app = await renderCreate()
    app.services.joiner.queueFailure('no_space')
    await startJoin(app)
  },
  Result: async () => startJoin(await renderCreate()),
  'an empty Joined Videos': () => renderApp({ initialUrl: '/videos' }),
  'Joined Videos after a save': async () => {
    await startJoin(await renderCreate())
    await pressButton('Save')
  },
  'Video Detail': () => renderVideoDetail('Beach'),
  'Video Detail with a notice': async () => {
    const { services } = await renderVideoDetail('Beach')
    services.system.setPhotosAccess(false)
    await pressButton('Save to Photos')
  },
  'selection mode': async () => {
    await renderWithVideos(['Beach'], '/videos')
    await pressButton('Select videos')
    await pressButton('Select all')
  },
  'Result after a failed save': async () => {
    const app = await renderCreate()
    await startJoin(app)
    jest.spyOn(app.stores.join, 'saveResult').mockRejectedValue(new Error('I/O error'))
    await pressButton('Save')
  },
  Settings: () => renderApp({ initialUrl: '/settings' }),
  Feedback: () => renderApp({ initialUrl: '/feedback' })
}

describe('the smallest phone with the largest text', () => {
  it.each(Object.entries(RENDER_FUNCTIONS_BY_STATE))('fits %s', async (_state, renderState) => {
    await renderState()

    expect(findOverflowingViews()).toEqual([])
  })
})

it('reports a view that is taller than its parent', () => {
  render(
    <View style={{ height: 10 }}>
      <Text style={{ height: 30 }}>Clipped</Text>
    </View>
  )

  expect(findOverflowingViews()).toEqual(['320 × 30 in 320 × 10: Clipped'])
})

it('converts the classes of a button to native styles', async () => {
  await renderApp()

  expect(getButton('Settings')).toHaveStyle({ width: 44, height: 44 })
})

it('merges the classes and the inline style of a time field', async () => {
  await renderTrim()

  expect(screen.getByLabelText('Start')).toHaveStyle({ fontFamily: 'Inter_500Medium', fontVariant: ['tabular-nums'] })
})
