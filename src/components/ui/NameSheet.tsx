import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import * as z from 'zod/mini'
import { nameSchema } from '@/lib/nameSchema'
import { FormTextField } from './FormTextField'
import { Sheet, type SheetProps } from './Sheet'
import { SheetActions } from './SheetActions'

const resolver = zodResolver(z.object({ name: nameSchema }))

interface NameFormProps {
  initialName: string
  submitLabel?: string
  /** Receives a valid, trimmed name. The caller closes the sheet, so a failed save keeps the text. */
  onSubmit: (name: string) => unknown
  onClose: () => void
}

function NameForm({ initialName, submitLabel, onSubmit, onClose }: NameFormProps): ReactNode {
  const { t } = useTranslation()
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { name: initialName },
  })

  function submitForm(): void {
    if (!formState.isSubmitting) void handleSubmit(({ name }) => onSubmit(name))()
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        autoFocus
        selectTextOnFocus
        label={t('common.name')}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <SheetActions
        action={{
          label: submitLabel ?? t('common.save'),
          onPress: submitForm,
          isLoading: formState.isSubmitting,
        }}
        onCancel={onClose}
      />
    </>
  )
}

type NameSheetProps = NameFormProps & Pick<SheetProps, 'isOpen' | 'title'>

export function NameSheet({ isOpen, title, ...formProps }: NameSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Sheet>
  )
}
