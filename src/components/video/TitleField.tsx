import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { countCharacters } from '../../lib/text'
import { MAX_TITLE_LENGTH } from '../../library/model'
import { FormTextField } from '../ui/FormTextField'
import type { TitleForm } from './useTitleForm'

interface TitleFieldProps {
  control: Control<TitleForm>
  /** Shown instead of the character count. */
  statusText?: string | null
  onBlur?: () => void
}

export function TitleField({ control, statusText, onBlur }: TitleFieldProps): ReactElement {
  const title = useWatch({ control, name: 'title' })

  // No `maxLength`: it counts UTF-16 code units, and truncates pasted text without a message.
  return (
    <FormTextField
      control={control}
      name="title"
      label="Title"
      counter={statusText ?? `${countCharacters(title.trim())} / ${MAX_TITLE_LENGTH}`}
      autoComplete="off"
      enterKeyHint="done"
      onBlur={onBlur}
    />
  )
}
