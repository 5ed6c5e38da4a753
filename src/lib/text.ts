/** Counts code points. A surrogate pair, a decomposed letter and a CRLF each count once. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC').replace(/\r\n/g, '\n')).length
}

/** `1 clip`, `2 clips`. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`
}

/** Decimal megabytes, as the phone's storage settings show them. A non-empty file is never 0. */
export function formatMegabytes(sizeBytes: number): string {
  if (sizeBytes === 0) return '0 MB'
  const megabytes = Math.max(0.1, sizeBytes / 1e6)
  return `${megabytes.toFixed(megabytes < 99.95 ? 1 : 0)} MB`
}
