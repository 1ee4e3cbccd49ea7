export const voice = {
  newRow: 'New row',
  tableNotFound: {
    title: 'Table not found',
    message: 'You have no table called “{{tableName}}”. Choose one below, or create it.',
  },
  ambiguousTable: {
    title: 'Which table?',
    message: 'More than one table matches “{{tableName}}”.',
  },
  noText: {
    message: 'Say the item as well, like “Add milk to Groceries in Retick”.',
  },
  redirected: '“{{tableName}}” was full or deleted, so Siri added to another table with that name.',
  saveFailed: 'Couldn’t save a row from Siri. It’s kept, and Retick will try again.',
  publishFailed: 'Couldn’t update your tables for Siri.',
} as const
