import { useLocalSearchParams } from 'expo-router'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { FormScreen } from '@/components/ui/FormScreen'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Spinner } from '@/components/ui/Spinner'
import { useAnnouncement } from '@/components/ui/useAnnouncement'
import { RestorePreview } from '@/features/backup/RestorePreview'
import { ImportForm } from './ImportForm'
import { useImportFile } from './useImportFile'

interface ReadingIndicatorProps {
  fileName: string
  progress?: number
}

function ReadingIndicator({ fileName, progress }: ReadingIndicatorProps): ReactNode {
  const { t } = useTranslation()
  const label = t('importing.reading', { fileName })
  useAnnouncement(label)
  return (
    <EmptyState illustration="import" title={t('importing.readingTitle')} message={label}>
      <View className="h-[50px] justify-center">
        {progress === undefined ? (
          <Spinner tone="primary" />
        ) : (
          <ProgressBar value={progress} maxValue={1} label={label} />
        )}
      </View>
    </EmptyState>
  )
}

/** The `kind` parameter selects only the introduction. The file decides which preview opens. */
export function ImportScreen(): ReactNode {
  const { t } = useTranslation()
  const { kind } = useLocalSearchParams()
  const { state, chooseFile } = useImportFile()
  const keyPrefix = kind === 'backup' ? 'backup.restore' : 'importing'
  useAnnouncement(state.kind === 'failed' ? state.message : undefined)

  if (state.kind === 'backup') return <RestorePreview plan={state.plan} />
  if (state.kind === 'table') {
    return <ImportForm parsedTable={state.table} isSpreadsheet={state.isSpreadsheet} />
  }
  return (
    <FormScreen title={t(`${keyPrefix}.title`)} isScrollable={false}>
      {state.kind === 'idle' && (
        <EmptyState
          illustration={kind === 'backup' ? 'history' : 'import'}
          title={t(`${keyPrefix}.introTitle`)}
          message={t(`${keyPrefix}.introMessage`)}
        >
          <Button icon={FolderOpen} label={t('importing.chooseFile')} onPress={chooseFile} />
        </EmptyState>
      )}
      {state.kind === 'reading' && (
        <ReadingIndicator fileName={state.fileName} progress={state.progress} />
      )}
      {state.kind === 'failed' && (
        <EmptyState illustration="error" title={t('importing.failedTitle')} message={state.message}>
          <Button icon={FolderOpen} label={t('importing.chooseAnotherFile')} onPress={chooseFile} />
        </EmptyState>
      )}
    </FormScreen>
  )
}
