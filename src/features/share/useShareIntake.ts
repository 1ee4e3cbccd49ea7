import { router } from 'expo-router'
import { useEffect } from 'react'
import { useServices } from '@/features/app/services'
import { setSharedText } from './shareStore'

/** Opens the share screen for each share, including the one that launched the app. */
export function useShareIntake(): void {
  const { shareReceiver } = useServices()

  useEffect(
    () =>
      shareReceiver.subscribe((text) => {
        setSharedText(text)
        router.navigate('/share')
      }),
    [shareReceiver],
  )
}
