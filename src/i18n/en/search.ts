export const search = {
  clear: 'Clear search',
  prompt: {
    title: 'Find any row',
    message: 'Search the items and categories of all your tables.',
  },
  noMatches: {
    title: 'No matches',
    message: 'Check the spelling, or try fewer letters.',
  },
  summary: '{{matches}} in {{tables}}',
  partialSummary: 'More than {{count, number}} matches',
  matchCount_one: '{{count, number}} match',
  matchCount_other: '{{count, number}} matches',
  tableCount_one: '{{count, number}} table',
  tableCount_other: '{{count, number}} tables',
  openRow: '{{text}}, in {{tableName}}',
} as const
