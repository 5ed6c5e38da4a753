import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { mergeClasses } from '../../theme/mergeClasses'
import { Text } from './Text'

interface GroupCardProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  title?: string
  /** Each direct child is one row. Dividers separate the rows. */
  children: ReactNode
}

export function GroupCard({ title, children, ...props }: GroupCardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement)

  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="overline" className="px-1">
          {title}
        </Text>
      ) : null}
      <View className="overflow-hidden rounded-panel border border-line bg-card" {...props}>
        {rows.map((row, index) => (
          <View key={row.key} className={mergeClasses('border-line', index > 0 && 'border-t')}>
            {row}
          </View>
        ))}
      </View>
    </View>
  )
}
