import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'

interface ErrorScreenProps {
  kind: 'databaseError' | 'newerDatabase' | 'crash'
  details?: string
  onRetry: () => void
}

export function ErrorScreen({ kind, details, onRetry }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t(`app.${kind}.title`)}
        message={t(`app.${kind}.message`)}
      >
        <Button icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
        {details !== undefined && (
          <Text selectable variant="caption" numberOfLines={4} className="pt-2 text-center">
            {t('app.errorDetails', { message: details })}
          </Text>
        )}
      </EmptyState>
    </Screen>
  )
}
