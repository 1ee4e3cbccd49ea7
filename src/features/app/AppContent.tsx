import type { ReactNode } from 'react'
import { OverlayProvider } from '@/components/ui/OverlayProvider'
import { RootNavigator } from '@/features/navigation/RootNavigator'
import { PurchaseProvider } from '@/features/purchase/PurchaseProvider'
import { useResetWatcher } from '@/features/reset/useResetWatcher'
import { useShareIntake } from '@/features/share/useShareIntake'
import { SyncProvider } from '@/features/sync/SyncProvider'
import { useVoiceRequests } from '@/features/voice/useVoiceRequests'
import { useWidgetPublisher } from '@/features/widgets/useWidgetPublisher'

/** The screens, and the listeners that run for as long as the database is open. */
export function AppContent(): ReactNode {
  useResetWatcher()
  useShareIntake()
  useVoiceRequests()
  useWidgetPublisher()

  return (
    <SyncProvider>
      <PurchaseProvider>
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
      </PurchaseProvider>
    </SyncProvider>
  )
}
