import type { ReactNode } from 'react'
import { Switch } from 'react-native'
import { useTheme } from '@/design/ThemeProvider'
import { ListRow, type ListRowProps } from './ListRow'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean
  onValueChange: (value: boolean) => void
  disabled?: boolean
}

/** A row with the platform's switch. A tap on the row's text also toggles it. */
export function SwitchRow({ value, onValueChange, disabled, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme()
  return (
    <ListRow
      {...props}
      role="group"
      className="active:bg-transparent active:opacity-60"
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      action={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.control, true: colors.primary }}
        />
      }
    />
  )
}
