import { formatTimecode, parseTimecode } from '../lib/time'
import { createTrimSchema, type Trim } from './rules'
import type { TrimEdge } from './trimEdits'

const FORMAT_ERROR = 'Type a time like 1:05.5'

interface TimeField {
  text: string
  /** Null when `text` is not a time. May be more exact than `text`, which shows tenths. */
  timeMs: number | null
}

export type TrimErrors = Partial<Record<TrimEdge, string>>

export interface TrimForm {
  durationMs: number
  fields: Record<TrimEdge, TimeField>
  errors: TrimErrors
  /** The most recent valid value of the fields. */
  trim: Trim
}

function createField(timeMs: number): TimeField {
  return { text: formatTimecode(timeMs), timeMs }
}

export function createTrimForm({ startMs, endMs }: Trim, durationMs: number): TrimForm {
  const fields = { startMs: createField(startMs), endMs: createField(endMs) }
  return { durationMs, fields, errors: {}, trim: { startMs, endMs } }
}

export function hasErrors({ errors }: TrimForm): boolean {
  return Boolean(errors.startMs ?? errors.endMs)
}

function validateFields(form: TrimForm, editedEdge: TrimEdge): TrimForm {
  const startMs = form.fields.startMs.timeMs
  const endMs = form.fields.endMs.timeMs
  if (startMs === null || endMs === null) {
    const errors = {
      startMs: startMs === null ? FORMAT_ERROR : undefined,
      endMs: endMs === null ? FORMAT_ERROR : undefined
    }
    return { ...form, errors }
  }

  const trim = { startMs, endMs }
  const issue = createTrimSchema(form.durationMs).safeParse(trim).error?.issues[0]
  if (!issue) return { ...form, errors: {}, trim }
  // An error that involves both fields is shown at the edited one; the keyboard may cover the other.
  const issueEdge = issue.path[0] as TrimEdge
  const errorEdge = trim[issueEdge] > form.durationMs ? issueEdge : editedEdge
  return { ...form, errors: { [errorEdge]: issue.message } }
}

export function setFieldText(form: TrimForm, edge: TrimEdge, text: string): TrimForm {
  const fields = { ...form.fields, [edge]: { text, timeMs: parseTimecode(text) } }
  return validateFields({ ...form, fields }, edge)
}

/** Rewrites valid entries as `mm:ss.t`. A form with errors keeps the text as it was typed. */
export function normalizeFields(form: TrimForm): TrimForm {
  return hasErrors(form) ? form : createTrimForm(form.trim, form.durationMs)
}
