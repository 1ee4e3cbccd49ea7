import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ui/ListRow'
import { countCorruptSyncFiles, listCorruptSyncFiles } from '@/db/corruptSyncFileRepository'
import { useServices, type Services } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { useLiveQuery } from '@/features/app/useLiveQuery'

function countCopies({ database }: Services): Promise<number> {
  return countCorruptSyncFiles(database)
}

/** Lets the user take out the copies that sync made before it replaced corrupt files. */
export function CorruptFilesRow(): ReactNode {
  const { t } = useTranslation()
  const { database, files } = useServices()
  const { runTask } = useCommand()
  // A sync ends by saving `lastSyncAt`.
  const copyCount = useLiveQuery(countCopies, { changeTypes: ['settings'] })
  if (!copyCount) return null

  async function shareCopies(): Promise<void> {
    const copies = await listCorruptSyncFiles(database)
    const text = copies.map((copy) => copy.text).join('\n')
    await files.shareFile({ name: t('sync.corruptCopiesFileName'), mimeType: 'text/plain', text })
  }

  return (
    <ListRow
      icon={Share}
      title={t('sync.corruptCopies', { count: copyCount })}
      subtitle={t('sync.corruptCopiesHint')}
      onPress={() => runTask(shareCopies)}
    />
  )
}
