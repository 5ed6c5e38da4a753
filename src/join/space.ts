/** 1.2 MB per second of output. */
const NOMINAL_BYTES_PER_MS = 1200

/** The free space below which Join warns. Copied video can exceed the nominal bitrate. */
export function getRequiredBytes(totalMs: number, estimatedSizeBytes: number): number {
  return 2 * Math.max(totalMs * NOMINAL_BYTES_PER_MS, estimatedSizeBytes)
}
