const { withPlugins } = require('expo/config-plugins')
const withWidgetResetEntries = require('./withWidgetResetEntries')

/** Equals `WIDGET_NAME` in src/platform/widgets/widgetIdentifiers.ts. */
const name = 'ChecklistWidget'
const displayName = 'Table'
const description = 'Check off a table’s rows and see how many are left.'

const iosWidget = {
  name,
  displayName,
  description,
  ios: {
    supportedFamilies: [
      'systemSmall',
      'systemMedium',
      'systemLarge',
      'accessoryCircular',
      'accessoryRectangular',
      'accessoryInline',
    ],
    configuration: {
      title: displayName,
      parameters: {
        tableId: {
          title: 'Table',
          type: 'enum',
          dynamic: true,
          // The picker offers this value only while the app has no tables.
          values: [{ name: 'No tables yet', value: 'none' }],
          default: 'none',
        },
      },
    },
  },
}

const androidWidget = {
  name,
  label: displayName,
  description,
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  previewImage: './assets/widget-preview.png',
  resizeMode: 'horizontal|vertical',
  widgetFeatures: 'reconfigurable',
  // The shortest period that Android allows. It bounds how late a reset shows.
  updatePeriodMillis: 30 * 60 * 1000,
}

const iconFont = './assets/fonts/TableIcons.ttf'

/**
 * Adds the iOS widget extension and the Android widget provider.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ appGroup: string }>}
 */
module.exports = function withWidgets(config, { appGroup }) {
  const bundleIdentifier = `${config.ios.bundleIdentifier}.widgets`
  return withPlugins(config, [
    ['expo-widgets', { bundleIdentifier, groupIdentifier: appGroup, widgets: [iosWidget] }],
    withWidgetResetEntries,
    ['react-native-android-widget', { fonts: [iconFont], widgets: [androidWidget] }],
  ])
}
