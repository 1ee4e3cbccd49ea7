import { useFocusEffect } from 'expo-router'
import { useCallback, useState, type ReactElement, type ReactNode } from 'react'
import { useServices } from '@/features/app/services'
import { usePurchase } from './PurchaseProvider'

/** Requests a banner each time that its screen gains focus. Without a banner it takes no space. */
export function AdBanner(): ReactNode {
  const { adProvider } = useServices()
  const isAdFree = usePurchase().status === 'owned'
  const [banner, setBanner] = useState<ReactElement | null>(null)

  useFocusEffect(
    useCallback(() => {
      if (!isAdFree) setBanner(adProvider.renderBanner(() => setBanner(null)))
    }, [adProvider, isAdFree]),
  )

  return isAdFree ? null : banner
}
