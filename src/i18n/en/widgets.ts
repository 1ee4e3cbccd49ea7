export const widgets = {
  content: {
    notChosenTitle: 'Choose a table',
    notChosenHelp: 'Edit the widget to pick one',
    removedTitle: 'Table removed',
    removedHelp: 'Edit the widget to pick another',
    noRowsTitle: 'No rows yet',
    noRowsHelp: 'Tap to add some',
    allDone: 'All done',
    checked: 'checked',
    unchecked: 'not checked',
  },
  publishFailed: 'Couldn’t update your widgets.',
  headerLabel: 'Open {{name}}, {{checkedCount}} of {{totalCount}} checked',
  configuration: {
    help: 'The widget shows its rows, and you can check them from the Home Screen.',
    emptyTitle: 'No tables yet',
    emptyHelp: 'Create a table in Retick, then add the widget again.',
    saveFailed: 'Couldn’t set up the widget. Try again.',
  },
} as const
