import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'
import { Notice } from '@/components/ui/Notice'
import { shortenForMessage } from '../shortenForMessage'
import { useGrid } from '../state/useGrid'
import { discardUnsavedText, retryUnsavedText, useUnsavedTextStore } from './unsavedTextStore'

export function UnsavedTextNotice(): ReactNode {
  const { t } = useTranslation()
  const { tableId } = useGrid()
  const [firstWrite, ...otherWrites] = useUnsavedTextStore(
    useShallow(({ writes }) => writes.filter((write) => write.tableId === tableId)),
  )
  if (!firstWrite) return null

  const text = shortenForMessage(firstWrite.text)
  return (
    <Notice
      variant="error"
      className="mx-4 mb-2"
      message={t('grid.unsavedText', { text, count: otherWrites.length })}
      actions={[
        { label: t('common.retry'), onPress: () => retryUnsavedText(tableId) },
        {
          label: t('grid.discard'),
          onPress: () => discardUnsavedText((write) => write.tableId === tableId),
        },
      ]}
    />
  )
}
