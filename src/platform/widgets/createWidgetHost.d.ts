import type { WidgetHost } from './WidgetHost'

export function createWidgetHost(): WidgetHost
