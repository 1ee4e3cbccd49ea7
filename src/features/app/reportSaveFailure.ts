import { showSnackbar } from '@/components/ui/snackbarStore'
import { i18n } from '@/i18n'

export function reportSaveFailure(): void {
  showSnackbar({ message: i18n.t('common.saveFailed') })
}
