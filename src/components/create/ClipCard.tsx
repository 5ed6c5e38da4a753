import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStores } from '../../context/StoresContext'
import { getClipLabel, type DraftClip } from '../../draft/model'
import { describeSourceProblem } from '../../draft/rules'
import { useStoreState } from '../../hooks/useStoreState'
import { getDraftFrame } from '../../join/frame'
import type { RowMove } from '../../lib/reorder'
import { mergeClasses } from '../../theme/mergeClasses'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { ClipDetails, FlaggedClipDetails } from './ClipDetails'
import { createMoveActionProps } from './moveActions'

interface ClipCardProps {
  clip: DraftClip
  isDragged: boolean
  onMove: (move: RowMove) => void
}

export function ClipCard({ clip, isDragged, onMove }: ClipCardProps): ReactElement {
  const stores = useStores()
  const draft = useStoreState(stores.draft, (state) => state.draft)
  const problem = useStoreState(stores.draft, (state) => state.problems[clip.sourceUri])
  const label = getClipLabel(clip)
  const moveActionProps = createMoveActionProps(clip, draft.clips.length, onMove)
  const hasGrip = draft.clips.length > 1
  const indentClass = hasGrip ? 'pl-[30px]' : 'pl-2'
  const detailsClasses = mergeClasses('flex-1 flex-row items-center gap-2.5 py-2', indentClass)

  function openTrim(): void {
    router.push({ pathname: '/trim/[id]', params: { id: clip.id } })
  }

  return (
    <View
      testID="clip-card"
      className={mergeClasses(
        'rounded-control border border-line bg-card',
        problem && 'border-danger/60',
        isDragged && 'border-accent bg-raised'
      )}
    >
      <View className="flex-row items-center pr-0.5">
        {problem ? (
          <View accessible className={detailsClasses} {...moveActionProps}>
            <FlaggedClipDetails clip={clip} />
          </View>
        ) : (
          <>
            <Touchable
              isDisabled={isDragged}
              className={mergeClasses(detailsClasses, 'active:opacity-70')}
              onPress={openTrim}
              {...moveActionProps}
            >
              <ClipDetails clip={clip} frame={getDraftFrame(draft)} />
            </Touchable>
            <IconButton icon="scissors" label={`Trim ${label}`} isDisabled={isDragged} onPress={openTrim} />
          </>
        )}
        <IconButton
          icon="x"
          label={`Remove ${label}`}
          color="secondary"
          isDisabled={isDragged}
          onPress={() => stores.draft.removeClip(clip.id)}
        />
      </View>
      {problem && (
        <Text variant="caption" color="danger" className={mergeClasses('pb-2.5 pr-3', indentClass)}>
          {describeSourceProblem('This file', problem)}
        </Text>
      )}
    </View>
  )
}
