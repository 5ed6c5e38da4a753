// Swift and Kotlin declare an Expo module in nearly the same syntax, so both share these patterns.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { type BridgeApi, type FieldTypes, MODULE_DIRECTORY } from './typeScriptApi'

/** `AsyncFunction("probe") { (uri: String)` or `AsyncFunction("probe") Coroutine { uri: String ->` */
const FUNCTION_PATTERN = /\b(Async)?Function\("(\w+)"\)(?: Coroutine)? \{([^)>]*)/g
/** `sendEvent("onProgress", ["jobId": jobId])` or `sendEvent("onProgress", mapOf("jobId" to jobId))` */
const SEND_EVENT_PATTERN = /sendEvent\(\s*"(\w+)",([^)]*)/g
/** `struct FrameRect: Record { … }` */
const SWIFT_RECORD_PATTERN = /struct (\w+): Record \{([^}]*)\}/g
/** `class FrameRect( … ) : Record` */
const KOTLIN_RECORD_PATTERN = /class (\w+)\(\n((?: .*\n)+)\) : Record/g
const FIELD_PATTERN = /@Field\s+va[lr] (\w+): ([\w<>[\]?]+)/g

const TYPESCRIPT_TYPES: Record<string, string> = {
  Bool: 'boolean',
  Boolean: 'boolean',
  Double: 'number',
  Int: 'number',
  Long: 'number',
  String: 'string'
}

function toTypeScriptType(nativeType: string): string {
  return nativeType
    .replace(/\[(\w+)\]|List<(\w+)>/, '$1$2[]')
    .replace(/\w+/, (name) => TYPESCRIPT_TYPES[name] ?? name)
}

/** The first capture group of every match. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture)
}

/** Concatenates the files under `sourceDirectory` whose paths end in `suffix`. */
export function readSources(sourceDirectory: string, suffix: string): string {
  const directory = join(MODULE_DIRECTORY, sourceDirectory)
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(suffix))
    .map((path) => readFileSync(join(directory, path), 'utf8'))
    .join('\n')
}

export function parseFields(source: string): { name: string; nativeType: string }[] {
  return [...source.matchAll(FIELD_PATTERN)].map(([, name, nativeType]) => ({ name, nativeType }))
}

function parseFunctions(source: string): BridgeApi['functions'] {
  const functions: BridgeApi['functions'] = {}
  for (const [, asyncPrefix, name, parameters] of source.matchAll(FUNCTION_PATTERN)) {
    functions[name] = {
      isAsync: asyncPrefix !== undefined,
      parameterTypes: listCaptures(parameters, /: ([\w?]+)/g).map(toTypeScriptType)
    }
  }
  return functions
}

function parseEvents(source: string): BridgeApi['events'] {
  const [declaration] = listCaptures(source, /\bEvents\(([^)]*)/g)
  const events: BridgeApi['events'] = {}
  for (const [, name, payload] of source.matchAll(SEND_EVENT_PATTERN)) {
    if (!declaration.includes(`"${name}"`))
      throw new Error(`Event ${name} is sent but not declared`)
    const payloadKeys = [...(events[name] ?? []), ...listCaptures(payload, /"(\w+)"/g)]
    events[name] = [...new Set(payloadKeys)].sort()
  }
  return events
}

function parseRecords(source: string): BridgeApi['records'] {
  const records: Record<string, FieldTypes> = {}
  const matches = [
    ...source.matchAll(SWIFT_RECORD_PATTERN),
    ...source.matchAll(KOTLIN_RECORD_PATTERN)
  ]
  for (const [, recordName, body] of matches) {
    records[recordName] = Object.fromEntries(
      parseFields(body).map(({ name, nativeType }) => [name, toTypeScriptType(nativeType)])
    )
  }
  return records
}

export function parseNativeApi(source: string): BridgeApi {
  return {
    moduleName: listCaptures(source, /\bName\("(\w+)"\)/g)[0],
    functions: parseFunctions(source),
    events: parseEvents(source),
    records: parseRecords(source)
  }
}
