import type { ReactElement } from 'react'
import { useServices } from '../../context/ServicesContext'
import { goBack } from '../navigation/goBack'
import { Header } from '../navigation/Header'
import { GroupCard } from '../ui/GroupCard'
import { ListRow } from '../ui/ListRow'
import { Screen } from '../ui/Screen'
import { FeedbackGroup } from './FeedbackGroup'
import { StorageGroup } from './StorageGroup'

export function SettingsScreen(): ReactElement {
  const { config } = useServices()

  return (
    <Screen header={<Header title="Settings" onBack={goBack} />} bodyClassName="gap-6">
      <FeedbackGroup />
      <StorageGroup />
      <GroupCard title="About">
        <ListRow icon="info" title="Version" value={config.appVersion} />
      </GroupCard>
    </Screen>
  )
}
