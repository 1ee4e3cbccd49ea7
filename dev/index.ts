import '@expo/metro-runtime'
import './browser/preview.css'
import { createElement } from 'react'
import { Platform } from 'react-native'
import { readSettings } from '@/db/settingsRepository'
import { registerApp } from '@/registerApp'
import { keepInputFocus } from './browser/keepInputFocus'
import { stubAccessibilityInfo } from './browser/stubAccessibilityInfo'
import { createDevServices } from './createDevServices'
import { installDevConsole } from './devConsole'
import { DevOverlay } from './DevOverlay'

if (Platform.OS === 'web') {
  keepInputFocus()
  stubAccessibilityInfo()
}

const services = createDevServices()

// The fake store account is in memory. Without this, a reload would look like a refund.
// The app itself reports a database that fails to open.
void Promise.allSettled([readSettings(services.database)]).then(([result]) => {
  if (result.status === 'fulfilled' && result.value.adFree) services.billing.status = 'owned'
})

installDevConsole(services)
registerApp(services, createElement(DevOverlay, { services }))
