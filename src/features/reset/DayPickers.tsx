import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'
import { useDateFormatter } from '@/lib/useDateFormatter'
import { DayButton } from './DayButton'
import { formatMonthDay } from './scheduleText'

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1)
const SHORTEST_MONTH_LENGTH = 28

/** Seven touch targets of 44 points, with the card's padding and the screen's margins. */
const SEVEN_COLUMN_MIN_WIDTH = 360

function useFitsSevenColumns(): boolean {
  return useWindowDimensions().width >= SEVEN_COLUMN_MIN_WIDTH
}

interface WeekdayPickerProps {
  weekdays: number[]
  onChange: (weekdays: number[]) => void
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const { t } = useTranslation()
  const { orderedWeekdays, formatWeekday } = useDateFormatter()
  const isSingleRow = useFitsSevenColumns()

  function toggleWeekday(weekday: number): void {
    if (weekdays.includes(weekday)) onChange(weekdays.filter((selected) => selected !== weekday))
    else onChange([...weekdays, weekday].sort())
  }

  return (
    <Section title={t('reset.form.days')}>
      <Card
        role="group"
        aria-label={t('reset.form.weekdaysLabel')}
        className="flex-row flex-wrap justify-center p-2"
      >
        {orderedWeekdays.map((weekday) => (
          <DayButton
            key={weekday}
            role="checkbox"
            // In two rows, position no longer tells Tuesday from Thursday.
            text={
              isSingleRow
                ? formatWeekday(weekday, 'narrow')
                : formatWeekday(weekday, 'short').slice(0, 2)
            }
            label={formatWeekday(weekday, 'long')}
            isSelected={weekdays.includes(weekday)}
            className={isSingleRow ? 'w-[14.28%]' : 'w-[24%]'}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Card>
      {weekdays.length === 0 && (
        <Notice variant="error" message={t('reset.form.weekdayRequired')} className="mt-2" />
      )}
    </Section>
  )
}

interface MonthDayPickerProps {
  monthDay: number
  onChange: (monthDay: number) => void
}

export function MonthDayPicker({ monthDay, onChange }: MonthDayPickerProps): ReactNode {
  const { t } = useTranslation()
  const columnClassName = useFitsSevenColumns() ? 'w-[14.28%]' : 'w-[16.66%]'
  const footnote = monthDay > SHORTEST_MONTH_LENGTH ? t('reset.form.shortMonthNote') : undefined
  return (
    <Section title={t('reset.form.days')} footnote={footnote}>
      <Card
        role="radiogroup"
        aria-label={t('reset.form.monthDayLabel')}
        className="flex-row flex-wrap p-2"
      >
        {MONTH_DAYS.map((day) => (
          <DayButton
            key={day}
            role="radio"
            text={String(day)}
            label={formatMonthDay(day)}
            isSelected={day === monthDay}
            className={columnClassName}
            onPress={() => onChange(day)}
          />
        ))}
      </Card>
    </Section>
  )
}
