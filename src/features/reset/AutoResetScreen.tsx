import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/Card'
import { FormScreen } from '@/components/ui/FormScreen'
import { Section } from '@/components/ui/Section'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { useDiscardGuard } from '@/components/ui/useDiscardGuard'
import { isSameSchedule, isScheduleValid, RESET_MODES, type Schedule } from '@/domain/resetSchedule'
import type { TableRecord } from '@/domain/table'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { TableRemovedScreen } from '@/features/grid/TableRemovedScreen'
import { navigateBack } from '@/lib/navigateBack'
import { MonthDayPicker, WeekdayPicker } from './DayPickers'
import { NextResetCard } from './NextResetCard'
import { setSchedule } from './resetCommands'
import { useRouteTable } from './useRouteTable'

function ScheduleForm({ table }: { table: TableRecord }): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const { runTask, isRunning } = useCommand()
  const [edits, setEdits] = useState<Partial<Schedule>>({})
  const schedule = { ...table.schedule, ...edits }
  const isDirty = !isSameSchedule(schedule, table.schedule)
  const { discardSheet, disableGuard, isLeaving } = useDiscardGuard(isDirty)

  function editSchedule(changes: Partial<Schedule>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }))
  }

  async function saveSchedule(): Promise<void> {
    await setSchedule(services, table.id, schedule)
    disableGuard()
    navigateBack()
  }

  return (
    <FormScreen
      title={t('reset.title')}
      action={{
        label: t('common.save'),
        disabled: isRunning || isLeaving || !isScheduleValid(schedule),
        onPress: () => runTask(saveSchedule),
      }}
    >
      <NextResetCard table={{ ...table, schedule }} />
      <Section
        title={t('reset.form.mode')}
        footnote={schedule.mode === 'off' ? t('reset.form.offNote') : undefined}
      >
        <SegmentedControl
          label={t('reset.form.mode')}
          options={RESET_MODES.map((mode) => ({ value: mode, label: t(`reset.modes.${mode}`) }))}
          value={schedule.mode}
          onChange={(mode) => editSchedule({ mode })}
        />
      </Section>
      {schedule.mode === 'weekly' && (
        <WeekdayPicker
          weekdays={schedule.weekdays}
          onChange={(weekdays) => editSchedule({ weekdays })}
        />
      )}
      {schedule.mode === 'monthly' && (
        <MonthDayPicker
          monthDay={schedule.monthDay}
          onChange={(monthDay) => editSchedule({ monthDay })}
        />
      )}
      {schedule.mode !== 'off' && (
        <Section title={t('reset.form.time')} footnote={t('reset.form.note')}>
          <Card>
            <services.TimePicker
              label={t('reset.form.timeLabel')}
              time={schedule.time}
              onTimeChange={(time) => editSchedule({ time })}
            />
          </Card>
        </Section>
      )}
      {discardSheet}
    </FormScreen>
  )
}

export function AutoResetScreen(): ReactNode {
  const table = useRouteTable()
  if (table === undefined) return null
  return table ? <ScheduleForm table={table} /> : <TableRemovedScreen />
}
