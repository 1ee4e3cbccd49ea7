import type { ReactNode } from 'react'
import { useDateFormatter } from '@/lib/useDateFormatter'
import type { TimePickerProps } from '@/platform/timePicker/TimePickerProps'
import { PickerWheel, ROW_HEIGHT } from './PickerWheel'

function padNumber(value: number): string {
  return String(value).padStart(2, '0')
}

const HOURS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12))
const HOURS_24 = Array.from({ length: 24 }, (_, hour) => padNumber(hour))
const MINUTES = Array.from({ length: 60 }, (_, minute) => padNumber(minute))
const DAY_PERIODS = ['AM', 'PM']

/** Imitates the iOS time spinner, which has no browser implementation. */
export function BrowserTimePicker({ label, time, onTimeChange }: TimePickerProps): ReactNode {
  const { uses24HourClock } = useDateFormatter()
  const hour = Number(time.slice(0, 2))
  const minute = Number(time.slice(3))
  const hourOptions = uses24HourClock ? HOURS_24 : HOURS_12
  const hourIndex = hour % hourOptions.length

  function changeTime(nextHour: number, nextMinute: number): void {
    onTimeChange(`${padNumber(nextHour)}:${padNumber(nextMinute)}`)
  }

  return (
    <div role="group" aria-label={label} className="relative flex items-center justify-center py-2">
      <div className="absolute inset-x-3 rounded-lg bg-background" style={{ height: ROW_HEIGHT }} />
      <PickerWheel
        label="Hour"
        options={hourOptions}
        selectedIndex={hourIndex}
        onSelect={(index) => changeTime(hour - hourIndex + index, minute)}
      />
      <PickerWheel
        label="Minute"
        options={MINUTES}
        selectedIndex={minute}
        onSelect={(index) => changeTime(hour, index)}
      />
      {!uses24HourClock && (
        <PickerWheel
          label="AM or PM"
          options={DAY_PERIODS}
          selectedIndex={Math.floor(hour / 12)}
          onSelect={(index) => changeTime(index * 12 + hourIndex, minute)}
        />
      )}
    </div>
  )
}
