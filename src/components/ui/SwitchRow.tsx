import type { ReactNode } from 'react'
import { Switch } from 'react-native'
import { useTheme } from '@/design/ThemeProvider'
import { ListRow, type ListRowProps } from './ListRow'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean
  onValueChange: (value: boolean) => void
}

/** A row with the platform's switch. A tap on the row's text also toggles it. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme()
  return (
    <ListRow
      {...props}
      role="group"
      className="active:bg-transparent active:opacity-60"
      onPress={() => onValueChange(!value)}
      action={
        <Switch
          // Unlike `View`, `Switch` does not translate `aria-label` for the native view.
          accessibilityLabel={props.title}
          value={value}
          onValueChange={onValueChange}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.control, true: colors.primary }}
        />
      }
    />
  )
}
