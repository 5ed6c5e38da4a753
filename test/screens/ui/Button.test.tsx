import { fireEvent, render, screen } from '@testing-library/react-native'
import { Button } from '../../../src/components/ui/Button'
import { advanceTime, pressButton } from '../support/interactions'

function tapButton(name: string, nativeEvent = {}) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent })
}

function renderButtonPair() {
  const onSecondPress = jest.fn()
  render(
    <>
      <Button label="First" onPress={jest.fn()} />
      <Button label="Second" onPress={onSecondPress} />
    </>
  )
  return onSecondPress
}

jest.useFakeTimers()
beforeEach(() => advanceTime(1000))

it('ignores the second tap of a double tap', () => {
  const onPress = jest.fn()
  render(<Button label="Save" onPress={onPress} />)

  tapButton('Save')
  tapButton('Save')

  expect(onPress).toHaveBeenCalledTimes(1)
})

it('ignores a double tap whose second tap is handled late', async () => {
  const onPress = jest.fn()
  render(<Button label="Save" onPress={onPress} />)

  tapButton('Save', { timestamp: 900_000 })
  await advanceTime(1000)
  tapButton('Save', { timestamp: 900_150 })

  expect(onPress).toHaveBeenCalledTimes(1)
})

it('ignores a double tap that ends on another button at the same position', () => {
  const onSecondPress = renderButtonPair()

  tapButton('First', { pageX: 100, pageY: 200 })
  tapButton('Second', { pageX: 103, pageY: 198 })

  expect(onSecondPress).not.toHaveBeenCalled()
})

it('accepts a quick tap on another button at another position', () => {
  const onSecondPress = renderButtonPair()

  tapButton('First', { pageX: 100, pageY: 200 })
  tapButton('Second', { pageX: 100, pageY: 256 })

  expect(onSecondPress).toHaveBeenCalledTimes(1)
})

it('accepts every tap when it is repeatable', () => {
  const onPress = jest.fn()
  render(<Button label="+0.1 s" isRepeatable onPress={onPress} />)

  tapButton('+0.1 s')
  tapButton('+0.1 s')

  expect(onPress).toHaveBeenCalledTimes(2)
})

it('ignores presses until its asynchronous handler settles', async () => {
  let resolvePress: () => void
  const onPress = jest.fn(() => new Promise<void>((resolve) => (resolvePress = resolve)))
  render(<Button label="Share" onPress={onPress} />)

  await pressButton('Share')
  await pressButton('Share')
  expect(onPress).toHaveBeenCalledTimes(1)

  resolvePress()
  await pressButton('Share')
  expect(onPress).toHaveBeenCalledTimes(2)
})

it('ignores presses while it is busy', async () => {
  const onPress = jest.fn()
  render(<Button label="Save" isBusy onPress={onPress} />)

  await pressButton('Save')

  expect(onPress).not.toHaveBeenCalled()
})

it('sends a tap to onDisabledPress while it is disabled', async () => {
  const onPress = jest.fn()
  const onDisabledPress = jest.fn()
  render(<Button label="Join" isDisabled onPress={onPress} onDisabledPress={onDisabledPress} />)

  await pressButton('Join')

  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled()
  expect(onDisabledPress).toHaveBeenCalledTimes(1)
  expect(onPress).not.toHaveBeenCalled()
})
