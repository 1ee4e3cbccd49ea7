import { showSnackbar } from '@/components/ui/snackbarStore'
import { usePublishOnChange } from '@/features/app/usePublishOnChange'
import { i18n } from '@/i18n'
import { publishWidgets } from './publishWidgets'
import type { WidgetContext } from './widgetContext'

const CHANGE_TYPES = ['table'] as const

function startPublish(context: WidgetContext): void {
  publishWidgets(context).catch(() => showSnackbar({ message: i18n.t('widgets.publishFailed') }))
}

export function useWidgetPublisher(): void {
  usePublishOnChange(startPublish, CHANGE_TYPES)
}
