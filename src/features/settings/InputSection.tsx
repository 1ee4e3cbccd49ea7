import { router } from 'expo-router'
import Inbox from 'lucide-react-native/icons/inbox'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { HELP_PLATFORM } from './help/helpPlatform'
import { useDefaultTable } from './useDefaultTable'

export function InputSection(): ReactNode {
  const { t } = useTranslation()
  const choice = useDefaultTable()
  const tableName = choice && (choice.defaultTable?.name ?? t('settings.defaultTable.none'))

  return (
    <Section title={t('settings.inputSection')}>
      <Card>
        <ListRow
          icon={Inbox}
          title={t('settings.defaultTable.title')}
          value={tableName}
          hasChevron
          onPress={() => router.navigate('/default-table')}
        />
        <ListRow
          icon={LayoutGrid}
          title={t(`help.${HELP_PLATFORM}.title`)}
          hasChevron
          onPress={() => router.navigate('/help')}
        />
      </Card>
    </Section>
  )
}
