import Cloud from 'lucide-react-native/icons/cloud'
import Folder from 'lucide-react-native/icons/folder'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'
import { Spinner } from '@/components/ui/Spinner'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { useSettings } from '@/features/app/useSettings'
import { findDirectoryName } from '@/platform/cloudDrive/findDirectoryName'
import { CorruptFilesRow } from './CorruptFilesRow'
import { useSyncState } from './SyncProvider'
import { useSyncStatusText } from './useSyncStatusText'

const NOTICE_VARIANTS = {
  notDownloaded: 'info',
  offline: 'warning',
  newerVersion: 'warning',
  refused: 'error',
  unreachable: 'error',
  corruptFile: 'error',
  localWriteFailed: 'error',
} as const

function SyncSwitch(): ReactNode {
  const { t } = useTranslation()
  const { driveProvider } = useServices()
  const { syncEnabled } = useSettings()
  const { turnSyncOn, turnSyncOff } = useSyncState()
  const statusText = useSyncStatusText()
  const { runTask, isRunning } = useCommand()
  const [requestedValue, setRequestedValue] = useState(false)

  function changeValue(value: boolean): Promise<void> {
    setRequestedValue(value)
    return value ? turnSyncOn() : turnSyncOff()
  }

  return (
    <SwitchRow
      icon={Cloud}
      title={t(`sync.switchLabel.${driveProvider.kind}`)}
      subtitle={statusText}
      value={isRunning ? requestedValue : syncEnabled}
      onValueChange={(value) => runTask(() => changeValue(value))}
    />
  )
}

export function SyncSection(): ReactNode {
  const { t } = useTranslation()
  const { syncEnabled, syncDirectoryUri } = useSettings()
  const { status, errorCode, turnSyncOn, requestFullSync } = useSyncState()
  const { runTask } = useCommand()
  const isSyncing = status === 'syncing'

  return (
    <Section title={t('sync.title')}>
      <Card>
        <SyncSwitch />
        {syncEnabled && syncDirectoryUri !== null && (
          <ListRow
            icon={Folder}
            title={t('sync.directory')}
            subtitle={findDirectoryName(syncDirectoryUri) ?? t('sync.unnamedDirectory')}
            hasChevron
            onPress={() => runTask(turnSyncOn)}
          />
        )}
        {syncEnabled && (
          <ListRow
            icon={RefreshCw}
            tone="primary"
            title={t('sync.syncNow')}
            action={isSyncing && <Spinner />}
            disabled={isSyncing}
            onPress={() => runTask(requestFullSync)}
          />
        )}
        {syncEnabled && <CorruptFilesRow />}
      </Card>
      {errorCode && (
        <Notice
          variant={NOTICE_VARIANTS[errorCode]}
          message={t(`sync.errors.${errorCode}`)}
          className="mt-2.5"
        />
      )}
    </Section>
  )
}
