import { useEffect } from 'react'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import type { JoinedVideo } from '../../library/model'

/** Checks the file of `video`. Returns false until the file is known to be gone. */
export function useIsFileMissing(video: JoinedVideo): boolean {
  const { library } = useStores()

  useEffect(() => {
    void library.checkFile(video)
  }, [library, video])

  return useStoreState(library, (state) => state.missingIds.has(video.id))
}
