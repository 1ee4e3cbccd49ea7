import { useFocusEffect } from 'expo-router'
import { useCallback, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { Spinner } from '@/components/ui/Spinner'
import { ProductRow } from './ProductRow'
import { usePurchase } from './PurchaseProvider'

export function PurchaseCard(): ReactNode {
  const { t } = useTranslation()
  const { status, activeRequest, loadPrice, sendRequest } = usePurchase()

  useFocusEffect(
    useCallback(() => {
      if (status === 'notOwned') void loadPrice()
    }, [status, loadPrice]),
  )

  return (
    <Card>
      <ProductRow />
      <ListRow
        title={t('purchase.restore')}
        tone="primary"
        aria-busy={activeRequest === 'restore'}
        disabled={activeRequest !== null}
        trailing={activeRequest === 'restore' && <Spinner />}
        onPress={() => void sendRequest('restore')}
      />
    </Card>
  )
}
