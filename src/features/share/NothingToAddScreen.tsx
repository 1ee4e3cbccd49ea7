import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { FormScreen } from '@/components/ui/FormScreen'
import { navigateBack } from '@/lib/navigateBack'

export function NothingToAddScreen({ message }: { message: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <FormScreen title={t('share.title')} isScrollable={false}>
      <EmptyState illustration="error" title={t('share.nothingToAdd')} message={message}>
        <Button label={t('common.close')} onPress={navigateBack} />
      </EmptyState>
    </FormScreen>
  )
}
