import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormScreen } from '@/components/ui/FormScreen'
import { useDiscardGuard } from '@/components/ui/useDiscardGuard'
import type { TableRecord } from '@/domain/table'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { TableRemovedScreen } from '@/features/grid/TableRemovedScreen'
import { useRouteTable } from '@/features/reset/useRouteTable'
import { navigateBack } from '@/lib/navigateBack'
import { updateTable } from './tableCommands'
import { TableFormFields } from './TableFormFields'
import { useTableForm, type TableFormValues } from './useTableForm'

function EditTableForm({ table }: { table: TableRecord }): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const { runTask, isRunning } = useCommand()
  const { control, handleSubmit, formState } = useTableForm(table)
  const { discardSheet, disableGuard, isLeaving } = useDiscardGuard(formState.isDirty)

  async function saveValues(values: TableFormValues): Promise<void> {
    await updateTable(services, table.id, values)
    disableGuard()
    navigateBack()
  }

  return (
    <FormScreen
      title={t('tables.form.editTitle')}
      action={{
        label: t('common.save'),
        disabled: isRunning || isLeaving,
        onPress: () => runTask(handleSubmit(saveValues)),
      }}
    >
      <TableFormFields control={control} />
      {discardSheet}
    </FormScreen>
  )
}

export function EditTableScreen(): ReactNode {
  const table = useRouteTable()
  if (table === undefined) return null
  return table ? <EditTableForm table={table} /> : <TableRemovedScreen />
}
