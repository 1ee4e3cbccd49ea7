import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { findTable } from '@/db/tableRepository'
import { getVisibleRows, pressMenuItem, renderTable } from '../../../test/gridHelpers'
import {
  flushPendingWork,
  pressButton,
  pressByRole,
  relaunchApp,
  setAppState,
  type TestServices,
} from '../../../test/renderApp'
import { createDailySchedule, readRows, seedTable } from '../../../test/tableHelpers'
import { refreshTables } from './refreshTables'

jest.unmock('@react-native-community/datetimepicker')

async function moveClockTo({ clock }: TestServices, localTime: string) {
  await act(() => clock.setLocalTime(localTime))
  await flushPendingWork()
}

describe('a daily reset at 06:00 of three checked rows', () => {
  async function renderCheckedTable() {
    const result = await renderTable(['Milk*', 'Eggs*', 'Bread*'], {
      schedule: createDailySchedule('06:00'),
    })
    await moveClockTo(result.services, '2027-03-02T05:59')
    return result
  }

  async function foregroundAfterSlot(services: TestServices) {
    await setAppState('background')
    await moveClockTo(services, '2027-03-02T06:01')
    await setAppState('active')
  }

  test('keeps the checks at 05:59', async () => {
    await renderCheckedTable()

    expect(getVisibleRows()).toEqual(['Milk*', 'Eggs*', 'Bread*'])
  })

  test('acceptance 5: on foreground at 06:01 the rows are unchecked and History shows one reset', async () => {
    const { services } = await renderCheckedTable()

    await foregroundAfterSlot(services)

    expect(getVisibleRows()).toEqual(['Milk', 'Eggs', 'Bread'])
    await pressButton('Back')
    await pressByRole('tab', 'History')
    expect(await screen.findAllByText(/^Reset \d/)).toHaveLength(1)
  })

  test('acceptance 6: Undo checks the three rows again', async () => {
    const { services } = await renderCheckedTable()
    await foregroundAfterSlot(services)
    await pressButton('Back')

    await pressButton('Undo')

    await pressButton(/^Groceries/)
    expect(getVisibleRows()).toEqual(['Milk*', 'Eggs*', 'Bread*'])
  })

  test('is announced when the slot passes while the app is open', async () => {
    const { services } = await renderCheckedTable()

    await moveClockTo(services, '2027-03-02T06:00')

    expect(screen.getByText('“Groceries” was reset')).toBeOnTheScreen()
  })

  test('is announced at launch', async () => {
    const { services } = await renderCheckedTable()
    await setAppState('background')
    await moveClockTo(services, '2027-03-02T06:01')

    await relaunchApp(services)

    expect(await screen.findByText('“Groceries” was reset')).toBeOnTheScreen()
  })

  test('is not announced a second time', async () => {
    const { services } = await renderCheckedTable()
    await foregroundAfterSlot(services)

    await relaunchApp(services)
    await setAppState('active')

    expect(screen.queryByText(/was reset/)).toBeNull()
  })

  test('shares one Undo with a reset that the background task recorded', async () => {
    const { services, tableId } = await renderCheckedTable()
    const gymId = await act(() =>
      seedTable(services, 'Gym bag', ['Towel*'], { schedule: createDailySchedule('07:00') }),
    )
    await pressButton('Back')
    await setAppState('background')
    await moveClockTo(services, '2027-03-02T06:30')
    await act(() => refreshTables(services))
    await moveClockTo(services, '2027-03-02T07:30')
    await setAppState('active')

    await pressButton('Undo')

    expect(await readRows(services, tableId)).toEqual(['Milk*', 'Eggs*', 'Bread*'])
    expect(await readRows(services, gymId)).toEqual(['Towel*'])
  })

  test('reports a full disk and still shows the rows unchecked', async () => {
    const { services } = await renderCheckedTable()
    services.connection.isDiskFull = true

    await foregroundAfterSlot(services)

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
    expect(getVisibleRows()).toEqual(['Milk', 'Eggs', 'Bread'])
  })
})

describe('the Auto reset screen', () => {
  async function openAutoReset(mode: string) {
    const { services, tableId } = await renderTable(['Milk'])
    await pressMenuItem('Auto reset, Off')
    await pressByRole('radio', mode)
    return {
      services,
      readSchedule: async () => (await findTable(services.database, tableId)).schedule,
    }
  }

  async function pickTime(time: string) {
    const date = new Date(`2000-01-01T${time}Z`)
    if (Platform.OS === 'ios') {
      await fireEvent(screen.getByLabelText('Reset time'), 'change', {
        nativeEvent: { timestamp: date.getTime() },
      })
    } else {
      mockAndroidDialogDateChange(date)
      await pressButton('Reset time, 05:00')
    }
  }

  test('saves the chosen weekdays and time', async () => {
    const { readSchedule } = await openAutoReset('Weekly')
    await pressByRole('checkbox', 'Friday')
    await pressByRole('checkbox', 'Wednesday')
    await pickTime('21:30')

    await pressButton('Save')

    expect(await readSchedule()).toMatchObject({
      mode: 'weekly',
      weekdays: [1, 3, 5],
      time: '21:30',
    })
  })

  test('shows the next reset before saving', async () => {
    await openAutoReset('Monthly')

    await pressByRole('radio', '31st')

    expect(screen.getByText('Mar 31 at 05:00')).toBeOnTheScreen()
  })

  test('returns to the table, which shows the next reset', async () => {
    await openAutoReset('Daily')

    await pressButton('Save')

    expect(await screen.findByText('Tomorrow 05:00')).toBeOnTheScreen()
  })

  test('requires a weekday in weekly mode', async () => {
    await openAutoReset('Weekly')

    await pressByRole('checkbox', 'Monday')

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day')
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })

  test('discards the changes after Cancel is confirmed', async () => {
    const { readSchedule } = await openAutoReset('Daily')

    await pressButton('Cancel')
    await pressButton('Discard')

    expect(await readSchedule()).toMatchObject({ mode: 'off' })
  })

  test('keeps the choices when saving fails', async () => {
    const { services } = await openAutoReset('Daily')
    services.connection.isDiskFull = true

    await pressButton('Save')

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: 'Daily' })).toBeChecked()
  })
})
