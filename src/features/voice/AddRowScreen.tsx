import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import * as z from 'zod/mini'
import { Notice } from '@/components/ui/Notice'
import { MAX_NAME_LENGTH } from '@/domain/limits'
import { toSingleLine, truncateText } from '@/domain/text'
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen'
import { IntakeForm } from '@/features/share/IntakeForm'
import { IntakeLoadingScreen } from '@/features/share/IntakeLoadingScreen'
import { NothingToAddScreen } from '@/features/share/NothingToAddScreen'
import { useInputTables } from '@/features/share/useInputTables'
import { findRequestedTables } from './findRequestedTables'
import { parseSpokenText } from './parseSpokenText'

const paramsSchema = z.object({ table: z.optional(z.string()), text: z.optional(z.string()) })

/** The target of the Android assistant's link. Any app can open a link, so it only writes on a tap. */
export function AddRowScreen(): ReactNode {
  const { t } = useTranslation()
  const params = paramsSchema.safeParse(useLocalSearchParams())
  const tables = useInputTables()
  if (!params.success) return <NotFoundScreen />

  const { table = '', text = '' } = params.data
  const rows = parseSpokenText(text)
  if (rows.length === 0) return <NothingToAddScreen message={t('voice.noText.message')} />
  if (!tables) return <IntakeLoadingScreen />

  const tableName = truncateText(toSingleLine(table), MAX_NAME_LENGTH)
  const matches = findRequestedTables(tables, tableName)
  const isAmbiguous = matches.length > 1
  const noticeKey = isAmbiguous ? 'voice.ambiguousTable' : 'voice.tableNotFound'
  const notice = (
    <Notice
      variant={isAmbiguous ? 'info' : 'warning'}
      title={t(`${noticeKey}.title`)}
      message={t(`${noticeKey}.message`, { tableName })}
    />
  )

  return (
    <IntakeForm
      key={`${tableName}\n${text}`}
      textLabel={t('voice.newRow')}
      initialContent={{ text, rows }}
      parseText={parseSpokenText}
      tables={isAmbiguous ? matches : tables}
      initialTable={isAmbiguous ? undefined : matches[0]}
      initialTableName={matches.length === 0 ? tableName : ''}
      selectionNotice={matches.length !== 1 && notice}
    />
  )
}
