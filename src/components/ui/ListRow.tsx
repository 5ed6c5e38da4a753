import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { PressHandler } from '../../hooks/useGuardedPress'
import { mergeClasses } from '../../theme/mergeClasses'
import { Icon, type IconName } from './Icon'
import { ROW_CLASSES, RowLabel, type RowLabelProps } from './RowLabel'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface ListRowProps extends RowLabelProps {
  icon: IconName
  value?: string
  /** Without it, the row only displays its value. */
  onPress?: PressHandler
  isDestructive?: boolean
  isBusy?: boolean
}

export function ListRow({
  icon,
  title,
  subtitle,
  maxSubtitleLines,
  value,
  onPress,
  isDestructive,
  isBusy
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'primary'
  const content = (
    <>
      <View className="w-6 items-center">{isBusy ? <Spinner /> : <Icon name={icon} size={20} color={color} />}</View>
      <RowLabel title={title} subtitle={subtitle} maxSubtitleLines={maxSubtitleLines} color={color} />
      {value ? (
        <Text color="secondary" hasTabularDigits>
          {value}
        </Text>
      ) : null}
      {onPress && <Icon name="chevron-right" size={18} color="secondary" />}
    </>
  )

  if (!onPress) {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    )
  }

  return (
    <Touchable
      aria-busy={isBusy}
      isDisabled={isBusy}
      className={mergeClasses(ROW_CLASSES, 'active:bg-white/5')}
      onPress={onPress}
    >
      {content}
    </Touchable>
  )
}
