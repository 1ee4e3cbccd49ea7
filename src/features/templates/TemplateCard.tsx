import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { TableGlyph } from '@/components/ui/TableIcon'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/design/ThemeProvider'
import type { Template } from '@/domain/template'
import { openTemplate } from './openTemplate'

const PREVIEW_ITEM_COUNT = 3

/** Takes one item from each of the first categories, to show the template's range. */
function getPreviewItems(rows: Template['rows']): string[] {
  return rows
    .filter((row, index) => row.category !== rows[index - 1]?.category)
    .slice(0, PREVIEW_ITEM_COUNT)
    .map((row) => row.item)
}

export function TemplateCard({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation()
  const { fill, text, tint } = useTheme().palette[template.color]
  const rowCountText = t('common.rowCount', { count: template.rows.length })

  return (
    <Pressable
      role="button"
      aria-label={`${template.name}, ${rowCountText}`}
      onPress={() => openTemplate(template.id)}
      className="grow active:opacity-70"
    >
      <Card className="grow">
        <View className="gap-[7px] px-3.5 py-3.5" style={{ backgroundColor: tint }}>
          {getPreviewItems(template.rows).map((item) => (
            <View key={item} className="flex-row items-center gap-[7px]">
              <View
                className="h-[13px] w-[13px] rounded-full border-[1.5px]"
                style={{ borderColor: text }}
              />
              <Text variant="caption" numberOfLines={1} className="flex-1" style={{ color: text }}>
                {item}
              </Text>
            </View>
          ))}
        </View>
        <View className="grow justify-between gap-0.5 py-2.5 pl-3.5 pr-1.5">
          <View className="flex-row items-center gap-1.5">
            <TableGlyph icon={template.icon} color={fill} size={18} />
            <Text variant="label" className="flex-1 font-semibold">
              {template.name}
            </Text>
          </View>
          <Text variant="caption">{rowCountText}</Text>
        </View>
      </Card>
    </Pressable>
  )
}
