export const settings = {
  title: 'Settings',
  inputSection: 'Add from anywhere',
  defaultTable: {
    title: 'Default table',
    none: 'None',
    help: 'Text that you share or say goes to this table, unless you choose another.',
    emptyTitle: 'No tables yet',
    emptyMessage: 'Create a table to receive the text that you share or say.',
  },
  tablePicker: { default: 'Default', newTable: 'New table' },
  appearance: { title: 'Appearance', light: 'Light', dark: 'Dark', system: 'System' },
  version: 'Retick {{version}}',
} as const
