export const history = {
  title: 'History',
  today: 'Today',
  yesterday: 'Yesterday',
  kinds: {
    reset_one: 'Reset {{count, number}} check',
    reset_other: 'Reset {{count, number}} checks',
    clearChecks_one: 'Cleared {{count, number}} check',
    clearChecks_other: 'Cleared {{count, number}} checks',
    deleteTable_zero: 'Deleted table',
    deleteTable_one: 'Deleted table, {{count, number}} row',
    deleteTable_other: 'Deleted table, {{count, number}} rows',
    deleteRow: 'Deleted “{{text}}”',
    deleteEmptyRow: 'Deleted an empty row',
  },
  restore: 'Restore',
  restoreLabel: 'Restore: {{title}}, {{name}}',
  restored: 'Restored',
  restoredInTable: 'Restored in “{{name}}”',
  restoredTable: 'Restored “{{name}}”',
  open: 'Open',
  footnote:
    'History keeps your last {{entryCount}} actions. Deleted tables stay here for {{dayCount}} days.',
  empty: {
    title: 'Nothing to undo',
    message: 'Resets, cleared checks, and deleted rows and tables wait here to be restored.',
    action: 'Go to Tables',
  },
} as const
