import type { CommandContext } from '@/features/app/commandContext'
import type { WidgetHost } from '@/platform/widgets/WidgetHost'

export interface WidgetContext extends CommandContext {
  widgetHost: WidgetHost
}
