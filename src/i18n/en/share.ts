export const share = {
  title: 'Add to a table',
  loading: 'Reading the text…',
  sharedText: 'Shared text',
  editText: 'Edit text',
  tooLongToEdit: 'This text is too long to edit here.',
  table: 'Table',
  addRows_one: 'Add {{count, number}} row to {{tableName}}',
  addRows_other: 'Add {{count, number}} rows to {{tableName}}',
  addToNewTable: 'Add to a new table',
  createAndAdd: 'Create and add',
  chooseTable: 'Choose a table',
  chooseAnotherTable: 'Choose another table',
  nothingToAdd: 'Nothing to add',
  added_one: 'Added {{count, number}} row to {{tableName}}',
  added_other: 'Added {{count, number}} rows to {{tableName}}',
  addedUpToLimit: 'Row limit reached. Added {{addedCount, number}} of {{totalCount, number}} rows.',
  tableFull: 'A table holds {{maxRowCount, number}} rows, and this one is full.',
  partialFit_one: 'Only the first of {{totalCount, number}} rows fits in this table.',
  partialFit_other:
    'Only the first {{count, number}} of {{totalCount, number}} rows fit in this table.',
  shortened_one: '{{count, number}} row is too long and will be shortened.',
  shortened_other: '{{count, number}} rows are too long and will be shortened.',
  noTables: {
    title: 'No tables yet',
    message: 'Start your first table with this text.',
  },
  noText: {
    message:
      'Share a note or selected text, and each line becomes a row. For a file, use “Import a file” in Settings.',
  },
} as const
