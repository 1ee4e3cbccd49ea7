import Undo2 from 'lucide-react-native/icons/undo-2'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions } from 'react-native'
import { Chip } from '@/components/ui/Chip'
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text'
import type { Services } from '@/features/app/services'
import { useLiveQuery } from '@/features/app/useLiveQuery'
import {
  listSuggestions,
  type EditedCell,
  type Suggestion,
  type SuggestionAction,
} from './suggestionQueries'

const LABEL_LINE_HEIGHT = 20
const VERTICAL_PADDING = 24

/** Keeps the cell's previous suggestions until the next arrive, but never another cell's. */
function useSuggestions({ tableId, rowId, column, text }: EditedCell): Suggestion[] | undefined {
  const querySuggestions = useCallback(
    async (services: Services) => {
      const suggestions = await listSuggestions(services, { tableId, rowId, column, text })
      return { rowId, column, suggestions }
    },
    [tableId, rowId, column, text],
  )
  const result = useLiveQuery(querySuggestions, { changeTypes: ['table'] })
  return result?.rowId === rowId && result.column === column ? result.suggestions : undefined
}

interface SuggestionChipProps {
  suggestion: Suggestion
  onPress: () => void
}

function SuggestionChip({ suggestion, onPress }: SuggestionChipProps): ReactNode {
  const { t } = useTranslation()
  const { text, action, categoryColor } = suggestion
  if (action.kind === 'uncheck') {
    return <Chip icon={Undo2} label={t('suggestions.uncheck', { text })} onPress={onPress} />
  }
  return (
    <Chip
      label={text}
      aria-label={t('suggestions.fill', { text })}
      color={categoryColor}
      onPress={onPress}
    />
  )
}

interface SuggestionBarProps extends EditedCell {
  onSelect: (action: SuggestionAction) => void
}

/** Its height does not depend on its content, so the grid never shifts during typing. */
export function SuggestionBar({ onSelect, ...cell }: SuggestionBarProps): ReactNode {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const suggestions = useSuggestions(cell)
  const labelScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE)

  return (
    <ScrollView
      // A new first suggestion starts at scroll offset 0.
      key={suggestions?.[0]?.text}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, height: LABEL_LINE_HEIGHT * labelScale + VERTICAL_PADDING }}
      contentContainerClassName="items-center gap-2 px-3"
    >
      {suggestions?.map((suggestion) => (
        <SuggestionChip
          key={suggestion.text}
          suggestion={suggestion}
          onPress={() => onSelect(suggestion.action)}
        />
      ))}
      {suggestions?.length === 0 && (
        <Text variant="caption" className="px-1">
          {t(
            cell.text === '' && cell.column === 'item' ? 'suggestions.prompt' : 'suggestions.none',
          )}
        </Text>
      )}
    </ScrollView>
  )
}
