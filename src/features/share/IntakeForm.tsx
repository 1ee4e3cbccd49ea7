import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FormScreen } from '@/components/ui/FormScreen'
import { NameSheet } from '@/components/ui/NameSheet'
import { Notice } from '@/components/ui/Notice'
import { SectionLabel } from '@/components/ui/Section'
import { useAndroidBack } from '@/components/ui/useAndroidBack'
import { useDiscardGuard } from '@/components/ui/useDiscardGuard'
import { MAX_ROW_COUNT } from '@/domain/limits'
import type { RowContent } from '@/domain/row'
import { TablePicker } from '@/features/settings/TablePicker'
import { AddRowsButton } from './AddRowsButton'
import { IntakeText, type IntakeContent } from './IntakeText'
import { LimitNotices } from './LimitNotices'
import type { InputTable } from './listInputTables'
import { useSubmitRows } from './useSubmitRows'

interface IntakeFormProps {
  textLabel: string
  initialContent: IntakeContent
  parseText: (text: string) => RowContent[]
  tables: InputTable[]
  initialTable?: InputTable
  /** The name that the "New table" sheet proposes. */
  initialTableName?: string
  /** Explains why no table is selected. It disappears once one is. */
  selectionNotice?: ReactNode
}

/** Confirms text from outside the app: a preview of its rows, a table picker and one button. */
export function IntakeForm({
  textLabel,
  initialContent,
  parseText,
  tables,
  initialTable,
  initialTableName = '',
  selectionNotice,
}: IntakeFormProps): ReactNode {
  const { t } = useTranslation()
  const [content, setContent] = useState(initialContent)
  const [tableId, setTableId] = useState(initialTable?.id ?? null)
  const [newTableName, setNewTableName] = useState(initialTableName)
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false)
  const [isEditing, setIsEditing] = useState(false)
  const { discardSheet, disableGuard, isLeaving } = useDiscardGuard(
    content.text !== initialContent.text,
  )
  const { submitRows, isSubmitting } = useSubmitRows(content.rows, disableGuard)
  const table = tables.find(({ id }) => id === tableId)
  const hasTables = tables.length > 0
  const openNameSheet = (): void => setIsNameSheetOpen(true)
  const closeEditor = (): void => setIsEditing(false)
  useAndroidBack(closeEditor, isEditing)

  function submitToNewTable(name: string): void {
    setNewTableName(name)
    setIsNameSheetOpen(false)
    submitRows({ name })
  }

  const header = (
    <View className="gap-3">
      <IntakeText
        label={textLabel}
        content={content}
        table={table}
        isEditing={isEditing}
        onEdit={() => setIsEditing(true)}
        onChangeText={(text) => setContent({ text, rows: parseText(text) })}
      />
      <LimitNotices
        rows={content.rows}
        remainingRowCount={table?.remainingRowCount ?? MAX_ROW_COUNT}
      />
      {hasTables && !table && selectionNotice}
      {!hasTables && (
        <Notice title={t('share.noTables.title')} message={t('share.noTables.message')} />
      )}
      <SectionLabel title={t('share.table')} className="pt-2" />
    </View>
  )
  const footer = (
    <AddRowsButton
      rowCount={content.rows.length}
      table={table}
      hasTables={hasTables}
      isLoading={isSubmitting || isLeaving}
      onPress={() => (table ? submitRows(table) : openNameSheet())}
    />
  )

  return (
    <FormScreen
      title={t('share.title')}
      isScrollable={false}
      action={isEditing ? { label: t('common.done'), onPress: closeEditor } : undefined}
      footer={footer}
    >
      <TablePicker
        header={header}
        tables={tables}
        selectedTableId={tableId}
        defaultTableId={tables.find(({ isDefault }) => isDefault)?.id}
        onSelect={setTableId}
        onCreateTable={content.rows.length > 0 ? openNameSheet : undefined}
      />
      <NameSheet
        isOpen={isNameSheetOpen}
        title={t('tables.newTable')}
        initialName={newTableName}
        submitLabel={t('share.createAndAdd')}
        onSubmit={submitToNewTable}
        onClose={() => setIsNameSheetOpen(false)}
      />
      {discardSheet}
    </FormScreen>
  )
}
