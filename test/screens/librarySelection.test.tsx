import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'
import {
  doubleTapButton,
  getTab,
  pressButton,
  pressDialogButton,
  pressElement,
  runAccessibilityAction
} from './support/interactions'
import { renderWithVideos } from './support/joinedVideos'

const TITLES = ['First', 'Second', 'Third']

const getCheckbox = (title: string) => screen.getByRole('checkbox', { name: title })

async function renderWithFirstSelected() {
  const app = await renderWithVideos(TITLES, '/videos')
  fireEvent(screen.getByRole('button', { name: 'First' }), 'longPress')
  return app
}

describe('entering selection mode', () => {
  it('selects a video on a long press', async () => {
    await renderWithFirstSelected()

    expect(getCheckbox('First')).toBeChecked()
    expect(getCheckbox('Second')).not.toBeChecked()
  })

  it('selects a video through its screen-reader action', async () => {
    await renderWithVideos(TITLES, '/videos')

    await runAccessibilityAction('Second', 'select')

    expect(getCheckbox('Second')).toBeChecked()
  })

  it('starts from the header with Delete disabled', async () => {
    await renderWithVideos(TITLES, '/videos')

    await pressButton('Select videos')

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled()
  })
})

describe('selection mode', () => {
  it('deselects a video on a tap', async () => {
    await renderWithFirstSelected()

    await pressElement(getCheckbox('First'))

    expect(screen.getByText('0 selected')).toBeOnTheScreen()
  })

  it('selects every video on Select all', async () => {
    await renderWithFirstSelected()

    await pressButton('Select all')

    expect(screen.getByText('3 selected')).toBeOnTheScreen()
  })

  it('ends on Cancel selection', async () => {
    await renderWithFirstSelected()

    await pressButton('Cancel selection')

    expect(screen.queryAllByRole('checkbox')).toEqual([])
  })

  it('ends when the user switches tabs', async () => {
    await renderWithFirstSelected()

    await pressElement(getTab('Create'))
    await pressElement(getTab('Joined Videos'))

    expect(screen.queryAllByRole('checkbox')).toEqual([])
  })

  if (Platform.OS === 'android') {
    it('ends on the back button, which stays on the list', async () => {
      const { getPathname } = await renderWithFirstSelected()

      act(() => DeviceEventEmitter.emit('hardwareBackPress'))

      expect(screen.queryAllByRole('checkbox')).toEqual([])
      expect(getPathname()).toBe('/videos')
    })
  }
})

describe('Delete', () => {
  async function deleteFirstAndSecond() {
    await pressElement(getCheckbox('Second'))
    await pressButton('Delete 2 videos')
    await pressDialogButton('Delete')
  }

  it('removes the selected videos from the list', async () => {
    await renderWithFirstSelected()

    await deleteFirstAndSecond()

    expect(TITLES.filter((title) => screen.queryByRole('button', { name: title }))).toEqual(['Third'])
  })

  it('removes the files of the selected videos only', async () => {
    const { services, videos } = await renderWithFirstSelected()

    await deleteFirstAndSecond()

    const sizes = await Promise.all(videos.map(({ fileUri }) => services.files.getFileSize(fileUri)))
    expect(sizes).toEqual([null, null, videos[2].sizeBytes])
  })

  it('deletes nothing when it is declined', async () => {
    await renderWithFirstSelected()
    await pressButton('Delete 1 video')

    await pressDialogButton('Cancel')

    expect(getCheckbox('First')).toBeChecked()
  })

  it('asks once on a double tap', async () => {
    await renderWithFirstSelected()
    await doubleTapButton('Delete 1 video')

    await pressDialogButton('Cancel')

    expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen()
  })

  it('reports the video that it could not delete, and keeps it selected', async () => {
    const { services } = await renderWithFirstSelected()
    jest.spyOn(services.files, 'delete').mockRejectedValueOnce(new Error('I/O error'))

    await deleteFirstAndSecond()

    expect(screen.getByText('Couldn’t delete 1 video. Try again.')).toBeOnTheScreen()
    expect(getCheckbox('First')).toBeChecked()
  })
})
