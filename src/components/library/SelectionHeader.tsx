import type { ReactElement } from 'react'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import type { JoinedVideo } from '../../library/model'
import { Header } from '../navigation/Header'
import { Button } from '../ui/Button'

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
        <Button
          label={areAllSelected ? 'Select none' : 'Select all'}
          variant="quiet"
          className="px-3"
          onPress={() => onSelect(areAllSelected ? [] : videos.map(({ id }) => id))}
        />
      }
    />
  )
}
