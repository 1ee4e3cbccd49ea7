import { zodResolver } from '@hookform/resolvers/zod'
import { useMemo, useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import * as z from 'zod/mini'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { FormScreen } from '@/components/ui/FormScreen'
import { FormTextField } from '@/components/ui/FormTextField'
import { SectionLabel } from '@/components/ui/Section'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { MAX_ROW_COUNT } from '@/domain/limits'
import type { ParsedTable } from '@/domain/parseTableFile'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { useOpenTable } from '@/features/navigation/useOpenTable'
import { LimitNotices } from '@/features/share/LimitNotices'
import { createTable } from '@/features/tables/tableCommands'
import { nameSchema } from '@/lib/nameSchema'
import { canPromoteFirstRow, promoteFirstRow } from './firstRowAsHeader'
import { TablePreviewList } from './TablePreviewList'

const resolver = zodResolver(z.object({ name: nameSchema }))

interface ImportFormProps {
  parsedTable: ParsedTable
  isSpreadsheet: boolean
}

export function ImportForm({ parsedTable, isSpreadsheet }: ImportFormProps): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const openTable = useOpenTable()
  const { runTask, isRunning } = useCommand()
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: parsedTable.name } })
  const [isFirstRowHeader, setIsFirstRowHeader] = useState(false)
  const table = useMemo(
    () => (isFirstRowHeader ? promoteFirstRow(parsedTable) : parsedTable),
    [isFirstRowHeader, parsedTable],
  )

  const submitForm = handleSubmit(async ({ name }) => {
    openTable(await createTable(services, { ...table, name }), { replace: true })
  })

  return (
    <FormScreen
      title={t('importing.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('importing.submit', { count: Math.min(table.rows.length, MAX_ROW_COUNT) })}
          isLoading={isRunning}
          onPress={() => runTask(submitForm)}
        />
      }
    >
      <TablePreviewList table={table}>
        <View className="gap-3 pb-5 pt-1">
          <FormTextField
            control={control}
            name="name"
            label={t('common.name')}
            returnKeyType="done"
          />
          {isSpreadsheet && canPromoteFirstRow(parsedTable) && (
            <Card>
              <SwitchRow
                title={t('importing.firstRowIsHeader')}
                value={isFirstRowHeader}
                onValueChange={setIsFirstRowHeader}
              />
            </Card>
          )}
          <LimitNotices rows={table.rows} remainingRowCount={MAX_ROW_COUNT} />
        </View>
        <SectionLabel title={t('importing.previewTitle')} />
      </TablePreviewList>
    </FormScreen>
  )
}
