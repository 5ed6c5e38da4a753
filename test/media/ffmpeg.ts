import { execFileSync } from 'node:child_process'

const MAX_OUTPUT_BYTES = 2 ** 30

/** Returns stdout. A failure throws with stderr in the message. */
export function runFfmpeg(args: string[]): Buffer {
  return execFileSync('ffmpeg', ['-nostdin', '-v', 'error', '-y', ...args], {
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe'
  })
}

export function runFfprobe<Report>(args: string[]): Report {
  const json = execFileSync('ffprobe', ['-v', 'error', '-of', 'json', ...args], {
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
    encoding: 'utf8'
  })
  return JSON.parse(json)
}
