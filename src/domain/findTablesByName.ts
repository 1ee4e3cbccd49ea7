import { foldText } from './search'

function splitWords(name: string): string[] {
  return foldText(name).match(/[^\s\p{P}]+/gu) ?? []
}

/**
 * Returns the tables that `spokenName` can mean: those with that name, or else those whose name
 * contains each of its words. Case, diacritics, punctuation and spacing are ignored, because speech
 * does not carry them. app-intents/TableQuery.swift applies the same rule for Siri.
 */
export function findTablesByName<Table extends { name: string }>(
  tables: readonly Table[],
  spokenName: string,
): Table[] {
  const words = splitWords(spokenName)
  const joinedWords = words.join('')
  const exactMatches = tables.filter((table) => splitWords(table.name).join('') === joinedWords)
  if (exactMatches.length > 0 || words.length === 0) return exactMatches

  return tables.filter((table) => words.every((word) => splitWords(table.name).includes(word)))
}
