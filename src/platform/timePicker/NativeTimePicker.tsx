import DateTimePicker, {
  DateTimePickerAndroid,
  type BaseProps,
} from '@react-native-community/datetimepicker'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { ListRow } from '@/components/ui/ListRow'
import { useTheme } from '@/design/ThemeProvider'
import { useDateFormatter } from '@/lib/useDateFormatter'
import type { TimePickerProps } from './TimePickerProps'

/** The picker works in UTC, because its time zone and the one that Hermes caches can differ. */
function getPickerOptions({ time, onTimeChange }: TimePickerProps): BaseProps {
  return {
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${time}:00Z`),
    onValueChange: (_event, date) => onTimeChange(date.toISOString().slice(11, 16)),
  }
}

function TimeSpinner(props: TimePickerProps): ReactNode {
  const { scheme } = useTheme()
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      mode="time"
      display="spinner"
      themeVariant={scheme}
      accessibilityLabel={props.label}
      style={{ alignSelf: 'center' }}
    />
  )
}

function TimeDialogButton(props: TimePickerProps): ReactNode {
  const { formatTime, uses24HourClock } = useDateFormatter()
  const timeText = formatTime(props.time)

  function openDialog(): void {
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      mode: 'time',
      is24Hour: uses24HourClock,
    })
  }

  return (
    <ListRow
      hasChevron
      icon={Clock}
      title={timeText}
      titleVariant="cardTitle"
      aria-label={`${props.label}, ${timeText}`}
      onPress={openDialog}
    />
  )
}

export const NativeTimePicker = Platform.OS === 'ios' ? TimeSpinner : TimeDialogButton
