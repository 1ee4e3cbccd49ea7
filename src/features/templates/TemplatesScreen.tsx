import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { getListPosition, ListRow } from '@/components/ui/ListRow'
import { SectionLabel } from '@/components/ui/Section'
import { TableIcon } from '@/components/ui/TableIcon'
import { TabScreen } from '@/components/ui/TabScreen'
import { useIsLargeText } from '@/design/layout'
import { cn } from '@/lib/cn'
import { BUILT_IN_TEMPLATES } from './builtInTemplates'
import { openTemplate } from './openTemplate'
import { TemplateActions } from './TemplateActions'
import { TemplateCard } from './TemplateCard'
import { useSavedTemplates } from './useTemplates'

function BuiltInTemplateGrid(): ReactNode {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  return (
    <View className="pt-5">
      <SectionLabel title={t('templates.builtInSection')} />
      <View className="-m-[5px] flex-row flex-wrap">
        {BUILT_IN_TEMPLATES.map((template) => (
          <View key={template.id} className={cn('p-[5px]', isLargeText ? 'w-full' : 'w-1/2')}>
            <TemplateCard template={template} />
          </View>
        ))}
      </View>
    </View>
  )
}

function NoSavedTemplates(): ReactNode {
  const { t } = useTranslation()
  return (
    <ListRow
      hasChevron
      position="only"
      title={t('templates.noSaved.title')}
      titleVariant="cardTitle"
      subtitle={t('templates.noSaved.message')}
      leading={
        <View className="h-10 w-10 items-center justify-center rounded-[11px] bg-primary-tint">
          <Icon icon={LayoutTemplate} tone="primary" />
        </View>
      }
      className="py-3"
      onPress={() => router.navigate('/')}
    />
  )
}

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation()
  const savedTemplates = useSavedTemplates()

  return (
    <TabScreen title={t('templates.title')} isScrollable={false}>
      {savedTemplates && (
        <FlashList
          data={savedTemplates}
          keyExtractor={(template) => template.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
          ListHeaderComponent={
            <SectionLabel title={t('templates.savedSection')} className="pt-1" />
          }
          ListEmptyComponent={NoSavedTemplates}
          ListFooterComponent={BuiltInTemplateGrid}
          renderItem={({ item: template, index }) => (
            <ListRow
              title={template.name}
              titleVariant="cardTitle"
              subtitle={t('common.rowCount', { count: template.rowCount })}
              leading={<TableIcon icon={template.icon} color={template.color} size={40} />}
              // The key keeps a recycled cell from applying an open sheet to another template.
              action={
                <View className="-mr-2.5">
                  <TemplateActions key={template.id} template={template} />
                </View>
              }
              position={getListPosition(index, savedTemplates.length)}
              onPress={() => openTemplate(template.id)}
            />
          )}
        />
      )}
    </TabScreen>
  )
}
