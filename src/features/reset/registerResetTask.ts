import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { publishWidgets } from '@/features/widgets/publishWidgets'
import type { WidgetContext } from '@/features/widgets/widgetContext'
import { refreshTables } from './refreshTables'

const TASK_NAME = 'record-resets'
const MINIMUM_INTERVAL_MINUTES = 15

async function runResetTask(context: WidgetContext): Promise<BackgroundTaskResult> {
  try {
    await refreshTables(context)
    await publishWidgets(context)
    return BackgroundTaskResult.Success
  } catch (error) {
    console.warn(`Background task "${TASK_NAME}" failed`, error)
    return BackgroundTaskResult.Failed
  }
}

/**
 * Asks the system to record resets while the app is closed. No visible state depends on it. Call
 * this from the entry point's global scope, because a background launch may render no component.
 */
export function registerResetTask(context: WidgetContext): Promise<void> {
  defineTask(TASK_NAME, () => runResetTask(context))
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
}
