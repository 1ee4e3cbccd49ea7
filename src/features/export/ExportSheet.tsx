import Braces from 'lucide-react-native/icons/braces'
import FileText from 'lucide-react-native/icons/file-text'
import Spreadsheet from 'lucide-react-native/icons/sheet'
import { useCallback, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { OptionTile } from '@/components/ui/OptionTile'
import { Sheet } from '@/components/ui/Sheet'
import type { CommandContext } from '@/features/app/commandContext'
import { useLiveQuery } from '@/features/app/useLiveQuery'
import { useLocalTime } from '@/features/app/useLocalTime'
import { ExportActions } from './ExportActions'
import { createExportFile, loadExportSource, type ExportFormat } from './exportFile'
import { FilePreview, PREVIEW_LINE_COUNT } from './FilePreview'

const FORMAT_OPTIONS = [
  { value: 'csv', icon: Spreadsheet },
  { value: 'markdown', icon: FileText },
  { value: 'json', icon: Braces },
] as const

interface ExportSheetProps {
  tableId: string
  isOpen: boolean
  onClose: () => void
}

export function ExportSheet({ tableId, isOpen, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation()
  const localTime = useLocalTime()
  const [format, setFormat] = useState<ExportFormat>('csv')
  const source = useLiveQuery(
    useCallback((context: CommandContext) => loadExportSource(context, tableId), [tableId]),
    { changeTypes: ['table'], isEnabled: isOpen },
  )
  if (!source) return null

  const excerpt = { ...source, rows: source.rows.slice(0, PREVIEW_LINE_COUNT) }
  return (
    <Sheet
      isOpen={isOpen}
      title={t('exporting.title')}
      onClose={onClose}
      footer={<ExportActions source={source} format={format} onDone={onClose} />}
    >
      <View role="radiogroup" aria-label={t('exporting.format')} className="flex-row gap-2">
        {FORMAT_OPTIONS.map(({ value, icon }) => (
          <OptionTile
            key={value}
            icon={icon}
            label={t(`exporting.formats.${value}`)}
            isSelected={value === format}
            onPress={() => setFormat(value)}
          />
        ))}
      </View>
      <FilePreview file={createExportFile(excerpt, format, localTime)} />
    </Sheet>
  )
}
