import { FlashList } from '@shopify/flash-list'
import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { getListPosition, ListRow, type ListRowProps } from '@/components/ui/ListRow'
import { SectionLabel } from '@/components/ui/Section'
import { TableIcon } from '@/components/ui/TableIcon'
import type { TemplateSummary } from '@/db/templateRepository'
import { BUILT_IN_TEMPLATES } from './builtInTemplates'
import { useSavedTemplates } from './useTemplates'

const BUILT_IN_SUMMARIES: TemplateSummary[] = BUILT_IN_TEMPLATES.map(({ rows, ...details }) => ({
  ...details,
  rowCount: rows.length,
}))

interface TemplateOptionProps extends Pick<ListRowProps, 'isSelected' | 'position' | 'onPress'> {
  template: TemplateSummary | null
}

function TemplateOption({ template, ...rowProps }: TemplateOptionProps): ReactNode {
  const { t } = useTranslation()
  if (!template) {
    const icon = (
      <View className="h-9 w-9 items-center justify-center rounded-[10px] bg-muted">
        <Icon icon={Grid2x2Plus} tone="muted" size={18} />
      </View>
    )
    return <ListRow title={t('tables.blankTable')} leading={icon} {...rowProps} />
  }
  return (
    <ListRow
      title={template.name}
      value={t('common.rowCount', { count: template.rowCount })}
      leading={<TableIcon icon={template.icon} color={template.color} size={36} />}
      {...rowProps}
    />
  )
}

interface TemplatePickerProps {
  /** Null stands for a blank table, here and in `onSelect`. */
  selectedId: string | null
  onSelect: (template: TemplateSummary | null) => void
  /** The form fields, which scroll with the list. */
  header: ReactNode
}

export function TemplatePicker({ selectedId, onSelect, header }: TemplatePickerProps): ReactNode {
  const { t } = useTranslation()
  const savedTemplates = useSavedTemplates() ?? []
  const options = [null, ...savedTemplates, ...BUILT_IN_SUMMARIES].map((template) => ({
    id: template?.id ?? null,
    template,
  }))

  return (
    <FlashList
      data={options}
      keyExtractor={({ id }) => id ?? 'blank'}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      ListHeaderComponent={
        <View className="gap-5 pt-1">
          {header}
          <SectionLabel title={t('tables.form.startFrom')} />
        </View>
      }
      renderItem={({ item: { id, template }, index }) => (
        <TemplateOption
          template={template}
          isSelected={id === selectedId}
          position={getListPosition(index, options.length)}
          onPress={() => onSelect(template)}
        />
      )}
    />
  )
}
