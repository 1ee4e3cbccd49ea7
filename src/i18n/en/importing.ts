export const importing = {
  title: 'Import a file',
  introTitle: 'Bring a list with you',
  introMessage:
    'Choose a CSV, TSV, Markdown, text or JSON file. You’ll see its rows before anything is added.',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  readingTitle: 'Getting your rows ready',
  reading: 'Reading “{{fileName}}”…',
  previewTitle: 'Preview',
  firstRowIsHeader: 'Use first row as column names',
  submit_one: 'Import {{count, number}} row',
  submit_other: 'Import {{count, number}} rows',
  failedTitle: 'Couldn’t read this file',
  problems: {
    unavailable: 'It couldn’t be opened. If it’s in a cloud drive, download it and try again.',
    tooLarge: 'It’s larger than {{maxMegabytes}} MB. Choose a smaller file.',
    unsupportedType:
      'Retick can’t import .{{extension}} files. Save it as CSV or text and try again.',
    notUtf8: 'It isn’t UTF-8 text. Save it as “CSV UTF-8” or as UTF-8 text and try again.',
    noRows: 'It has no rows to import.',
    unbalancedQuote:
      'Line {{lineNumber}} has an unclosed or misplaced quotation mark. Fix it and try again.',
    unknownCheckValue:
      'The check column says “{{value}}” for “{{item}}”. Change it to true or false and try again.',
    ambiguousCheckColumn:
      'Several columns could hold the checks. Give the right one the heading “Done” and try again.',
    invalidJson: 'It isn’t valid JSON. It may be incomplete or damaged.',
    unknownJson: 'This JSON file isn’t a Retick export or backup.',
    invalidField: 'The value of “{{path}}” is missing or invalid.',
    newerVersion: 'It was made by a newer version of Retick. Update the app and try again.',
  },
} as const
