import { screen, within } from '@testing-library/react-native'
import type { Schedule } from '@/domain/resetSchedule'
import { setSchedule } from '@/features/reset/resetCommands'
import { pressMenuItem, renderTable } from '../../../test/gridHelpers'
import { createTestServices, pressButton, pressByRole, renderApp } from '../../../test/renderApp'
import { seedTable, setItemChecked } from '../../../test/tableHelpers'

const MONDAYS: Schedule = { mode: 'weekly', time: '06:00', weekdays: [1], monthDay: 1 }

/** Seeds four weeks: one half done, one missed, then two complete. */
async function seedFourWeeks() {
  const services = createTestServices()
  const tableId = await seedTable(services, 'Van inspection', ['Horn*', 'Oil'], {
    schedule: MONDAYS,
  })
  for (const localTime of ['2027-03-16T09:00', '2027-03-23T09:00']) {
    services.clock.setLocalTime(localTime)
    await setItemChecked(services, tableId, 'Horn')
    await setItemChecked(services, tableId, 'Oil')
  }
  services.clock.setLocalTime('2027-03-29T09:00')
  return { services, tableId, renderPastRuns: () => renderApp(services, `/past-runs/${tableId}`) }
}

test('lists each week with its result, newest first', async () => {
  const { renderPastRuns } = await seedFourWeeks()

  await renderPastRuns()

  const texts = await screen.findAllByText(/^Mar \d+ – \d+$|^\d\/\d$|^Missed$/)
  const axisLabels = within(screen.getByLabelText(/^Chart/)).queryAllByText(/./)
  const listTexts = texts.filter((text) => !axisLabels.includes(text))
  expect(listTexts.map((text) => text.props.children).join(', ')).toBe(
    'Mar 22 – 29, 2/2, Mar 15 – 22, 2/2, Mar 8 – 15, Missed, Mar 1 – 8, 1/2',
  )
})

test.each([
  ['streak', '2 complete in a row'],
  ['total', '2 of 4 runs complete'],
  ['chart', 'Chart of the last 4 runs: 2 complete, 1 missed'],
])('shows the %s', async (_title, label) => {
  const { renderPastRuns } = await seedFourWeeks()

  await renderPastRuns()

  expect(await screen.findByLabelText(label)).toBeOnTheScreen()
})

test.each<[Schedule['mode'], string]>([
  ['daily', 'Before the schedule changed'],
  ['off', 'Auto reset is off, so no new runs are recorded.'],
])('explains a change of the mode to %s', async (mode, expected) => {
  const { services, tableId, renderPastRuns } = await seedFourWeeks()
  await setSchedule(services, tableId, { ...MONDAYS, mode })

  await renderPastRuns()

  expect(await screen.findByText(expected)).toBeOnTheScreen()
})

test('mounts at most 60 of five years of runs', async () => {
  const { services, renderPastRuns } = await seedFourWeeks()
  services.clock.setLocalTime('2032-03-01T09:00')

  await renderPastRuns()

  expect((await screen.findAllByText('Missed')).length).toBeLessThanOrEqual(60)
})

test('a schedule that is set up from the empty state shows its first reset', async () => {
  await renderTable(['Milk'])
  await pressMenuItem('Past runs')

  await pressButton('Set up auto reset')
  await pressByRole('radio', 'Daily')
  await pressButton('Save')

  expect(await screen.findByText(/after the next reset: Tomorrow at 05:00/)).toBeOnTheScreen()
})
