import type { ReactElement } from 'react'
import { Header } from '../../src/components/navigation/Header'
import { Screen } from '../../src/components/ui/Screen'

export default function VideosRoute(): ReactElement {
  return <Screen header={<Header title="Joined Videos" hasSettingsButton />} />
}
