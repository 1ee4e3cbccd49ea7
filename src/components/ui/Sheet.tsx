import { Portal } from '@rn-primitives/portal'
import { useEffect, useEffectEvent, useId, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { SheetOverlay, type SheetOverlayProps } from './SheetOverlay'
import { registerOpenSheet } from './sheetStore'
import { useAndroidBack } from './useAndroidBack'

export interface SheetProps extends SheetOverlayProps {
  isOpen: boolean
}

/**
 * A bottom sheet. `children` mount under `OverlayProvider` on each opening and receive new props
 * one render late, so the state of a text input belongs in a component inside the sheet.
 */
export function Sheet({ isOpen, ...overlayProps }: SheetProps): ReactNode {
  const portalName = useId()
  const closeSheet = useEffectEvent(overlayProps.onClose)
  useAndroidBack(overlayProps.onClose, isOpen)

  useEffect(() => {
    if (!isOpen) return
    Keyboard.dismiss()
    return registerOpenSheet(() => closeSheet())
  }, [isOpen])

  if (!isOpen) return null
  return (
    <Portal name={portalName}>
      <SheetOverlay key={portalName} {...overlayProps} />
    </Portal>
  )
}
