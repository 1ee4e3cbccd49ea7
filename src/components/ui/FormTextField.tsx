import type { ComponentProps, ReactNode } from 'react'
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form'
import { TextField } from './TextField'

interface FormTextFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>
  name: FieldPathByValue<Values, string>
}

/** A `TextField` that shows and changes the form value `name`, with its validation error. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
        />
      )}
    />
  )
}
