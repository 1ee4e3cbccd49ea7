import { randomUUID } from 'expo-crypto'
import { createDatabase } from '@/db/createDatabase'
import type { Services } from '@/features/app/services'
import { registerResetTask } from '@/features/reset/registerResetTask'
import { registerWidgetHandlers } from '@/features/widgets/registerWidgetHandlers'
import { houseAdProvider } from '@/platform/ads/houseAdProvider'
import { storeBilling } from '@/platform/billing/storeBilling'
import { systemClock } from '@/platform/clock/systemClock'
import { nativeDriveProvider } from '@/platform/cloudDrive/nativeDriveProvider'
import { nativeFileService } from '@/platform/files/nativeFileService'
import { createNetInfoMonitor } from '@/platform/network/netInfoMonitor'
import { openConnection } from '@/platform/openConnection'
import { nativeShareReceiver } from '@/platform/share/nativeShareReceiver'
import { NativeTimePicker } from '@/platform/timePicker/NativeTimePicker'
import { nativeVoiceAssistant } from '@/platform/voice/nativeVoiceAssistant'
import { createWidgetHost } from '@/platform/widgets/createWidgetHost'
import { registerApp } from '@/registerApp'

const services: Services = {
  adProvider: houseAdProvider,
  billing: storeBilling,
  clock: systemClock,
  database: createDatabase(openConnection),
  driveProvider: nativeDriveProvider,
  files: nativeFileService,
  generateId: randomUUID,
  network: createNetInfoMonitor(),
  shareReceiver: nativeShareReceiver,
  TimePicker: NativeTimePicker,
  voiceAssistant: nativeVoiceAssistant,
  widgetHost: createWidgetHost(),
}

// The system may start these two without any screen, so they register outside React.
void registerResetTask(services)
registerWidgetHandlers(services)

registerApp(services)
