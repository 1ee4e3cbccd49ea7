// Metro calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto')

const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** Creates the Metro config for `projectRoot`: the repository root or `dev/`. */
function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'src/design/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}

module.exports = { createMetroConfig }
