jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
)
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('expo-video', () => jest.requireActual('./support/expoVideo'))
// expo-router's testing library installs Reanimated's own mock, in which these hooks are missing or incomplete.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useFrameCallback: () => ({ setActive: () => {} }),
  useScrollOffset: () => ({ value: 0, get: () => 0 }),
  useReducedMotion: () => false,
  // The mock's own version returns a new shared value on every render.
  useSharedValue: (initialValue) => {
    const { useSharedValue: createSharedValue } = jest.requireActual('react-native-reanimated/mock')
    return jest.requireActual('react').useState(() => createSharedValue(initialValue))[0]
  }
}))
// Also for a component that a test imports before expo-router's testing library.
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'))
