import { useLocalSearchParams } from 'expo-router'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormScreen } from '@/components/ui/FormScreen'
import { useDiscardGuard } from '@/components/ui/useDiscardGuard'
import { findLiveTable } from '@/db/tableRepository'
import type { TableRecord } from '@/domain/table'
import { useServices, type Services } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { useLiveQuery } from '@/features/app/useLiveQuery'
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen'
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
  const { tableId } = useLocalSearchParams<{ tableId: string }>()
  const query = useCallback(({ database }: Services) => findLiveTable(database, tableId), [tableId])
  const table = useLiveQuery(query, { changeTypes: ['table'] })
  if (table === undefined) return null
  return table ? <EditTableForm table={table} /> : <NotFoundScreen />
}
