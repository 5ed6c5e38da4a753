import type { ReactElement } from 'react'
import { Header } from '../../src/components/navigation/Header'
import { Screen } from '../../src/components/ui/Screen'

export default function CreateRoute(): ReactElement {
  return <Screen header={<Header title="Create" hasSettingsButton />} />
}
