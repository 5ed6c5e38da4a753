import { fireEvent, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { Notice } from '../../../src/components/ui/Notice'
import { SliderRow } from '../../../src/components/ui/SliderRow'
import { TextField } from '../../../src/components/ui/TextField'

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)

beforeEach(() => announce.mockClear())

it('announces a notice once, however often it renders', async () => {
  render(<Notice message="Clip removed" />)
  screen.rerender(<Notice message="Clip removed" />)
  await screen.findByText('Clip removed')

  expect(announce.mock.calls).toEqual([['Clip removed']])
})

it('announces the error of a text field', () => {
  render(<TextField label="Title" error="Enter a title." />)

  expect(announce).toHaveBeenCalledWith('Enter a title.')
})

it.each([
  { actionName: 'increment', value: 40, expectedValue: 45 },
  { actionName: 'decrement', value: 40, expectedValue: 35 },
  { actionName: 'increment', value: 98, expectedValue: 100 },
  { actionName: 'decrement', value: 2, expectedValue: 0 }
])('moves a slider from $value to $expectedValue on $actionName', ({ actionName, value, expectedValue }) => {
  const onValueCommit = jest.fn()
  render(
    <SliderRow
      label="Volume"
      value={value}
      maximumValue={100}
      step={1}
      formatValue={String}
      onValueCommit={onValueCommit}
    />
  )

  fireEvent(screen.getByLabelText('Volume'), 'accessibilityAction', { nativeEvent: { actionName } })

  expect(onValueCommit).toHaveBeenCalledWith(expectedValue)
})
