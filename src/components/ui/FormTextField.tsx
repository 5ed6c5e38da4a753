import type { ComponentProps, ReactElement } from 'react'
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form'
import { TextField } from './TextField'

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'error' | 'onChangeText' | 'ref'
> {
  control: Control<Values>
  name: FieldPathByValue<Values, string>
}

/** A `TextField` whose value and error belong to a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  onBlur,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={(event) => {
            field.onBlur()
            onBlur?.(event)
          }}
          {...props}
        />
      )}
    />
  )
}
