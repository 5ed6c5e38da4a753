import { z } from 'zod'

import { countCharacters } from '../lib/text'
import type { BuildConfig } from '../services/system'

export const MIN_MESSAGE_LENGTH = 10
export const MAX_MESSAGE_LENGTH = 1000
const MAX_CONTACT_LENGTH = 254
const SUBJECT = 'Reelknit feedback'

function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= minLength, `Write at least ${minLength} characters`)
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer`)
}

export const feedbackFormSchema = z.object({
  message: createTextSchema(MIN_MESSAGE_LENGTH, MAX_MESSAGE_LENGTH),
  contact: createTextSchema(0, MAX_CONTACT_LENGTH)
})

export type FeedbackForm = z.infer<typeof feedbackFormSchema>

function formatBody({ message, contact }: FeedbackForm, { appVersion }: BuildConfig): string {
  const contactLines = contact ? [`Contact: ${contact}`] : []
  return [message, '', ...contactLines, `Reelknit ${appVersion}`].join('\n')
}

function encodeMailField(text: string): string {
  // encodeURIComponent throws on an unpaired surrogate, and RFC 6068 requires CRLF line breaks.
  return encodeURIComponent(
    text.replace(/[\ud800-\udfff]/gu, '\ufffd').replace(/\r\n?|\n/g, '\r\n')
  )
}

export function createMailtoUrl(form: FeedbackForm, config: BuildConfig): string {
  const recipient = encodeMailField(config.feedbackEmail ?? '').replace('%40', '@')
  const body = encodeMailField(formatBody(form, config))
  return `mailto:${recipient}?subject=${encodeMailField(SUBJECT)}&body=${body}`
}

/** The share sheet has no recipient field, so the text itself names the address. */
export function formatSharedFeedback(form: FeedbackForm, config: BuildConfig): string {
  const heading = config.feedbackEmail ? `${SUBJECT} for ${config.feedbackEmail}` : SUBJECT
  return `${heading}\n\n${formatBody(form, config)}\n`
}
