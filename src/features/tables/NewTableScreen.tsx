import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardController } from 'react-native-keyboard-controller'
import { Button } from '@/components/ui/Button'
import { FormScreen } from '@/components/ui/FormScreen'
import { useDiscardGuard } from '@/components/ui/useDiscardGuard'
import { DEFAULT_TABLE_VALUES } from '@/domain/table'
import type { Template } from '@/domain/template'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { useOpenTable } from '@/features/navigation/useOpenTable'
import { createTableFromTemplate } from '@/features/templates/templateCommands'
import { TemplatePicker } from '@/features/templates/TemplatePicker'
import { useTemplate } from '@/features/templates/useTemplates'
import { createTable } from './tableCommands'
import { TableFormFields } from './TableFormFields'
import { useTableForm, type TableFormValues } from './useTableForm'

interface NewTableFormProps {
  /** Null selects a blank table. */
  initialTemplate: Pick<Template, 'id' | keyof TableFormValues> | null
}

function NewTableForm({ initialTemplate }: NewTableFormProps): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const openTable = useOpenTable()
  const { runTask, isRunning } = useCommand()
  const [template, setTemplate] = useState(initialTemplate)
  const { control, handleSubmit, formState } = useTableForm(template ?? DEFAULT_TABLE_VALUES)
  const { discardSheet, disableGuard, isLeaving } = useDiscardGuard(
    formState.dirtyFields.name === true,
  )

  async function createAndOpenTable(values: TableFormValues): Promise<void> {
    const tableId = template
      ? await createTableFromTemplate(services, template.id, values)
      : await createTable(services, values)
    // On Android, this form's closing keyboard would otherwise close the grid's editor.
    await KeyboardController.dismiss()
    disableGuard()
    openTable(tableId, template ? { replace: true } : { replace: true, focus: 'first' })
  }

  return (
    <FormScreen
      title={t('tables.newTable')}
      isScrollable={false}
      footer={
        <Button
          label={t('tables.form.create')}
          isLoading={isRunning || isLeaving}
          onPress={() => runTask(handleSubmit(createAndOpenTable))}
        />
      }
    >
      <TemplatePicker
        selectedId={template?.id ?? null}
        onSelect={setTemplate}
        header={<TableFormFields control={control} autoFocus={initialTemplate === null} />}
      />
      {discardSheet}
    </FormScreen>
  )
}

export function NewTableScreen(): ReactNode {
  const { templateId = null } = useLocalSearchParams<{ templateId?: string }>()
  const template = useTemplate(templateId)
  if (templateId !== null && template === undefined) return null
  return <NewTableForm initialTemplate={template ?? null} />
}
