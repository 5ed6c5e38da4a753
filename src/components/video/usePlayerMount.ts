import { useEffect, useState } from 'react'

interface PlayerMount {
  isPlayerMounted: boolean
  /** Resolves after the render without the player is committed, when the player is released. */
  unmountPlayer: () => Promise<void>
  remountPlayer: () => void
}

/** Lets a screen release its player before it moves or deletes the player's file. */
export function usePlayerMount(): PlayerMount {
  const [unmountRequest, setUnmountRequest] = useState<{ resolve: () => void } | null>(null)

  useEffect(() => {
    unmountRequest?.resolve()
  }, [unmountRequest])

  return {
    isPlayerMounted: unmountRequest === null,
    unmountPlayer: () => new Promise((resolve) => setUnmountRequest({ resolve })),
    remountPlayer: () => setUnmountRequest(null)
  }
}
