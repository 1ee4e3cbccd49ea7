import { FakeDriveProvider } from '../../test/FakeDriveProvider'
import { FakeNetworkMonitor } from '../../test/FakeNetworkMonitor'
import { FakeAdProvider } from './FakeAdProvider'
import { FakeBilling } from './FakeBilling'
import { FakeShareReceiver } from './FakeShareReceiver'
import { FakeVoiceAssistant } from './FakeVoiceAssistant'
import { FakeWidgetHost } from './FakeWidgetHost'

/** The services that need an account or an app extension. */
export interface Fakes {
  adProvider: FakeAdProvider
  billing: FakeBilling
  driveProvider: FakeDriveProvider
  network: FakeNetworkMonitor
  shareReceiver: FakeShareReceiver
  voiceAssistant: FakeVoiceAssistant
  widgetHost: FakeWidgetHost
}

export function createFakes(): Fakes {
  return {
    adProvider: new FakeAdProvider(),
    billing: new FakeBilling(),
    driveProvider: new FakeDriveProvider(),
    network: new FakeNetworkMonitor(),
    shareReceiver: new FakeShareReceiver(),
    voiceAssistant: new FakeVoiceAssistant(),
    widgetHost: new FakeWidgetHost(),
  }
}
