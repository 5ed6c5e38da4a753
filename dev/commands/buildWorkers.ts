import path from 'node:path'
import { build } from 'esbuild'
import type { BuildOptions } from 'esbuild'

const DEV_DIRECTORY = path.join(__dirname, '..')

/** Expo serves this directory at the root of the origin. */
const PUBLIC_DIRECTORY = path.join(DEV_DIRECTORY, 'public')

export const WORKER_BUILD_OPTIONS = {
  absWorkingDir: DEV_DIRECTORY,
  entryPoints: {
    // A service worker controls only the pages at or below its own path.
    serviceWorker: 'files/serviceWorker.ts',
    'generated/files.worker': 'files/files.worker.ts',
    'generated/encoder.worker': 'encoder/encoder.worker.ts'
  },
  outdir: PUBLIC_DIRECTORY,
  bundle: true,
  target: 'es2024'
} satisfies BuildOptions

/** Writes the preview's workers, which run outside Metro's bundle, to `PUBLIC_DIRECTORY`. */
export async function buildWorkers(): Promise<void> {
  await build(WORKER_BUILD_OPTIONS)
}
