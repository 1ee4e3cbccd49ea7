import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/Card'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { IconButton } from '@/components/ui/IconButton'
import { ListRow } from '@/components/ui/ListRow'
import { NameSheet } from '@/components/ui/NameSheet'
import { Sheet } from '@/components/ui/Sheet'
import type { Template } from '@/domain/template'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { deleteTemplate, renameTemplate } from './templateCommands'

interface TemplateActionsProps {
  template: Pick<Template, 'id' | 'name'>
  onDeleted?: () => void
}

/** The menu button of a saved template, with its sheets. */
export function TemplateActions({
  template: { id, name },
  onDeleted,
}: TemplateActionsProps): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const { runTask, isRunning } = useCommand()
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  function submitName(newName: string): void {
    runTask(async () => {
      await renameTemplate(services, id, newName)
      closeSheet()
    })
  }

  function confirmDeletion(): void {
    runTask(async () => {
      await deleteTemplate(services, id)
      closeSheet()
      onDeleted?.()
    })
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        tone="muted"
        label={t('templates.actions', { name })}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} title={name} onClose={closeSheet}>
        <Card>
          <ListRow
            icon={Pencil}
            title={t('common.rename')}
            onPress={() => setOpenSheet('rename')}
          />
          <ListRow
            icon={Trash2}
            tone="destructive"
            title={t('templates.delete')}
            onPress={() => setOpenSheet('delete')}
          />
        </Card>
      </Sheet>
      <NameSheet
        isOpen={openSheet === 'rename'}
        title={t('templates.renameTitle')}
        initialName={name}
        onSubmit={submitName}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'delete'}
        title={t('templates.deleteTitle', { name })}
        message={t('templates.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={isRunning}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  )
}
