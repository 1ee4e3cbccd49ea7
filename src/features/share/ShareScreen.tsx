import { useEffect, useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { parseRows } from '@/domain/parseRows'
import { IntakeForm } from './IntakeForm'
import { NothingToAddScreen } from './NothingToAddScreen'
import { setSharedText, useShareStore } from './shareStore'
import { useInputTables } from './useInputTables'

export function ShareScreen(): ReactNode {
  const { t } = useTranslation()
  const { text, sequenceNumber } = useShareStore()
  const rows = useMemo(() => parseRows(text), [text])
  const tables = useInputTables()

  // Otherwise a later link to this route would offer the same text again.
  useEffect(() => () => setSharedText(''), [])

  if (rows.length === 0) return <NothingToAddScreen message={t('share.noText.message')} />
  if (!tables) return null
  return (
    <IntakeForm
      key={sequenceNumber}
      textLabel={t('share.sharedText')}
      initialContent={{ text, rows }}
      parseText={parseRows}
      tables={tables}
      initialTable={tables.find((table) => table.isDefault)}
    />
  )
}
