import { useCallback, useRef, useState } from 'react'
import { reportSaveFailure } from './reportSaveFailure'

interface CommandRunner {
  /** Runs `task` unless one is running, so that a double tap acts once. Reports a failure. */
  runTask: (task: () => Promise<unknown>) => void
  isRunning: boolean
}

export function useCommand(): CommandRunner {
  const isRunningRef = useRef(false)
  const [isRunning, setIsRunning] = useState(false)

  const runTask = useCallback((task: () => Promise<unknown>) => {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    void task()
      .catch(reportSaveFailure)
      .finally(() => {
        isRunningRef.current = false
        setIsRunning(false)
      })
  }, [])

  return { runTask, isRunning }
}
