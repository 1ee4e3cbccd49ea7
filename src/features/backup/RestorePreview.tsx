import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { FormScreen } from '@/components/ui/FormScreen'
import { Notice } from '@/components/ui/Notice'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { showSnackbar } from '@/components/ui/snackbarStore'
import { getTimeOfDay } from '@/domain/localTime'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { i18n } from '@/i18n'
import { navigateBack } from '@/lib/navigateBack'
import { useDateFormatter } from '@/lib/useDateFormatter'
import type { RestorePlan } from './planRestore'
import { restoreBackup, type RestoreResult } from './restoreBackup'
import { createRestoreListItems } from './restoreListItems'
import { RestoreRow } from './RestoreRow'

function formatResult({ tableCount, templateCount }: RestoreResult): string {
  const tables = i18n.t('backup.restore.tableCount', { count: tableCount })
  const templates = i18n.t('backup.restore.templateCount', { count: templateCount })
  return tableCount > 0 && templateCount > 0
    ? i18n.t('backup.restore.restoredBoth', { tables, templates })
    : i18n.t('backup.restore.restored', { items: templateCount > 0 ? templates : tables })
}

export function RestorePreview({ plan }: { plan: RestorePlan }): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const formatter = useDateFormatter()
  const { runTask, isRunning } = useCommand()
  const [copiedTableIds, setCopiedTableIds] = useState<string[]>([])
  const [progress, setProgress] = useState(0)
  const items = useMemo(() => createRestoreListItems(plan), [plan])
  const createdAt = services.clock.toLocalTime(plan.createdAt)
  const hasMissingItems = items.some((item) => item.section === 'missing')

  function toggleCopy(tableId: string): void {
    setCopiedTableIds((ids) =>
      ids.includes(tableId) ? ids.filter((id) => id !== tableId) : [...ids, tableId],
    )
  }

  async function submitRestore(): Promise<void> {
    const result = await restoreBackup(services, plan, { copiedTableIds, onProgress: setProgress })
    showSnackbar({ message: formatResult(result) })
    router.dismissTo(result.tableCount > 0 ? '/' : '/templates')
  }

  if (items.every((item) => item.section === 'identical')) {
    return (
      <FormScreen title={t('backup.restore.title')} isScrollable={false}>
        <EmptyState
          illustration="done"
          title={t('backup.restore.nothingTitle')}
          message={t('backup.restore.nothingMessage')}
        >
          <Button label={t('common.done')} onPress={navigateBack} />
        </EmptyState>
      </FormScreen>
    )
  }

  return (
    <FormScreen
      title={t('backup.restore.title')}
      isScrollable={false}
      footer={
        <>
          {isRunning && (
            <ProgressBar value={progress} maxValue={1} label={t('backup.restore.restoring')} />
          )}
          <Button
            label={t('backup.restore.submit')}
            disabled={!hasMissingItems && copiedTableIds.length === 0}
            isLoading={isRunning}
            onPress={() => runTask(submitRestore)}
          />
        </>
      }
    >
      <FlashList
        tabIndex={0}
        data={items}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 }}
        ListHeaderComponent={
          <Notice
            title={t('backup.restore.createdAt', {
              date: formatter.formatDate(createdAt, 'shortWithYear'),
              time: formatter.formatTime(getTimeOfDay(createdAt)),
            })}
            message={t('backup.restore.safety')}
          />
        }
        renderItem={({ item }) => (
          <RestoreRow
            item={item}
            isSelected={copiedTableIds.includes(item.details.id)}
            onToggle={() => toggleCopy(item.details.id)}
          />
        )}
      />
    </FormScreen>
  )
}
