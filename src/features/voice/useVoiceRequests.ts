import { useEffect } from 'react'
import { AppState } from 'react-native'
import { showSnackbar } from '@/components/ui/snackbarStore'
import { useServices, type Services } from '@/features/app/services'
import { usePublishOnChange } from '@/features/app/usePublishOnChange'
import { i18n } from '@/i18n'
import { publishVoiceTables, storePendingVoiceRequests } from './voiceCommands'

const CHANGE_TYPES = ['table', 'settings'] as const

function publishTables(services: Services): void {
  publishVoiceTables(services).catch(() => showSnackbar({ message: i18n.t('voice.publishFailed') }))
}

async function storeRequests(services: Services): Promise<void> {
  try {
    const [redirectedRequest] = await storePendingVoiceRequests(services)
    if (!redirectedRequest) return
    showSnackbar({
      message: i18n.t('voice.redirected', { tableName: redirectedRequest.tableName }),
    })
  } catch {
    showSnackbar({ message: i18n.t('voice.saveFailed') })
  }
}

/** Stores the assistant's requests, and keeps the tables from which it replies current. */
export function useVoiceRequests(): void {
  const services = useServices()
  usePublishOnChange(publishTables, CHANGE_TYPES)

  useEffect(() => {
    const unsubscribe = services.voiceAssistant.subscribe(() => void storeRequests(services))
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void storeRequests(services)
    })
    void storeRequests(services)
    return () => {
      unsubscribe()
      subscription.remove()
    }
  }, [services])
}
