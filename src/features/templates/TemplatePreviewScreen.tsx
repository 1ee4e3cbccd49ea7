import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { DetailScreen } from '@/components/ui/DetailScreen'
import { EmptyState } from '@/components/ui/EmptyState'
import { navigateBack } from '@/lib/navigateBack'
import { TemplateActions } from './TemplateActions'
import { TemplateRowList } from './TemplateRowList'
import { useTemplate } from './useTemplates'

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
      <TemplateRowList template={template} />
    </DetailScreen>
  )
}
