import type { TrimEdge } from './trimEdits'
import { createTrimForm, hasErrors, normalizeFields, setFieldText } from './trimForm'

const form = createTrimForm({ startMs: 1234, endMs: 200_033 }, 300_033)

describe('setFieldText', () => {
  test('keeps the exact milliseconds of the other field', () => {
    expect(setFieldText(form, 'startMs', '1:00').trim).toEqual({ startMs: 60_000, endMs: 200_033 })
  })

  test.each<[TrimEdge, string, string]>([
    ['startMs', '', 'Type a time like 1:05.5'],
    ['endMs', '1:75', 'Type a time like 1:05.5'],
    ['startMs', '4:00', 'End must be after start'],
    ['endMs', '1', 'End must be after start'],
    ['endMs', '1.7', 'Keep at least 0.5 seconds'],
    ['startMs', '6:00', 'The clip ends at 05:00.0'],
    ['endMs', '5:00.1', 'The clip ends at 05:00.0']
  ])('reports %s "%s" as "%s"', (edge, text, message) => {
    expect(setFieldText(form, edge, text).errors).toEqual({ [edge]: message })
  })

  test('keeps the last valid trim while a field is invalid', () => {
    expect(setFieldText(form, 'startMs', '4:00').trim).toBe(form.trim)
  })

  test('leaves an out-of-range error on its field when the other one is edited', () => {
    const edited = setFieldText(setFieldText(form, 'endMs', '9:00'), 'startMs', '5')
    expect(edited.errors).toEqual({ endMs: 'The clip ends at 05:00.0' })
  })

  test('accepts a late start once the end follows it', () => {
    const edited = setFieldText(setFieldText(form, 'startMs', '4:00'), 'endMs', '4:30')
    expect(hasErrors(edited)).toBe(false)
    expect(edited.trim).toEqual({ startMs: 240_000, endMs: 270_000 })
  })
})

describe('normalizeFields', () => {
  test('rewrites a valid entry without changing its value', () => {
    const { fields } = normalizeFields(setFieldText(form, 'startMs', '75,25'))
    expect(fields.startMs).toEqual({ text: '01:15.2', timeMs: 75_250 })
  })

  test('keeps an invalid entry as typed', () => {
    expect(normalizeFields(setFieldText(form, 'endMs', '9:00')).fields.endMs.text).toBe('9:00')
  })
})
