import { minutesToSeconds } from 'date-fns/minutesToSeconds'
import { secondsToMinutes } from 'date-fns/secondsToMinutes'

const TIMECODE_PATTERN = /^(\d+:){0,2}(\d+\.?\d*|\.\d+)$/
/** The comma, the Arabic comma and decimal separator, and the ideographic full stop. */
const DECIMAL_SEPARATOR_PATTERN = /[,\u060c\u066b\u3002]/g
/** Invisible characters that surround numbers copied from right-to-left text. */
const BIDI_CONTROL_PATTERN = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g

/** Arabic-Indic, Persian, Devanagari and Bengali: the digits that localised keypads produce. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6]

function formatSeconds(totalSeconds: number): string {
  const minutes = secondsToMinutes(totalSeconds)
  const seconds = totalSeconds - minutesToSeconds(minutes)
  return [minutes, seconds].map((value) => String(value).padStart(2, '0')).join(':')
}

/** `mm:ss`, rounded to the nearest second. Minutes grow past 59. */
export function formatDuration(durationMs: number): string {
  return formatSeconds(Math.round(durationMs / 1000))
}

/** `mm:ss.t`, rounded down so that the end of a clip never reads as later than the clip. */
export function formatTimecode(timeMs: number): string {
  return `${formatSeconds(Math.floor(timeMs / 1000))}.${Math.floor(timeMs / 100) % 10}`
}

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0)
  const zero = ZERO_CODE_POINTS.find((first) => codePoint >= first && codePoint <= first + 9)
  return zero === undefined ? character : String(codePoint - zero)
}

/**
 * Parses `s`, `m:s` or `h:m:s`, with an optional fraction after a point or comma, to milliseconds.
 * Returns null for other text, and when a field other than the first is 60 or more.
 */
export function parseTimecode(text: string): number | null {
  const normalized = text
    .normalize('NFKC')
    .replace(BIDI_CONTROL_PATTERN, '')
    .trim()
    .replace(/^:/, '0:')
    .replace(/\D/g, convertToAsciiDigit)
    .replace(DECIMAL_SEPARATOR_PATTERN, '.')
    .replace(/\s*([:.])\s*/g, '$1')
  if (!TIMECODE_PATTERN.test(normalized)) return null
  const fields = normalized.split(':').map(Number)
  if (fields.slice(1).some((field) => field >= 60)) return null
  const timeMs = Math.round(fields.reduce((total, field) => total * 60 + field) * 1000)
  return Number.isSafeInteger(timeMs) ? timeMs : null
}
