import type { WidgetContext } from './widgetContext'

/** Registers what the system starts without the app's UI. The entry point calls it once. */
export function registerWidgetHandlers(context: WidgetContext): void
