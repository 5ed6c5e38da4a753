import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { useStores } from '../../context/StoresContext'
import { GroupCard } from '../ui/GroupCard'
import { ListRow } from '../ui/ListRow'
import { Notice } from '../ui/Notice'

export function FeedbackGroup(): ReactElement {
  const { config } = useServices()
  const { settings } = useStores()
  const [wasRatingRequested, setWasRatingRequested] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  // The system may withhold the review prompt without reporting it.
  const hasStoreLink = wasRatingRequested && config.storeUrl !== null

  async function rateApp(): Promise<void> {
    const isRequested = await settings.rateApp()
    setWasRatingRequested(isRequested)
    setErrorMessage(isRequested ? null : 'Rating isn’t available on this device. You can send feedback instead.')
  }

  async function openStorePage(): Promise<void> {
    const isOpened = await settings.openStorePage()
    setErrorMessage(isOpened ? null : 'Couldn’t open the store page. Look for Reelknit in your app store.')
  }

  return (
    <View className="gap-2">
      <GroupCard title="Feedback">
        <ListRow
          icon="message-square"
          title="Send feedback"
          subtitle="Share an idea or a problem"
          onPress={() => router.navigate('/feedback')}
        />
        <ListRow icon="star" title="Rate the app" subtitle="Help others find Reelknit" onPress={rateApp} />
        {hasStoreLink && (
          <ListRow
            icon="external-link"
            title="Open store page"
            subtitle="If no rating prompt appeared"
            onPress={openStorePage}
          />
        )}
      </GroupCard>
      {errorMessage && <Notice tone="warning" message={errorMessage} onDismiss={() => setErrorMessage(null)} />}
    </View>
  )
}
