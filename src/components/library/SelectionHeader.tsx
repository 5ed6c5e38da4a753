import type { ReactElement } from 'react'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import type { JoinedVideo } from '../../library/model'
import { Header } from '../navigation/Header'
import { HeaderButton } from '../navigation/HeaderButton'

interface SelectionHeaderProps {
  videos: readonly JoinedVideo[]
  selectedCount: number
  onSelect: (ids: string[]) => void
  onExit: () => void
}

export function SelectionHeader({ videos, selectedCount, onSelect, onExit }: SelectionHeaderProps): ReactElement {
  const title = `${selectedCount} selected`
  const areAllSelected = selectedCount === videos.length
  useAnnouncement(title)

  return (
    <Header
      title={title}
      backIcon="x"
      backLabel="Cancel selection"
      onBack={onExit}
      actions={
        <HeaderButton
          label={areAllSelected ? 'Select none' : 'Select all'}
          onPress={() => onSelect(areAllSelected ? [] : videos.map(({ id }) => id))}
        />
      }
    />
  )
}
