import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

import { transformSync } from '@babel/core'
import { buildSync } from 'esbuild'

import { generateFile } from '../media/fixtureCache'

const BINARY_PATHS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe'
}
const binaryPath = BINARY_PATHS[`${process.platform}-${process.arch}`]

/** hermes-engine-cli has no binary for Linux on Arm. */
export const isHermesAvailable = binaryPath !== undefined

/** The globals that React Native and Expo provide on a phone. The text codecs handle ASCII only. */
const RUNTIME_GLOBALS = `
  var performance = { now: Date.now };
  Symbol.asyncIterator = Symbol.for('Symbol.asyncIterator');
  function TextDecoder() {}
  TextDecoder.prototype.decode = (bytes) => String.fromCharCode(...bytes);
  function TextEncoder() {}
  TextEncoder.prototype.encode = (text) => Uint8Array.from(text, (char) => char.charCodeAt(0));
  ${fs.readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8')}
`

/** Bundles `entryPath` and lowers its syntax with the app's Babel preset. */
export function compileForHermes(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    target: 'es2020'
  })
  const result = transformSync(outputFiles[0].text, {
    filename: 'bundle.js',
    configFile: false,
    compact: true,
    presets: [
      ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]
    ]
  })
  return `${RUNTIME_GLOBALS}\n${result?.code}`
}

/** Runs `script` with `input` as the global `TEST_INPUT`, and returns what it prints. */
export function runOnHermes(script: string, input: unknown): string {
  const packageDirectory = path.dirname(require.resolve('hermes-engine-cli/package.json'))
  const prelude = `var TEST_INPUT = JSON.parse(${JSON.stringify(JSON.stringify(input))});`
  const scriptPath = generateFile(prelude + script, 'js')
  return execFileSync(path.join(packageDirectory, binaryPath), ['-w', scriptPath], {
    encoding: 'utf8'
  })
}
