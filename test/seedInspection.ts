import { deleteRow } from '@/features/grid/rowCommands'
import { saveTableAsTemplate } from '@/features/templates/templateCommands'
import type { TestContext } from './createTestContext'
import { findRowId, seedTable, setItemChecked } from './tableHelpers'

/** Seeds a scheduled table with a past run, a check and a deleted row, and a template of it. */
export async function seedInspection(context: TestContext) {
  const rows = ['Cab/Horn*', 'Engine/Oil level', 'Cab/Mirrors']
  const tableId = await seedTable(context, 'Van inspection', rows, {
    icon: 'wrench',
    color: 'orange',
    categoryLabel: 'Area',
    itemLabel: 'Check',
    schedule: { mode: 'weekly', time: '06:00', weekdays: [2, 5], monthDay: 1 },
  })
  await deleteRow(context, { tableId, rowId: await findRowId(context, tableId, 'Mirrors') })
  context.clock.setLocalTime('2027-03-02T09:00')
  await setItemChecked(context, tableId, 'Oil level')
  await saveTableAsTemplate(context, tableId)
  return tableId
}
