export const app = {
  tabs: { tables: 'Tables', templates: 'Templates', history: 'History', settings: 'Settings' },
  errorDetails: 'Details: {{message}}',
  databaseError: {
    title: 'Couldn’t open your tables',
    message: 'Nothing was deleted. Check that your device has free storage, then try again.',
  },
  newerDatabase: {
    title: 'Update Retick',
    message: 'Your tables were saved by a newer version of Retick. Update the app to open them.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Retick couldn’t show this screen. Your saved tables are safe.',
  },
  notFound: {
    title: 'Nothing here',
    message: 'Retick has no page for this link. It may be mistyped or out of date.',
    action: 'Go to Tables',
  },
} as const
