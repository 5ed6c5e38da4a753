import { useCallback, useSyncExternalStore, type ReactElement } from 'react'
import { View } from 'react-native'
import { getTrimmedMs } from '../../draft/model'
import { useStoreState } from '../../hooks/useStoreState'
import { formatTimecode } from '../../lib/time'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import type { Playback } from './playback'

/** Just below the clock's resolution of 0.1 s, so that playback shows every digit. */
const CLOCK_THROTTLE_MS = 90
/** The times share one line with the button. */
const MAX_FONT_SCALE = 1.3

function subscribeThrottled(playback: Playback, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  const unsubscribe = playback.subscribe(() => {
    timer ??= setTimeout(() => {
      timer = undefined
      listener()
    }, CLOCK_THROTTLE_MS)
  })
  return () => {
    unsubscribe()
    clearTimeout(timer)
  }
}

/** The only component that renders repeatedly during playback or a drag. */
function Clock({ playback }: { playback: Playback }): ReactElement {
  const subscribe = useCallback((listener: () => void) => subscribeThrottled(playback, listener), [playback])
  const { positionMs, range } = useSyncExternalStore(subscribe, playback.getState)

  return (
    <View className="absolute inset-0 flex-row items-center gap-14">
      <Text
        testID="playback-position"
        variant="label"
        hasTabularDigits
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1"
      >
        {formatTimecode(positionMs)}
      </Text>
      <Text color="secondary" hasTabularDigits maxFontSizeMultiplier={MAX_FONT_SCALE} className="flex-1 text-right">
        Length {formatTimecode(getTrimmedMs(range))}
      </Text>
    </View>
  )
}

interface PlaybackRowProps {
  playback: Playback
  /** `main` where playing is the screen's main action. */
  variant: 'main' | 'secondary'
}

export function PlaybackRow({ playback, variant }: PlaybackRowProps): ReactElement {
  const isPlaying = useStoreState(playback, (state) => state.isPlaying)
  const hasFailed = useStoreState(playback, (state) => state.hasFailed)

  return (
    <View className="h-14 items-center justify-center">
      <Clock playback={playback} />
      <IconButton
        isRepeatable
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        variant={variant}
        isDisabled={hasFailed}
        // The padding centres the triangle optically.
        className={isPlaying ? 'rounded-full' : 'rounded-full pl-[3px]'}
        onPress={() => playback.togglePlaying()}
      />
    </View>
  )
}
