import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { DetailScreen } from '@/components/ui/DetailScreen'
import { EmptyState } from '@/components/ui/EmptyState'
import { TableIcon } from '@/components/ui/TableIcon'
import { Text } from '@/components/ui/Text'
import type { Template } from '@/domain/template'
import { TablePreviewList } from '@/features/import/TablePreviewList'
import { navigateBack } from '@/lib/navigateBack'
import { TemplateActions } from './TemplateActions'
import { useTemplate } from './useTemplates'

function TemplatePreview({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation()
  const rows = template.rows.map((row) => ({ ...row, checked: false }))
  return (
    <TablePreviewList table={{ ...template, rows }} emptyMessage={t('templates.noRows')}>
      <View className="flex-row items-center gap-3 pb-4">
        <TableIcon icon={template.icon} color={template.color} size={52} />
        <View className="flex-1">
          <Text role="heading" variant="tableTitle" maxFontSizeMultiplier={1.3}>
            {template.name}
          </Text>
          <Text tone="muted" className="text-md">
            {t('common.rowCount', { count: rows.length })}
          </Text>
        </View>
      </View>
    </TablePreviewList>
  )
}

function TemplateNotFound(): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration="templates"
      title={t('templates.missing.title')}
      message={t('templates.missing.message')}
    >
      <Button
        label={t('templates.missing.action')}
        onPress={() => router.dismissTo('/templates')}
      />
    </EmptyState>
  )
}

export function TemplatePreviewScreen(): ReactNode {
  const { t } = useTranslation()
  const { templateId } = useLocalSearchParams<{ templateId: string }>()
  const template = useTemplate(templateId)

  if (!template) {
    return (
      <DetailScreen isScrollable={false}>{template === null && <TemplateNotFound />}</DetailScreen>
    )
  }
  return (
    <DetailScreen
      isScrollable={false}
      actions={
        !template.builtIn && <TemplateActions template={template} onDeleted={navigateBack} />
      }
      footer={
        <Button
          label={t('templates.use')}
          onPress={() => router.replace({ pathname: '/new-table', params: { templateId } })}
        />
      }
    >
      <TemplatePreview template={template} />
    </DetailScreen>
  )
}
