import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppIcon } from '@/components/ui/AppIcon'
import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { ListRow, type ListRowProps } from '@/components/ui/ListRow'
import { Spinner } from '@/components/ui/Spinner'
import { useIsLargeText } from '@/design/layout'
import { usePurchase } from './PurchaseProvider'

/** The "Remove ads" row, in each state of the purchase. */
export function ProductRow(): ReactNode {
  const { t } = useTranslation()
  const { status, price, activeRequest, loadPrice, sendRequest } = usePurchase()
  const isLargeText = useIsLargeText()

  function getStateProps(): Partial<ListRowProps> {
    if (status === 'owned') {
      return {
        title: t('purchase.owned'),
        subtitle: t('purchase.ownedHint'),
        action: <Icon icon={CircleCheck} tone="success" size={24} />,
      }
    }
    if (status === 'pending') {
      return {
        subtitle: t('purchase.pendingHint'),
        action: <Badge icon={Clock} label={t('purchase.pending')} />,
      }
    }
    if (activeRequest === 'purchase' || price.state === 'loading') {
      return { subtitle: t('purchase.waitingForStore'), action: <Spinner /> }
    }
    if (price.state === 'unavailable') {
      return {
        subtitle: t('purchase.storeUnavailable'),
        action: (
          <Button
            size="small"
            variant="tinted"
            label={t('common.retry')}
            onPress={() => void loadPrice()}
          />
        ),
      }
    }
    return {
      subtitle: t('purchase.oneTime'),
      action: (
        <Button
          size="small"
          label={price.text}
          aria-label={t('purchase.removeAdsForPrice', { price: price.text })}
          disabled={activeRequest !== null}
          onPress={() => void sendRequest('purchase')}
        />
      ),
    }
  }

  const { action, ...textProps } = getStateProps()
  return (
    <>
      <ListRow
        title={t('purchase.removeAds')}
        titleVariant="cardTitle"
        leading={<AppIcon size={40} />}
        action={!isLargeText && action}
        {...textProps}
      />
      {isLargeText && <View className="items-start px-3.5 pb-3">{action}</View>}
    </>
  )
}
