import { router } from 'expo-router'
import Archive from 'lucide-react-native/icons/archive'
import FileDown from 'lucide-react-native/icons/file-down'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { BackupSheet } from './BackupSheet'

export function DataSection(): ReactNode {
  const { t } = useTranslation()
  const [isBackupOpen, setIsBackupOpen] = useState(false)
  return (
    <Section title={t('backup.sectionTitle')}>
      <Card>
        <ListRow
          hasChevron
          icon={FileDown}
          title={t('importing.title')}
          onPress={() => router.navigate('/import')}
        />
        <ListRow
          hasChevron
          icon={Archive}
          title={t('backup.title')}
          onPress={() => setIsBackupOpen(true)}
        />
      </Card>
      {isBackupOpen && <BackupSheet onClose={() => setIsBackupOpen(false)} />}
    </Section>
  )
}
