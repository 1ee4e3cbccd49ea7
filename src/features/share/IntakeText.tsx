import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RowPreview } from '@/components/ui/RowPreview'
import { Section } from '@/components/ui/Section'
import { TextField } from '@/components/ui/TextField'
import type { RowContent } from '@/domain/row'
import type { TableRecord } from '@/domain/table'

/** Each keystroke lays out and parses the whole text, so a longer one would not keep up. */
const MAX_EDITABLE_LENGTH = 50_000

export interface IntakeContent {
  text: string
  rows: RowContent[]
}

interface IntakeTextProps {
  label: string
  content: IntakeContent
  /** Supplies the colors of the preview. */
  table?: TableRecord
  isEditing: boolean
  onEdit: () => void
  onChangeText: (text: string) => void
}

/** Shows the text as the rows that it will become, or in an editor. */
export function IntakeText({
  label,
  content,
  table,
  isEditing,
  onEdit,
  onChangeText,
}: IntakeTextProps): ReactNode {
  const { t } = useTranslation()

  if (isEditing) {
    return (
      <Section title={label}>
        <TextField
          autoFocus
          multiline
          isLabelHidden
          label={label}
          value={content.text}
          onChangeText={onChangeText}
          className="h-[136px] leading-6"
        />
      </Section>
    )
  }

  const isEditable = content.text.length <= MAX_EDITABLE_LENGTH
  const editAction = { label: t('share.editText'), onPress: onEdit }
  return (
    <Section title={label} footnote={isEditable ? undefined : t('share.tooLongToEdit')}>
      <RowPreview
        rows={content.rows}
        color={table?.color}
        categoryColors={table?.categoryColors}
        action={isEditable ? editAction : undefined}
      />
    </Section>
  )
}
