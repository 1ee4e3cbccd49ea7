const fs = require('node:fs')
const path = require('node:path')
const { withFinalizedMod } = require('expo/config-plugins')

const WIDGET_SOURCE = 'ExpoWidgetsTarget/ChecklistWidget.swift'
const ENTRIES_STATEMENT = 'let entries = self.parseTimeline(configuration: configuration)'

/**
 * Makes the generated iOS timeline provider render the widget again at each reset.
 *
 * expo-widgets writes a tap to the displayed entry only, so a stored entry for each reset would
 * hide earlier taps. The app stores one entry instead, and the provider repeats it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWidgetResetEntries(config) {
  return withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const sourcePath = path.join(modConfig.modRequest.platformProjectRoot, WIDGET_SOURCE)
      const source = fs.readFileSync(sourcePath, 'utf8')
      if (!source.includes(ENTRIES_STATEMENT)) {
        throw new Error(`${WIDGET_SOURCE} does not contain "${ENTRIES_STATEMENT}".`)
      }
      const editedSource = source.replace(
        ENTRIES_STATEMENT,
        `${ENTRIES_STATEMENT}.flatMap { entry in entry.repeatAtUpcomingSlots() }`,
      )
      const extension = fs.readFileSync(path.join(__dirname, 'WidgetResetEntries.swift'), 'utf8')
      fs.writeFileSync(sourcePath, `${editedSource}\n\n${extension}`)
      return modConfig
    },
  ])
}
