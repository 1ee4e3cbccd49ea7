import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { MAX_CELL_LENGTHS } from '@/domain/limits'
import { countCharacters } from '@/domain/text'
import { SuggestionBar } from '@/features/suggestions/SuggestionBar'
import { useGrid, useGridState } from '../state/useGrid'
import { applySuggestion } from './applySuggestion'

/** The suggestions for the edited cell, or a warning while its text is too long. */
export function EditorSuggestions(): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  const editor = useGridState((state) => state.editor)
  if (!editor) return null

  const { row, column, text } = editor
  const length = countCharacters(text)
  const maxLength = MAX_CELL_LENGTHS[column]
  if (length > maxLength) {
    return (
      <View className="min-h-11 justify-center px-4">
        <Text role="alert" variant="caption" tone="destructive">
          {t('grid.toolbar.overLimit', { length, maxLength })}
        </Text>
      </View>
    )
  }
  return (
    <SuggestionBar
      tableId={grid.tableId}
      rowId={row.id}
      column={column}
      text={text}
      onSelect={(action) => applySuggestion(grid, action)}
    />
  )
}
