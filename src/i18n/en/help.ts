const widgetTitle = 'Check from the Home Screen'
const widgetFootnote = 'Tap a row to check it, or the table’s name to open it.'

const share = {
  title: 'Share from another app',
  steps: [
    'Select a list in a note, a message or a web page.',
    'Tap Share and choose Retick.',
    'Pick a table and tap Add.',
  ],
  footnote: 'Each line becomes a row. If you don’t see Retick, look under More.',
} as const

export const help = {
  chooseDefaultTable: 'Choose your default table',
  exampleTable: { name: 'Groceries', count: '1/3', items: ['Bananas', 'Sourdough', 'Eggs'] },
  exampleTime: '7:12',
  ios: {
    title: 'Widgets, Siri and sharing',
    widget: {
      title: widgetTitle,
      steps: [
        'Touch and hold the Home Screen, then tap Edit and Add Widget, or +.',
        'Choose Retick and a size.',
        'Touch and hold the widget, tap Edit Widget and pick a table.',
      ],
      footnote: widgetFootnote,
    },
    lockScreen: {
      title: 'See progress on the Lock Screen',
      steps: [
        'Touch and hold the Lock Screen, then tap Customize.',
        'Tap Add Widgets and choose Retick.',
        'Tap the new widget and pick a table.',
      ],
      footnote: 'It shows how many rows are checked.',
    },
    voice: {
      title: 'Add a row with Siri',
      steps: [
        'Say “Add to Groceries in Retick”, with your own table’s name.',
        'When Siri asks, say what to add.',
      ],
      footnote: 'Say “Add a row in Retick” to use your default table.',
    },
    voiceExample: { request: 'Add to Groceries in Retick', reply: 'What should I add?' },
    share,
  },
  android: {
    title: 'Widgets, voice and sharing',
    widget: {
      title: widgetTitle,
      steps: [
        'Touch and hold the Home Screen, then tap Widgets.',
        'Find Retick and drag its widget into place.',
        'Pick a table. Make the widget larger to see more rows.',
      ],
      footnote: widgetFootnote,
    },
    voice: {
      title: 'Add a row by voice',
      steps: [
        'Tell your assistant “Add milk to Groceries in Retick”, with your own item and table.',
        'Retick opens with the row. Tap Add.',
      ],
      footnote: 'Not every assistant or language supports this.',
    },
    voiceExample: { request: 'Add milk to Groceries in Retick', reply: 'Added' },
    share,
  },
} as const
