import { spawn } from 'node:child_process'
import path from 'node:path'
import { buildWorkers } from './buildWorkers'

const FORWARDED_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const

/** Starts the browser preview. `expoArguments` go to `expo start`, for example `--port 8090`. */
async function startPreview(expoArguments: string[]): Promise<void> {
  await buildWorkers()

  const projectRoot = path.join(__dirname, '..')
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', projectRoot, '--web', ...expoArguments],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } }
  )
  for (const signal of FORWARDED_SIGNALS) process.on(signal, () => expo.kill(signal))
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 1))
}

void startPreview(process.argv.slice(2))
