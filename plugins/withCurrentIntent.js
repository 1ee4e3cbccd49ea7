const { CodeGenerator, withMainActivity } = require('expo/config-plugins')

const DISCARD_REPLAYED_INTENT = `
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`

const STORE_NEW_INTENT = `
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`

const INSERTIONS = [
  { tag: 'replayed-intent', newSrc: DISCARD_REPLAYED_INTENT, anchor: /fun onCreate\(/ },
  { tag: 'new-intent', newSrc: STORE_NEW_INTENT, anchor: /class MainActivity/ },
]

/**
 * Keeps the main activity's intent current. Android recreates a destroyed activity with the intent
 * that first launched it, which would repeat an old share or link. It then passes a new link to
 * `onNewIntent`, which React Native drops while JavaScript is still loading.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withCurrentIntent(config) {
  return withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig
    for (const insertion of INSERTIONS) {
      const options = { ...insertion, src: modResults.contents, offset: 1, comment: '//' }
      modResults.contents = CodeGenerator.mergeContents(options).contents
    }
    return modConfig
  })
}
