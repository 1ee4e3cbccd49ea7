import { builtInTemplates } from './builtInTemplates'

export const templates = {
  title: 'Templates',
  savedSection: 'Yours',
  builtInSection: 'Built in',
  noSaved: {
    title: 'No saved templates',
    message: 'Choose “Save as template” in any table’s menu.',
  },
  use: 'Use this template',
  actions: 'More actions for {{name}}',
  renameTitle: 'Rename template',
  delete: 'Delete template',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'Tables made from it stay as they are. This can’t be undone.',
  saved: 'Saved “{{name}}” to Templates',
  view: 'View',
  noRows: 'No rows. A table made from this template starts empty.',
  missing: {
    title: 'Template not found',
    message: 'It may have been deleted.',
    action: 'Browse templates',
  },
  builtIn: builtInTemplates,
} as const
