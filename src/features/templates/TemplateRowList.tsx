import { FlashList } from '@shopify/flash-list'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { getListCellClasses, ListRow } from '@/components/ui/ListRow'
import { PreviewRow } from '@/components/ui/RowPreview'
import { TableIcon } from '@/components/ui/TableIcon'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/design/ThemeProvider'
import { assignCategoryColors } from '@/domain/categoryColors'
import type { Template } from '@/domain/template'
import { cn } from '@/lib/cn'

function TemplateHeader({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation()
  const { text, tint } = useTheme().palette[template.color]
  const labelProps = {
    numberOfLines: 1,
    className: 'font-semibold text-sm',
    style: { color: text },
  }

  return (
    <>
      <View className="flex-row items-center gap-3 pb-4">
        <TableIcon icon={template.icon} color={template.color} size={52} />
        <View className="flex-1">
          <Text role="heading" variant="tableTitle">
            {template.name}
          </Text>
          <Text tone="muted" className="text-md">
            {t('common.rowCount', { count: template.rows.length })}
          </Text>
        </View>
      </View>
      <View
        className={cn('min-h-10 flex-row', getListCellClasses({ position: 'first' }))}
        style={{ backgroundColor: tint }}
      >
        <View className="w-[50px] items-center justify-center">
          <Icon icon={Check} color={text} size={18} />
        </View>
        <View className="w-[31%] justify-center border-x border-border px-2.5">
          <Text {...labelProps}>{template.categoryLabel}</Text>
        </View>
        <View className="flex-1 justify-center px-3">
          <Text {...labelProps}>{template.itemLabel}</Text>
        </View>
      </View>
    </>
  )
}

export function TemplateRowList({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation()
  const { rows } = template
  const categoryColors = assignCategoryColors(rows.map((row) => row.category))

  return (
    <FlashList
      // No row takes focus, so the list does, for scrolling with a keyboard.
      tabIndex={0}
      data={rows}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      ListHeaderComponent={<TemplateHeader template={template} />}
      ListEmptyComponent={<ListRow position="last" tone="muted" title={t('templates.noRows')} />}
      renderItem={({ item: row, index }) => (
        <PreviewRow
          row={{ ...row, checked: false }}
          categoryColor={categoryColors.get(row.category)}
          position={index === rows.length - 1 ? 'last' : 'middle'}
        />
      )}
    />
  )
}
