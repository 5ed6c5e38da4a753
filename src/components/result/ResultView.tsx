import { usePreventRemove } from 'expo-router/react-navigation'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStores } from '../../context/StoresContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useStoreState } from '../../hooks/useStoreState'
import type { JoinedVideo } from '../../library/model'
import { Header } from '../navigation/Header'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { NoticeArea } from '../ui/NoticeArea'
import { Screen } from '../ui/Screen'
import { FittedPlayer } from '../video/FittedPlayer'
import { TitleField } from '../video/TitleField'
import { useTitleForm } from '../video/useTitleForm'
import { VideoStats } from '../video/VideoStats'
import { useResultActions } from './useResultActions'

const TITLE = 'Your video is ready'

interface ResultViewProps {
  video: JoinedVideo
  shouldAutoplay: boolean
}

export function ResultView({ video, shouldAutoplay }: ResultViewProps): ReactElement {
  const { join } = useStores()
  const isUnsaved = useStoreState(join, (state) => state.result !== null)
  const { control, handleSubmit } = useTitleForm(video.title)
  const { activeAction, errorMessage, isPlayerMounted, saveResult, confirmDiscard } = useResultActions()

  useAnnouncement(TITLE)
  usePreventRemove(isUnsaved, () => void confirmDiscard())

  const footer = (
    <>
      <NoticeArea>{errorMessage && <Notice tone="danger" message={errorMessage} />}</NoticeArea>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Discard"
          variant="secondary"
          className="grow"
          isBusy={activeAction === 'discard'}
          isDisabled={activeAction === 'save'}
          onPress={confirmDiscard}
        />
        <Button
          label="Save"
          icon="check"
          className="grow-[3]"
          isBusy={activeAction === 'save'}
          isDisabled={activeAction === 'discard'}
          onPress={handleSubmit(({ title }) => saveResult(title))}
        />
      </View>
    </>
  )

  return (
    <Screen header={<Header title={TITLE} subtitle="Not saved yet" onBack={confirmDiscard} />} footer={footer}>
      <FittedPlayer video={video} isPlayerMounted={isPlayerMounted} shouldAutoplay={shouldAutoplay && !errorMessage} />
      <VideoStats video={video} />
      <TitleField control={control} />
    </Screen>
  )
}
