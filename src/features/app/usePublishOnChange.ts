import { useEffect } from 'react'
import { AppState } from 'react-native'
import type { DataChange } from '@/db/database'
import { useServices, type Services } from './services'

const DEBOUNCE_DELAY_MS = 2000

/**
 * Keeps a copy of the data outside the app current. Calls `publish` after launch and after a change
 * of one of `changeTypes`, at the latest when the app stops being active. Both arguments must keep
 * their identity between renders.
 */
export function usePublishOnChange(
  publish: (services: Services) => void,
  changeTypes: readonly DataChange['type'][],
): void {
  const services = useServices()

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined

    function flushPublish(): void {
      if (timeout === undefined) return
      clearTimeout(timeout)
      timeout = undefined
      publish(services)
    }

    function schedulePublish(): void {
      clearTimeout(timeout)
      timeout = setTimeout(flushPublish, DEBOUNCE_DELAY_MS)
      // Timers are suspended in the background, where typed text is still being saved.
      if (AppState.currentState === 'background') flushPublish()
    }

    schedulePublish()
    const unsubscribe = services.database.subscribe((changes) => {
      if (changes.some((change) => changeTypes.includes(change.type))) schedulePublish()
    })
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') flushPublish()
    })
    return () => {
      clearTimeout(timeout)
      unsubscribe()
      subscription.remove()
    }
  }, [services, publish, changeTypes])
}
