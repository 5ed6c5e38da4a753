import { act, renderHook, screen } from '@testing-library/react-native'
import { ConfirmProvider, useConfirm } from '../../../src/context/ConfirmContext'
import { pressButton } from '../support/interactions'

function openDialogs(...titles: string[]) {
  const { result } = renderHook(useConfirm, { wrapper: ConfirmProvider })
  let answers: Promise<boolean>[]
  act(() => {
    answers = titles.map((title) => result.current({ title, message: 'This can’t be undone.', confirmLabel: 'Delete' }))
  })
  return answers
}

jest.useFakeTimers()

it('resolves with true when the user confirms', async () => {
  const [answer] = openDialogs('Delete video?')

  await pressButton('Delete')

  await expect(answer).resolves.toBe(true)
})

it('resolves with false when the user cancels', async () => {
  const [answer] = openDialogs('Delete video?')

  await pressButton('Cancel')

  await expect(answer).resolves.toBe(false)
})

it('shows a second dialog only after the first one closes', async () => {
  openDialogs('First?', 'Second?')
  expect(screen.getByRole('heading')).toHaveTextContent('First?')

  await pressButton('Cancel')

  expect(screen.getByRole('heading')).toHaveTextContent('Second?')
})
