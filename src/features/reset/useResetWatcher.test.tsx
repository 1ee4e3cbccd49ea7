import { act, screen } from '@testing-library/react-native'
import { hideSnackbar } from '@/components/ui/snackbarStore'
import { restoreTable } from '@/features/history/historyCommands'
import { deleteTable } from '@/features/tables/tableCommands'
import { getVisibleRows, renderTable } from '../../../test/gridHelpers'
import {
  createTestServices,
  flushPendingWork,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
  setAppState,
  type TestServices,
} from '../../../test/renderApp'
import { createDailySchedule, readRows, seedTable } from '../../../test/tableHelpers'
import { refreshTables } from './refreshTables'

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

  async function resumeAppAfterSlot(services: TestServices) {
    await setAppState('background')
    await moveClockTo(services, '2027-03-02T06:01')
    await setAppState('active')
  }

  test('keeps the checks at 05:59', async () => {
    await renderCheckedTable()

    expect(getVisibleRows()).toEqual(['Milk*', 'Eggs*', 'Bread*'])
  })

  test('acceptance 5: on foreground at 06:01 the rows are unchecked', async () => {
    const { services } = await renderCheckedTable()

    await resumeAppAfterSlot(services)

    expect(getVisibleRows()).toEqual(['Milk', 'Eggs', 'Bread'])
  })

  test('acceptance 5: on foreground at 06:01 History shows one reset', async () => {
    const { services } = await renderCheckedTable()
    await resumeAppAfterSlot(services)

    await pressButton('Back')
    await pressByRole('tab', 'History')

    expect(await screen.findAllByText(/^Reset \d/)).toHaveLength(1)
  })

  test('acceptance 6: Undo checks the three rows again', async () => {
    const { services } = await renderCheckedTable()
    await resumeAppAfterSlot(services)

    await pressButton('Undo')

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
    await resumeAppAfterSlot(services)

    await relaunchApp(services)
    await setAppState('active')

    expect(screen.queryByText(/was reset/)).toBeNull()
  })

  test('shares one Undo with a reset that the background task recorded', async () => {
    const { services, tableId } = await renderCheckedTable()
    const gymId = await act(() =>
      seedTable(services, 'Gym bag', ['Towel*'], { schedule: createDailySchedule('07:00') }),
    )
    await setAppState('background')
    await moveClockTo(services, '2027-03-02T06:30')
    await act(() => refreshTables(services))
    await moveClockTo(services, '2027-03-02T07:30')
    await setAppState('active')

    await pressButton('Undo')

    expect(await readRows(services, tableId)).toEqual(['Milk*', 'Eggs*', 'Bread*'])
    expect(await readRows(services, gymId)).toEqual(['Towel*'])
  })

  test('reports a full disk', async () => {
    const { services } = await renderCheckedTable()
    services.connection.isDiskFull = true

    await resumeAppAfterSlot(services)

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
  })

  test('unchecks the rows on a full disk', async () => {
    const { services } = await renderCheckedTable()
    services.connection.isDiskFull = true

    await resumeAppAfterSlot(services)

    expect(getVisibleRows()).toEqual(['Milk', 'Eggs', 'Bread'])
  })

  test('reports a full disk only once while it stays full', async () => {
    const { services } = await renderCheckedTable()
    services.connection.isDiskFull = true
    await resumeAppAfterSlot(services)
    await act(hideSnackbar)

    await moveClockTo(services, '2027-03-02T06:02')

    expect(screen.queryByText(/Couldn’t save/)).toBeNull()
  })
})

test('a reset that another command records is announced at once', async () => {
  const services = createTestServices()
  const tableId = await seedTable(services, 'Gym bag', ['Towel*'], {
    schedule: createDailySchedule(),
  })
  await deleteTable(services, tableId)
  services.clock.setLocalTime('2027-03-02T09:00')
  await renderApp(services)

  await act(() => restoreTable(services, tableId))

  expect(await screen.findByText('“Gym bag” was reset')).toBeOnTheScreen()
})
