import type { ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { FormTextField } from '@/components/ui/FormTextField'
import { Section } from '@/components/ui/Section'
import { TableIcon } from '@/components/ui/TableIcon'
import { ColorPicker } from './ColorPicker'
import { IconPicker } from './IconPicker'
import type { TableFormValues } from './useTableForm'

interface TableFormFieldsProps {
  control: Control<TableFormValues>
  autoFocus?: boolean
}

export function TableFormFields({ control, autoFocus }: TableFormFieldsProps): ReactNode {
  const { t } = useTranslation()
  const { field: iconField } = useController({ control, name: 'icon' })
  const { field: colorField } = useController({ control, name: 'color' })
  return (
    <View className="gap-5">
      <FormTextField
        control={control}
        name="name"
        isLabelHidden
        autoFocus={autoFocus}
        label={t('tables.form.name')}
        placeholder={t('tables.form.name')}
        leading={<TableIcon icon={iconField.value} color={colorField.value} size={52} />}
        returnKeyType="done"
        className="min-h-[72px] font-bold text-[19px]"
      />
      <Section title={t('tables.form.iconAndColor')}>
        <Card className="gap-1 py-2.5">
          <ColorPicker value={colorField.value} onChange={colorField.onChange} />
          <IconPicker
            value={iconField.value}
            color={colorField.value}
            onChange={iconField.onChange}
          />
        </Card>
      </Section>
    </View>
  )
}
