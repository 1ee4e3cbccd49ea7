import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'
import { createDatabase } from '@/db/createDatabase'
import type { Services } from '@/features/app/services'
import { nativeFileService } from '@/platform/files/nativeFileService'
import { openConnection } from '@/platform/openConnection'
import { NativeTimePicker } from '@/platform/timePicker/NativeTimePicker'
import { browserFileService } from './browser/browserFileService'
import { BrowserTimePicker } from './browser/BrowserTimePicker'
import { DevClock } from './DevClock'
import { createFakes, type Fakes } from './fakes/createFakes'

export type DevServices = Services & Fakes & { clock: DevClock }

export function createDevServices(): DevServices {
  const isBrowser = Platform.OS === 'web'
  const clock = new DevClock()
  return {
    ...createFakes(),
    clock,
    database: createDatabase(() => clock.loadOffset().then(openConnection)),
    files: isBrowser ? browserFileService : nativeFileService,
    generateId: randomUUID,
    TimePicker: isBrowser ? BrowserTimePicker : NativeTimePicker,
  }
}
