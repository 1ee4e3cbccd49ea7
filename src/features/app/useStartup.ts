import { useEffect, useState } from 'react'
import { readSettings } from '@/db/settingsRepository'
import type { Settings } from '@/domain/settings'
import { refreshTables } from '@/features/reset/refreshTables'
import { reportSaveFailure } from './reportSaveFailure'
import { useServices } from './services'

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; settings: Settings }
  | { status: 'failed'; error: Error }

/** Opens the database and records due resets, then keeps the settings current. */
export function useStartup(): { state: StartupState; retryStartup: () => void } {
  const services = useServices()
  const [state, setState] = useState<StartupState>({ status: 'loading' })
  const [attemptCount, setAttemptCount] = useState(0)

  useEffect(() => {
    const { database } = services
    const setReady = (settings: Settings): void => setState({ status: 'ready', settings })
    const setFailed = (error: Error): void => setState({ status: 'failed', error })

    async function loadData(): Promise<Settings> {
      const settings = await readSettings(database)
      // On a full disk the tables can still be read.
      await refreshTables(services).catch(reportSaveFailure)
      return settings
    }

    loadData().then(setReady, setFailed)
    return database.subscribe((changes) => {
      if (changes.some((change) => change.type === 'settings')) {
        readSettings(database).then(setReady, setFailed)
      }
    })
  }, [services, attemptCount])

  return { state, retryStartup: () => setAttemptCount(attemptCount + 1) }
}
