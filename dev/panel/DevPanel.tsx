import { registerDevMenuItems } from 'expo-dev-client'
import { useEffect, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { Sheet } from '@/components/ui/Sheet'
import type { DevServices } from '../createDevServices'
import { ClockPanel } from './ClockPanel'
import { DrivePanel } from './DrivePanel'
import { IntakePanel } from './IntakePanel'
import { SamplePanel } from './SamplePanel'
import { StorePanel } from './StorePanel'
import { WidgetPanel } from './WidgetPanel'

/** Opens from Expo's dev menu on a phone, and with Ctrl+. in a browser. */
export function DevPanel({ services }: { services: DevServices }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const closePanel = (): void => setIsOpen(false)

  useEffect(() => {
    if (Platform.OS !== 'web') {
      void registerDevMenuItems([
        { name: 'Retick dev panel', callback: () => setIsOpen(true), shouldCollapse: true },
      ])
      return
    }
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.ctrlKey && event.key === '.') setIsOpen((wasOpen) => !wasOpen)
    }
    window.addEventListener('keydown', handleKeyDown, true)
    return () => window.removeEventListener('keydown', handleKeyDown, true)
  }, [])

  return (
    <Sheet isOpen={isOpen} title="Dev panel" onClose={closePanel}>
      <SamplePanel onLoaded={closePanel} />
      <ClockPanel clock={services.clock} />
      <DrivePanel driveProvider={services.driveProvider} network={services.network} />
      <StorePanel billing={services.billing} adProvider={services.adProvider} />
      <IntakePanel services={services} onClose={closePanel} />
      <WidgetPanel widgetHost={services.widgetHost} />
    </Sheet>
  )
}
