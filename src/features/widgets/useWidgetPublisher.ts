import { useEffect } from 'react'
import { AppState } from 'react-native'
import { showSnackbar } from '@/components/ui/snackbarStore'
import { useServices } from '@/features/app/services'
import { i18n } from '@/i18n'
import { publishWidgets } from './publishWidgets'

const DEBOUNCE_DELAY_MS = 2000

/** Publishes after launch and after tables change, at the latest when the app stops being active. */
export function useWidgetPublisher(): void {
  const services = useServices()

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined

    function flushPublish(): void {
      if (timeout === undefined) return
      clearTimeout(timeout)
      timeout = undefined
      publishWidgets(services).catch(() =>
        showSnackbar({ message: i18n.t('widgets.publishFailed') }),
      )
    }

    function schedulePublish(): void {
      clearTimeout(timeout)
      timeout = setTimeout(flushPublish, DEBOUNCE_DELAY_MS)
      // Timers are suspended in the background, where typed text is still being saved.
      if (AppState.currentState === 'background') flushPublish()
    }

    schedulePublish()
    const unsubscribe = services.database.subscribe((changes) => {
      if (changes.some((change) => change.type === 'table')) schedulePublish()
    })
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') flushPublish()
    })
    return () => {
      clearTimeout(timeout)
      unsubscribe()
      subscription.remove()
    }
  }, [services])
}
