import { createHash, randomUUID } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { runFfmpeg } from './ffmpeg'

const CACHE_DIRECTORY = path.join(tmpdir(), 'reelknit-fixtures')

/** The final rename is atomic, so parallel test workers never see a partial file. */
function getCachedFile(
  key: string | Uint8Array,
  extension: string,
  write: (outputPath: string) => void
): string {
  const hash = createHash('sha256').update(key).digest('hex').slice(0, 16)
  const cachedPath = path.join(CACHE_DIRECTORY, `${hash}.${extension}`)
  if (!existsSync(cachedPath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true })
    const partialPath = path.join(CACHE_DIRECTORY, `${randomUUID()}.${extension}`)
    write(partialPath)
    renameSync(partialPath, cachedPath)
  }
  return cachedPath
}

/** Runs FFmpeg with `args` and an output path, and returns that path. Do not modify the file. */
export function generateWithFfmpeg(args: string[], extension: string): string {
  return getCachedFile(JSON.stringify(args), extension, (outputPath) =>
    runFfmpeg([...args, outputPath])
  )
}

/** Returns the path of a file that holds `contents`. Do not modify the file. */
export function generateFile(contents: string | Uint8Array, extension: string): string {
  return getCachedFile(contents, extension, (outputPath) => writeFileSync(outputPath, contents))
}

/** Returns the path of a copy of `sourcePath` whose bytes went through `edit`. */
export function editFile(sourcePath: string, edit: (bytes: Buffer) => Uint8Array): string {
  return generateFile(edit(readFileSync(sourcePath)), path.extname(sourcePath).slice(1))
}
