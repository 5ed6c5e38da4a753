import type { ReactElement } from 'react'
import { setAudioFileStart, setMusicOptions, type MusicOptions } from '../../draft/edits'
import type { Draft, SourceProblems } from '../../draft/model'
import { canMixClipAudio, getSongStartRange } from '../../draft/soundtrack'
import { formatDuration } from '../../lib/time'
import { GroupCard } from '../ui/GroupCard'
import { SliderRow } from '../ui/SliderRow'
import { SwitchRow } from '../ui/SwitchRow'

const VOLUME_STEP_PERCENT = 5

interface MusicOptionRowsProps {
  draft: Draft
  problems: SourceProblems
  onEdit: (edit: (draft: Draft) => Draft) => void
}

/** The loop toggle, and the options that apply to the selected soundtrack. */
export function MusicOptionRows({ draft, problems, onEdit }: MusicOptionRowsProps): ReactElement {
  const hasMusic = draft.audioMode !== 'original'
  const songStartRange = getSongStartRange(draft, problems)

  function setOptions(options: MusicOptions): void {
    onEdit((current) => setMusicOptions(current, options))
  }

  return (
    <GroupCard>
      {songStartRange && (
        <SliderRow
          label="Start the song at"
          value={draft.audioFileStartMs}
          maximumValue={songStartRange.maxMs}
          step={songStartRange.stepMs}
          formatValue={formatDuration}
          onValueCommit={(startMs) => onEdit((current) => setAudioFileStart(current, startMs))}
        />
      )}
      <SwitchRow
        title="Loop music if shorter than video"
        subtitle={hasMusic ? undefined : 'For one clip’s audio or an MP3'}
        value={draft.loopAudio}
        onValueChange={(loopAudio) => setOptions({ loopAudio })}
      />
      {hasMusic && (
        <SwitchRow
          title="Fade out at the end"
          value={draft.fadeOutAudio}
          onValueChange={(fadeOutAudio) => setOptions({ fadeOutAudio })}
        />
      )}
      {canMixClipAudio(draft) && (
        <SwitchRow
          title="Keep clip sound under the music"
          value={draft.keepClipAudio}
          onValueChange={(keepClipAudio) => setOptions({ keepClipAudio })}
        />
      )}
      {hasMusic && draft.keepClipAudio && (
        <SliderRow
          label="Music volume"
          value={Math.round(draft.musicVolume * 100)}
          minimumValue={VOLUME_STEP_PERCENT}
          maximumValue={100}
          step={VOLUME_STEP_PERCENT}
          formatValue={(percent) => `${percent}%`}
          onValueCommit={(percent) => setOptions({ musicVolume: percent / 100 })}
        />
      )}
    </GroupCard>
  )
}
