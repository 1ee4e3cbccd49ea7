import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, type ButtonProps } from './Button'

interface SheetActionsProps {
  action: ButtonProps
  cancelLabel?: string
  onCancel: () => void
}

/** Cancel beside a sheet's main action. They stack when their labels do not fit in one row. */
export function SheetActions({ action, cancelLabel, onCancel }: SheetActionsProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
        className="min-w-[45%] grow"
      />
      <Button {...action} className="min-w-[45%] max-w-full grow" />
    </View>
  )
}
