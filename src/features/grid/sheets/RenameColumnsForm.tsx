import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import * as z from 'zod/mini'
import { FormTextField } from '@/components/ui/FormTextField'
import { SheetActions } from '@/components/ui/SheetActions'
import { MAX_LABEL_LENGTH } from '@/domain/limits'
import type { TableRecord } from '@/domain/table'
import { countCharacters, toSingleLine } from '@/domain/text'
import { reportSaveFailure } from '@/features/app/reportSaveFailure'
import { useServices } from '@/features/app/services'
import { updateTable } from '@/features/tables/tableCommands'
import { i18n } from '@/i18n'

const LABEL_FIELDS = ['categoryLabel', 'itemLabel'] as const

const labelSchema = z.string().check(
  z.overwrite(toSingleLine),
  z.refine((label) => label !== '' && countCharacters(label) <= MAX_LABEL_LENGTH, {
    error: () => i18n.t('grid.columns.invalidLength', { maxLength: MAX_LABEL_LENGTH }),
  }),
)
const resolver = zodResolver(z.object({ categoryLabel: labelSchema, itemLabel: labelSchema }))

interface RenameColumnsFormProps {
  table: TableRecord
  onClose: () => void
}

export function RenameColumnsForm({ table, onClose }: RenameColumnsFormProps): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const { categoryLabel, itemLabel } = table
  const { control, handleSubmit, setFocus } = useForm({
    resolver,
    defaultValues: { categoryLabel, itemLabel },
  })
  const submitForm = handleSubmit((labels) =>
    updateTable(services, table.id, labels).then(onClose, reportSaveFailure),
  )

  return (
    <>
      <View className="flex-row gap-2">
        {LABEL_FIELDS.map((name) => (
          <View key={name} className="flex-1">
            <FormTextField
              control={control}
              name={name}
              selectTextOnFocus
              label={t(`grid.columns.${name}`)}
              returnKeyType={name === 'itemLabel' ? 'done' : 'next'}
              submitBehavior="submit"
              onSubmitEditing={() => (name === 'itemLabel' ? submitForm() : setFocus('itemLabel'))}
            />
          </View>
        ))}
      </View>
      <SheetActions action={{ label: t('common.save'), onPress: submitForm }} onCancel={onClose} />
    </>
  )
}
