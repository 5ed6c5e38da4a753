import type { ReactElement } from 'react'
import { Pressable, Switch, View } from 'react-native'
import { mergeClasses } from '../../theme/mergeClasses'
import { colors } from '../../theme/tokens'
import { ROW_CLASSES, RowLabel, type RowLabelProps } from './RowLabel'

interface SwitchRowProps extends RowLabelProps {
  value: boolean
  onValueChange: (value: boolean) => void
}

/** A native switch whose label also toggles it. */
export function SwitchRow({ title, subtitle, value, onValueChange }: SwitchRowProps): ReactElement {
  return (
    <View className="flex-row items-center pr-4">
      <Pressable
        accessible={false}
        tabIndex={-1}
        className={mergeClasses(ROW_CLASSES, 'flex-1 active:opacity-70')}
        onPress={() => onValueChange(!value)}
      >
        <RowLabel title={title} subtitle={subtitle} />
      </Pressable>
      <View>
        <Switch
          accessibilityLabel={title}
          value={value}
          trackColor={{ false: colors.outline, true: colors.accent }}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.white}
          onValueChange={onValueChange}
        />
      </View>
    </View>
  )
}
