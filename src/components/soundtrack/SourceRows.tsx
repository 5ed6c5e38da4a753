import type { ReactElement } from 'react'
import { selectClipAudio, selectFileAudio, selectOriginalAudio } from '../../draft/edits'
import { getTrimmedMs, type Draft, type SourceProblems } from '../../draft/model'
import { hasUsableAudioFile } from '../../draft/rules'
import { getClipAudioBlocker, getClipAudioLabel } from '../../draft/soundtrack'
import type { Size } from '../../lib/geometry'
import { formatDuration } from '../../lib/time'
import { GroupCard } from '../ui/GroupCard'
import { Icon } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { RadioRow } from '../ui/RadioRow'
import { Spinner } from '../ui/Spinner'
import { Text } from '../ui/Text'
import { Thumbnail } from '../ui/Thumbnail'

const THUMBNAIL_SIZE: Size = { width: 48, height: 38 }

interface SourceRowsProps {
  draft: Draft
  problems: SourceProblems
  isImporting: boolean
  onEdit: (edit: (draft: Draft) => Draft) => void
  onPickFile: () => Promise<void>
}

/** The choice between the original audio, one clip's audio and an MP3. */
export function SourceRows({ draft, problems, isImporting, onEdit, onPickFile }: SourceRowsProps): ReactElement {
  const hasAudioFile = hasUsableAudioFile(draft, problems)
  const importStatus = isImporting ? 'Importing…' : undefined

  return (
    <GroupCard role="radiogroup" aria-label="Sound of the joined video">
      <RadioRow
        title="Keep original audio of each clip"
        isSelected={draft.audioMode === 'original'}
        onPress={() => onEdit(selectOriginalAudio)}
      />
      {draft.clips.map((clip) => {
        const blocker = getClipAudioBlocker(clip, problems)
        return (
          <RadioRow
            key={clip.id}
            title={getClipAudioLabel(clip)}
            subtitle={blocker ?? formatDuration(getTrimmedMs(clip))}
            isSelected={draft.audioClipId === clip.id}
            isDisabled={blocker !== null}
            trailing={<Thumbnail uri={clip.thumbnailUri} rotation={clip.rotation} size={THUMBNAIL_SIZE} />}
            onPress={() => onEdit((current) => selectClipAudio(current, clip.id))}
          />
        )
      })}
      {hasAudioFile && (
        <RadioRow
          title="Use MP3 file"
          subtitle={draft.audioFileName ?? undefined}
          maxSubtitleLines={2}
          isSelected={draft.audioMode === 'file'}
          trailing={
            <Text color="secondary" hasTabularDigits>
              {formatDuration(draft.audioFileDurationMs ?? 0)}
            </Text>
          }
          onPress={() => onEdit(selectFileAudio)}
        />
      )}
      {hasAudioFile ? (
        <ListRow
          icon="folder"
          title="Pick another MP3 file"
          subtitle={importStatus}
          isBusy={isImporting}
          onPress={onPickFile}
        />
      ) : (
        <RadioRow
          title="Pick MP3 file"
          subtitle={importStatus}
          isSelected={draft.audioMode === 'file'}
          isDisabled={isImporting}
          trailing={isImporting ? <Spinner /> : <Icon name="chevron-right" size={18} color="secondary" />}
          onPress={onPickFile}
        />
      )}
    </GroupCard>
  )
}
