import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import type { LocalTime } from '@/domain/localTime'
import { useServices } from './services'

/** Returns the device's local time, updated each minute and on return to the foreground. */
export function useLocalTime(): LocalTime {
  const { clock } = useServices()
  const [localTime, setLocalTime] = useState(() => clock.getTime().localTime)

  useEffect(() => {
    const updateLocalTime = (): void => setLocalTime(clock.getTime().localTime)
    const unsubscribe = clock.subscribe(updateLocalTime)
    const subscription = AppState.addEventListener('change', updateLocalTime)
    return () => {
      unsubscribe()
      subscription.remove()
    }
  }, [clock])

  return localTime
}
