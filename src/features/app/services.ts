import { createContext, use, type ComponentType } from 'react'
import type { AdProvider } from '@/platform/ads/AdProvider'
import type { Billing } from '@/platform/billing/Billing'
import type { DriveProvider } from '@/platform/cloudDrive/CloudDrive'
import type { FileService } from '@/platform/files/FileService'
import type { NetworkMonitor } from '@/platform/network/NetworkMonitor'
import type { ShareReceiver } from '@/platform/share/ShareReceiver'
import type { TimePickerProps } from '@/platform/timePicker/TimePickerProps'
import type { VoiceAssistant } from '@/platform/voice/VoiceAssistant'
import type { WidgetHost } from '@/platform/widgets/WidgetHost'
import type { CommandContext } from './commandContext'

/** Everything that an entry point passes to the app. */
export interface Services extends CommandContext {
  adProvider: AdProvider
  billing: Billing
  driveProvider: DriveProvider
  files: FileService
  network: NetworkMonitor
  shareReceiver: ShareReceiver
  TimePicker: ComponentType<TimePickerProps>
  voiceAssistant: VoiceAssistant
  widgetHost: WidgetHost
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices requires a ServicesContext provider')
  return services
}
