import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'
import { AccessibilityInfo, Platform } from 'react-native'
import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/hooks/useGuardedPress'

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name })
}

export function getTab(name: 'Create' | 'Joined Videos') {
  return screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name })
}

/** Presses `element` long enough after the previous press that the two are not a double tap. */
export async function pressElement(element) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS)
  fireEvent.press(element)
  await advanceTime(0)
}

export async function pressButton(name: string | RegExp) {
  await pressElement(await screen.findByRole('button', { name }))
}

export async function pressDialogButton(name: string) {
  await pressElement(within(await screen.findByTestId('dialog')).getByRole('button', { name }))
}

export async function doubleTapButton(name: string) {
  const button = getButton(name)
  fireEvent.press(button)
  fireEvent.press(button)
  await advanceTime(0)
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}

export async function openRoute(href: string) {
  act(() => router.push(href))
  await advanceTime(0)
}

/** Dispatches the action of Android's back button and of the iOS swipe. */
export async function navigateBack() {
  act(() => router.back())
  await advanceTime(0)
}

/** Runs a screen reader action on the control that shows `text`. */
export async function runAccessibilityAction(text: string, actionName: string) {
  fireEvent(screen.getByText(text), 'accessibilityAction', { nativeEvent: { actionName } })
  await advanceTime(0)
}

/** Returns a function that lists the screen-reader announcements made since this call. */
export function recordAnnouncements() {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear()
  return () => announce.mock.calls.map(([message]) => message)
}
