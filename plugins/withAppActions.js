const fs = require('node:fs/promises')
const path = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

const SHORTCUTS_METADATA_NAME = 'android.app.shortcuts'

/** Maps "add TEXT to TABLE" to the `add-row` route. Both parameters are optional. */
function createShortcutsXml(scheme) {
  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.UPDATE_ITEM_LIST">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${scheme}://add-row{?table,text}" />
      <parameter android:name="itemList.name" android:key="table" />
      <parameter android:name="itemList.itemListElement.name" android:key="text" />
    </intent>
  </capability>
</shortcuts>
`
}

async function writeShortcutsFile(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml')
  await fs.mkdir(outputDirectory, { recursive: true })
  await fs.writeFile(path.join(outputDirectory, 'shortcuts.xml'), createShortcutsXml(config.scheme))
  return config
}

function addShortcutsMetadata(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults)
  const otherMetadata = (activity['meta-data'] ?? []).filter(
    (element) => element.$['android:name'] !== SHORTCUTS_METADATA_NAME,
  )
  activity['meta-data'] = [
    ...otherMetadata,
    { $: { 'android:name': SHORTCUTS_METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
  ]
  return config
}

/**
 * Declares the App Action through which the Android assistant adds a row.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAppActions(config) {
  const configWithFile = withDangerousMod(config, ['android', writeShortcutsFile])
  return withAndroidManifest(configWithFile, addShortcutsMetadata)
}
