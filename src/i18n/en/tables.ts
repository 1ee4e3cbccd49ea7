import { tableIcons } from './tableIcons'

export const tables = {
  title: 'Tables',
  search: 'Search all tables',
  newTable: 'New table',
  blankTable: 'Blank table',
  fromTemplate: 'From template',
  empty: {
    title: 'No tables yet',
    message: 'Make a list once and use it every day. Checks can clear on a schedule.',
  },
  noSelection: {
    title: 'Pick a table',
    message: 'Choose one from the list to check it off here, or start a new one.',
  },
  actions: {
    open: 'More actions',
    renameTitle: 'Rename table',
    changeIcon: 'Change icon',
    duplicate: 'Duplicate',
    saveAsTemplate: 'Save as template',
    delete: 'Delete table',
  },
  form: {
    editTitle: 'Name and icon',
    name: 'Table name',
    iconAndColor: 'Icon and color',
    color: 'Color',
    moreIcons: 'More icons',
    chooseIcon: 'Choose an icon',
    startFrom: 'Start from',
    create: 'Create table',
  },
  colors: {
    blue: 'Blue',
    green: 'Green',
    orange: 'Orange',
    purple: 'Purple',
    pink: 'Pink',
    teal: 'Teal',
    amber: 'Amber',
    slate: 'Slate',
  },
  icons: tableIcons,
} as const
