import { router } from 'expo-router'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import Share from 'lucide-react-native/icons/share'
import Table from 'lucide-react-native/icons/table-2'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Sheet } from '@/components/ui/Sheet'
import { showSnackbar } from '@/components/ui/snackbarStore'
import { Text } from '@/components/ui/Text'
import { listLiveTables } from '@/db/tableRepository'
import { listSavedTemplateSummaries } from '@/db/templateRepository'
import type { CommandContext } from '@/features/app/commandContext'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { useLiveQuery } from '@/features/app/useLiveQuery'
import { createBackupFile } from './createBackupFile'

interface ContentCounts {
  tableCount: number
  templateCount: number
}

async function countContent({ database }: CommandContext): Promise<ContentCounts> {
  return {
    tableCount: (await listLiveTables(database)).length,
    templateCount: (await listSavedTemplateSummaries(database)).length,
  }
}

export function BackupSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const { runTask, isRunning } = useCommand()
  const [progress, setProgress] = useState(0)
  const counts = useLiveQuery(countContent, { changeTypes: ['table', 'templates'] })
  if (!counts) return null

  async function saveBackup(): Promise<void> {
    try {
      await services.files.shareFile(await createBackupFile(services, setProgress))
      onClose()
    } catch {
      showSnackbar({ message: t('backup.saveFailed') })
    }
  }

  function openRestore(): void {
    onClose()
    router.navigate({ pathname: '/import', params: { kind: 'backup' } })
  }

  return (
    <Sheet
      isOpen
      title={t('backup.title')}
      onClose={onClose}
      footer={
        <>
          {isRunning && <ProgressBar value={progress} maxValue={1} label={t('backup.preparing')} />}
          <Button
            icon={Share}
            label={t('backup.save')}
            disabled={counts.tableCount + counts.templateCount === 0}
            isLoading={isRunning}
            onPress={() => runTask(saveBackup)}
          />
          <Button
            variant="tinted"
            icon={ArchiveRestore}
            label={t('backup.restore.title')}
            disabled={isRunning}
            onPress={openRestore}
          />
        </>
      }
    >
      <Text tone="muted" className="px-1">
        {t('backup.description')}
      </Text>
      <Card>
        <ListRow
          icon={Table}
          title={t('backup.tables')}
          subtitle={t('backup.tablesDetail')}
          value={t('common.number', { value: counts.tableCount })}
        />
        <ListRow
          icon={LayoutTemplate}
          title={t('backup.templates')}
          value={t('common.number', { value: counts.templateCount })}
        />
      </Card>
    </Sheet>
  )
}
