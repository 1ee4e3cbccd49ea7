import { useEffect, useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { parseRows } from '@/domain/parseRows'
import { IntakeForm } from './IntakeForm'
import { IntakeLoadingScreen } from './IntakeLoadingScreen'
import type { InputTable } from './listInputTables'
import { NothingToAddScreen } from './NothingToAddScreen'
import { setSharedText, useShareStore } from './shareStore'
import { useInputTables } from './useInputTables'

/** Mounts after the loading screen, which therefore stays visible while a long text is parsed. */
function ShareForm({ text, tables }: { text: string; tables: InputTable[] }): ReactNode {
  const { t } = useTranslation()
  const rows = useMemo(() => parseRows(text), [text])

  if (rows.length === 0) return <NothingToAddScreen message={t('share.noText.message')} />
  return (
    <IntakeForm
      textLabel={t('share.sharedText')}
      initialContent={{ text, rows }}
      parseText={parseRows}
      tables={tables}
      initialTable={tables.find((table) => table.isDefault)}
    />
  )
}

export function ShareScreen(): ReactNode {
  const { text, sequenceNumber } = useShareStore()
  const tables = useInputTables()

  // Otherwise a later link to this route would offer the same text again.
  useEffect(() => () => setSharedText(''), [])

  if (!tables) return <IntakeLoadingScreen />
  return <ShareForm key={sequenceNumber} text={text} tables={tables} />
}
