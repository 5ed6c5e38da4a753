import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import type { DraftClip } from '../../draft/model'
import type { Trim } from '../../draft/rules'
import type { TrimEdge } from '../../draft/trimEdits'
import { createTrimForm, hasErrors, normalizeFields, setFieldText, type TrimForm } from '../../draft/trimForm'
import { PlaybackRow } from '../player/PlaybackRow'
import type { RangePlayer, RangePlayerEvent } from '../player/RangePlayer'
import { useRangePlayer } from '../player/useRangePlayer'
import { TimeField } from './TimeField'
import { TrimSlider } from './TrimSlider'
import { TrimTools, type ClipOptions } from './TrimTools'
import { TrimVideo } from './TrimVideo'

const EDGES: TrimEdge[] = ['startMs', 'endMs']

function rewindAtEnd(event: RangePlayerEvent, player: RangePlayer): void {
  if (event === 'end') player.rewind()
}

interface TrimControlsProps {
  /** With the unsaved options applied. The unsaved trim is in `form`. */
  clip: DraftClip
  form: TrimForm
  onFormChange: (form: TrimForm) => void
  onOptionsChange: (options: ClipOptions) => void
  onRetry: () => void
}

/** The player and the controls that act on it. */
export function TrimControls({ clip, form, onFormChange, onOptionsChange, onRetry }: TrimControlsProps): ReactElement {
  const player = useRangePlayer(clip.sourceUri, form.trim, rewindAtEnd)

  useEffect(() => player.setMuted(clip.isMuted), [player, clip.isMuted])

  function previewTrim(trim: Trim, edge: TrimEdge): void {
    // "Start here" does not interrupt playback, so that "End here" can follow in the same pass.
    if (edge === 'startMs' && trim.startMs === player.getState().positionMs) return player.setRange(trim)
    player.pause()
    player.seek(trim[edge], trim)
  }

  function changeTrim(trim: Trim, edge: TrimEdge): void {
    onFormChange(createTrimForm(trim, clip.durationMs))
    previewTrim(trim, edge)
  }

  function changeText(text: string, edge: TrimEdge): void {
    const nextForm = setFieldText(form, edge, text)
    onFormChange(nextForm)
    if (!hasErrors(nextForm)) previewTrim(nextForm.trim, edge)
  }

  return (
    <>
      <TrimVideo clip={clip} player={player} onRetry={onRetry} />
      <PlaybackRow playback={player} variant="secondary" />
      <View className="overflow-hidden rounded-control border border-line bg-card">
        <TrimSlider clip={clip} trim={form.trim} player={player} onPreview={previewTrim} onChange={changeTrim} />
        <TrimTools clip={clip} player={player} onTrimChange={changeTrim} onOptionsChange={onOptionsChange} />
      </View>
      <View className="flex-row flex-wrap gap-x-3 pt-3">
        {EDGES.map((edge) => (
          <TimeField
            key={edge}
            edge={edge}
            form={form}
            onTextChange={changeText}
            onTrimChange={changeTrim}
            onBlur={() => onFormChange(normalizeFields(form))}
          />
        ))}
      </View>
    </>
  )
}
