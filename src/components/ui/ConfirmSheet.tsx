import type { ReactNode } from 'react'
import { Sheet, type SheetProps } from './Sheet'
import { SheetActions } from './SheetActions'
import { Text } from './Text'

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  message?: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  isDestructive?: boolean
  isLoading?: boolean
  children?: ReactNode
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const variant = isDestructive ? 'destructive' : 'primary'
  return (
    <Sheet
      {...sheetProps}
      footer={
        <SheetActions
          action={{ label: confirmLabel, onPress: onConfirm, variant, isLoading }}
          cancelLabel={cancelLabel}
          onCancel={sheetProps.onClose}
        />
      }
    >
      {message !== undefined && (
        <Text tone="muted" className="px-1 pb-1">
          {message}
        </Text>
      )}
      {children}
    </Sheet>
  )
}
