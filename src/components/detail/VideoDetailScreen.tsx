import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'
import { VideoDetailView } from './VideoDetailView'

export function VideoDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { library } = useStores()
  const storedVideo = useStoreState(library, (state) => state.videos.find((video) => video.id === id))
  // The video at mount, so that the content stays during the transition after Delete.
  const [initialVideo] = useState(storedVideo)
  const video = storedVideo ?? initialVideo

  if (video) return <VideoDetailView key={video.id} video={video} isDeleted={!storedVideo} />

  return (
    <Screen>
      <EmptyState icon="video-off" title="Video not found" message="It may have been deleted.">
        <Button label="Go to Joined Videos" onPress={() => router.dismissTo('/videos')} />
      </EmptyState>
    </Screen>
  )
}
