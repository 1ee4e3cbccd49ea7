import type { Queryable } from '@/db/database'
import { findRowRecords } from '@/db/rowRepository'
import { listItemChecks, listUsedCategories, listUsedItems } from '@/db/suggestionRepository'
import { findLiveTable } from '@/db/tableRepository'
import { assignCategoryColors } from '@/domain/categoryColors'
import type { PaletteColor } from '@/domain/palette'
import { getResetState, isChecked } from '@/domain/resetState'
import type { TextColumn } from '@/domain/row'
import { foldQuery, foldText } from '@/domain/search'
import type { TableRecord } from '@/domain/table'
import type { CommandContext } from '@/features/app/commandContext'
import { BUILT_IN_TEMPLATES } from '@/features/templates/builtInTemplates'

const MAX_SUGGESTION_COUNT = 10

export interface EditedCell {
  tableId: string
  rowId: string
  column: TextColumn
  text: string
}

export type SuggestionAction =
  /** Replaces the cell's text. `category` is for the row's Category cell, if that is empty. */
  { kind: 'fill'; text: string; category: string } | { kind: 'uncheck'; rowId: string }

export interface Suggestion {
  text: string
  action: SuggestionAction
  categoryColor?: PaletteColor
}

function removeDuplicates(suggestions: Suggestion[]): Suggestion[] {
  const suggestionsByText = new Map<string, Suggestion>()
  for (const suggestion of suggestions) {
    const foldedText = foldText(suggestion.text)
    if (!suggestionsByText.has(foldedText)) suggestionsByText.set(foldedText, suggestion)
  }
  return [...suggestionsByText.values()]
}

/** The cell's own text is a suggestion only if it brings a category to a row that has none. */
function changesRow({ action }: Suggestion, text: string, category: string): boolean {
  if (action.kind === 'uncheck' || action.text !== text.trim()) return true
  return category === '' && action.category !== ''
}

async function listCategorySuggestions(
  database: Queryable,
  table: TableRecord,
  text: string,
): Promise<Suggestion[]> {
  const categories = await listUsedCategories(database, table.id)
  // A cell that holds a whole category offers all the others, so that one tap moves the row.
  const isComplete = categories.some(({ category }) => category === text)
  const foldedPrefix = isComplete ? '' : foldQuery(text)
  const colors = new Map(table.categoryColors)
  return categories
    .filter(
      ({ category, foldedCategory }) =>
        category !== text && foldedCategory.startsWith(foldedPrefix),
    )
    .map(({ category }) => ({
      text: category,
      action: { kind: 'fill', text: category, category },
      categoryColor: colors.get(category),
    }))
}

async function listItemSuggestions(
  { database, clock }: CommandContext,
  table: TableRecord,
  { rowId, text }: EditedCell,
): Promise<Suggestion[]> {
  const foldedPrefix = foldQuery(text)
  if (foldedPrefix === '') return []
  const filter = { tableId: table.id, rowId, foldedPrefix }

  const resetState = getResetState(table, clock.getTime().localTime)
  const uncheckSuggestions = (await listItemChecks(database, filter))
    .filter((row) => isChecked(row.checkedLocalTime, resetState))
    .map((row): Suggestion => ({ text: row.item, action: { kind: 'uncheck', rowId: row.id } }))

  const builtInItems = BUILT_IN_TEMPLATES.flatMap((template) => template.rows).filter(({ item }) =>
    foldText(item).startsWith(foldedPrefix),
  )
  const items = [...(await listUsedItems(database, filter, MAX_SUGGESTION_COUNT)), ...builtInItems]
  const tableCategories = table.categoryColors.map(([category]) => category)
  const colors = assignCategoryColors(
    [...tableCategories, ...items.map(({ category }) => category)],
    table.categoryColors,
  )
  const fillSuggestions = items.map(({ item, category }): Suggestion => ({
    text: item,
    action: { kind: 'fill', text: item, category },
    categoryColor: colors.get(category),
  }))

  const [storedRow] = await findRowRecords(database, table.id, [rowId])
  // A row that is not stored yet has the category of the filter.
  const rowCategory = storedRow?.category ?? table.filterCategory ?? ''
  return removeDuplicates([...uncheckSuggestions, ...fillSuggestions]).filter((suggestion) =>
    changesRow(suggestion, text, rowCategory),
  )
}

/**
 * Completes the text of a cell. An Item cell gets the table's checked rows, then the user's items,
 * then those of the built-in templates.
 */
export async function listSuggestions(
  context: CommandContext,
  cell: EditedCell,
): Promise<Suggestion[]> {
  const table = await findLiveTable(context.database, cell.tableId)
  if (!table) return []
  const suggestions =
    cell.column === 'category'
      ? await listCategorySuggestions(context.database, table, cell.text)
      : await listItemSuggestions(context, table, cell)
  return suggestions.slice(0, MAX_SUGGESTION_COUNT)
}
