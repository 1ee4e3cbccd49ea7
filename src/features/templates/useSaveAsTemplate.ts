import { useTranslation } from 'react-i18next'
import { showSnackbar } from '@/components/ui/snackbarStore'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { openTemplate } from './openTemplate'
import { saveTableAsTemplate } from './templateCommands'

export function useSaveAsTemplate(): (tableId: string) => void {
  const { t } = useTranslation()
  const services = useServices()
  const { runTask } = useCommand()

  return (tableId) =>
    runTask(async () => {
      const { id, name } = await saveTableAsTemplate(services, tableId)
      showSnackbar({
        message: t('templates.saved', { name }),
        action: { label: t('templates.view'), onPress: () => openTemplate(id) },
      })
    })
}
