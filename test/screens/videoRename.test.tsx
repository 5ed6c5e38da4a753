import { fireEvent, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { advanceTime, navigateBack, pressButton, pressDialogButton, typeText } from './support/interactions'
import { renderVideoDetail, UNUSUAL_TITLES } from './support/joinedVideos'

const getStoredTitle = ({ stores }) => stores.library.getState().videos[0].title

async function submitTitle(title: string) {
  await typeText('Title', title)
  fireEvent(screen.getByLabelText('Title'), 'blur')
  await advanceTime(0)
}

describe('leaving the field', () => {
  it.each(UNUSUAL_TITLES)('stores %j as typed', async (title) => {
    const app = await renderVideoDetail('Trip')

    await submitTitle(title)

    expect(getStoredTitle(app)).toBe(title)
  })

  it('confirms the new title', async () => {
    await renderVideoDetail('Trip')

    await submitTitle('Beach day ')

    expect(screen.getByText('Title saved')).toBeOnTheScreen()
  })

  it('keeps the stored title when the field is empty', async () => {
    const app = await renderVideoDetail('Trip')

    await submitTitle('')

    expect(screen.getByText('Enter a title')).toBeOnTheScreen()
    expect(getStoredTitle(app)).toBe('Trip')
  })

  it('reports a failed write and keeps the typed title', async () => {
    const { services } = await renderVideoDetail('Trip')
    jest.spyOn(services.keyValue, 'setItem').mockRejectedValue(new Error('I/O error'))

    await submitTitle('Beach day')

    expect(screen.getByText(/^Couldn’t save the title/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Beach day')
  })
})

describe('leaving the screen while typing', () => {
  it('shows the new title in the list', async () => {
    await renderVideoDetail('Trip')
    await typeText('Title', 'Beach day')

    await navigateBack()

    expect(screen.getByRole('button', { name: 'Beach day' })).toBeOnTheScreen()
  })

  it('keeps an invalid title on Keep editing', async () => {
    await renderVideoDetail('Trip')
    await typeText('Title', 'a'.repeat(61))
    await navigateBack()

    await pressDialogButton('Keep editing')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(61))
  })

  it('drops an invalid title on Leave', async () => {
    await renderVideoDetail('Trip')
    await typeText('Title', 'a'.repeat(61))
    await navigateBack()

    await pressDialogButton('Leave')

    expect(screen.getByRole('button', { name: 'Trip' })).toBeOnTheScreen()
  })

  it('asks first when the write fails', async () => {
    const { services } = await renderVideoDetail('Trip')
    jest.spyOn(services.keyValue, 'setItem').mockRejectedValue(new Error('I/O error'))
    await typeText('Title', 'Beach day')

    await pressButton('Back')

    expect(screen.getByText('Leave without renaming?')).toBeOnTheScreen()
  })

  it('does not ask about the title after Delete', async () => {
    const { getPathname } = await renderVideoDetail('Trip')
    await typeText('Title', '')
    await pressButton('Delete')

    await pressDialogButton('Delete')

    expect(getPathname()).toBe('/videos')
  })

  it('goes back one screen when the user goes back twice during the write', async () => {
    const { services, getPathname } = await renderVideoDetail('Trip')
    jest
      .spyOn(services.keyValue, 'setItem')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 500)))
    await typeText('Title', 'Beach day')

    await navigateBack()
    await navigateBack()
    await advanceTime(1000)

    expect(getPathname()).toBe('/videos')
  })
})

it('stores the typed title when the app goes to the background', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear()
  const app = await renderVideoDetail('Trip')
  await typeText('Title', 'Beach day')

  for (const [, listener] of addEventListener.mock.calls) listener('background')
  await advanceTime(0)

  expect(getStoredTitle(app)).toBe('Beach day')
})
