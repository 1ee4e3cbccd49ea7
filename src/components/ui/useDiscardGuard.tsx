import { usePreventRemove } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from './ConfirmSheet'

interface DiscardGuard {
  /** The confirmation, which the screen renders. */
  discardSheet: ReactNode
  /** Call this after saving and before navigating away. */
  disableGuard: () => void
  /** True once the guard is disabled. A form must not submit again while it animates out. */
  isLeaving: boolean
}

/** While `isDirty`, asks before any navigation removes the screen, the back gesture included. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation()
  const [isLeaving, setIsLeaving] = useState(false)
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null)
  const disablePrevention = usePreventRemove(isDirty && !isLeaving, setBlockedNavigation)

  function disableGuard(): void {
    setIsLeaving(true)
    disablePrevention()
  }

  function discardChanges(): void {
    setIsLeaving(true)
    blockedNavigation?.repeat()
  }

  const discardSheet = (
    <ConfirmSheet
      isDestructive
      isOpen={!isLeaving && blockedNavigation !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedNavigation(null)}
    />
  )
  return { discardSheet, disableGuard, isLeaving }
}
