export const exporting = {
  title: 'Export',
  format: 'Format',
  formats: { csv: 'CSV', markdown: 'Markdown', json: 'JSON' },
  share: 'Share file',
  copy: 'Copy',
  print: 'Print',
  copied: 'Copied as {{format}}',
  shareFailed: 'Couldn’t share the file. Check your free storage and try again.',
  copyFailed: 'Couldn’t copy the table. Share it as a file instead.',
  printFailed: 'Couldn’t print the table. Try again.',
} as const
