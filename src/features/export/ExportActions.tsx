import Copy from 'lucide-react-native/icons/copy'
import Printer from 'lucide-react-native/icons/printer'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { showSnackbar } from '@/components/ui/snackbarStore'
import { formatPrintHtml } from '@/domain/formats/formatPrintHtml'
import { removeByteOrderMark } from '@/domain/formats/normalizeText'
import type { ExportSource } from '@/domain/formats/tableContent'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import type { TextFile } from '@/platform/files/FileService'
import { createExportFile, type ExportFormat } from './exportFile'

interface ExportActionsProps {
  source: ExportSource
  format: ExportFormat
  onDone: () => void
}

export function ExportActions({ source, format, onDone }: ExportActionsProps): ReactNode {
  const { t } = useTranslation()
  const { clock, files } = useServices()
  const { runTask } = useCommand()
  const createFile = (): TextFile => createExportFile(source, format, clock.getTime().localTime)

  function runAction(action: () => Promise<void>, failureMessage: string): void {
    runTask(() => action().then(onDone, () => showSnackbar({ message: failureMessage })))
  }

  const shareFile = (): Promise<void> => files.shareFile(createFile())
  const printTable = (): Promise<void> => files.printHtml(formatPrintHtml(source))

  async function copyText(): Promise<void> {
    await files.copyText(removeByteOrderMark(createFile().text))
    showSnackbar({ message: t('exporting.copied', { format: t(`exporting.formats.${format}`) }) })
  }

  return (
    <>
      <Button
        icon={Share}
        label={t('exporting.share')}
        onPress={() => runAction(shareFile, t('exporting.shareFailed'))}
      />
      <View className="flex-row gap-2">
        <Button
          variant="tinted"
          icon={Copy}
          label={t('exporting.copy')}
          onPress={() => runAction(copyText, t('exporting.copyFailed'))}
          className="flex-1"
        />
        <Button
          variant="tinted"
          icon={Printer}
          label={t('exporting.print')}
          onPress={() => runAction(printTable, t('exporting.printFailed'))}
          className="flex-1"
        />
      </View>
    </>
  )
}
