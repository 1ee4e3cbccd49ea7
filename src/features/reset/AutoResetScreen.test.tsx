import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { findTable } from '@/db/tableRepository'
import { pressMenuItem, renderTable } from '../../../test/gridHelpers'
import { pressButton, pressByRole } from '../../../test/renderApp'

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
    await fireEvent(screen.getByLabelText('Reset time'), 'valueChange', {}, date)
  } else {
    await pressButton('Reset time, 05:00')
    const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall
    await act(() => dialog.onValueChange({}, date))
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
