import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import { useGuardedPress } from '../../hooks/useGuardedPress'

/** Dims the page behind a sheet or dialog. Guarded, so that a double tap does not close what it opened. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const handlePress = useGuardedPress(onPress)

  return <Pressable accessible={false} tabIndex={-1} className="absolute inset-0 bg-black/70" onPress={handlePress} />
}
