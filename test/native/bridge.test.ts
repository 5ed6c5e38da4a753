import { JOIN_ERROR_CODES } from '../../src/services/joiner'
import { listCaptures, parseFields, parseNativeApi, readSources } from './nativeApi'
import { readTypeScriptApi } from './typeScriptApi'

/** An encoder reports bad music as a source error, which TypeScript turns into `audio_unsupported`. */
const ENCODER_ERROR_CODES = JOIN_ERROR_CODES.filter((code) => code !== 'audio_unsupported').sort()

const expectedApi = readTypeScriptApi()

describe.each([
  { language: 'Swift', directory: 'ios', extension: '.swift', int64Type: 'Int' },
  { language: 'Kotlin', directory: 'android/src/main', extension: '.kt', int64Type: 'Long' }
])('$language', ({ directory, extension, int64Type }) => {
  const source = readSources(directory, extension)
  const api = parseNativeApi(source)

  function listFieldTypes(namePattern: RegExp) {
    const fields = parseFields(source).filter((field) => namePattern.test(field.name))
    return [...new Set(fields.map((field) => field.nativeType))]
  }

  test('has the module name that TypeScript requires', () => {
    expect(api.moduleName).toBe(expectedApi.moduleName)
  })

  test('has the functions and parameter types that TypeScript declares', () => {
    expect(api.functions).toEqual(expectedApi.functions)
  })

  test('sends the events and payload keys that TypeScript declares', () => {
    expect(api.events).toEqual(expectedApi.events)
  })

  test('has the record fields, types and nullability that TypeScript declares', () => {
    expect(api.records).toEqual(expectedApi.records)
  })

  test('stores microseconds in 64 bits, because 32 overflow after 35 minutes', () => {
    expect(listFieldTypes(/Us$/)).toEqual([int64Type])
  })

  test('stores gains as floating point', () => {
    expect(listFieldTypes(/gain$/i)).toEqual(['Double'])
  })

  test('has the error codes that TypeScript declares', () => {
    const exceptionSource = readSources(directory, `JoinerException${extension}`)

    const errorCodes = listCaptures(exceptionSource, /^ +(?:case \w+ = |[A-Z_]+\()"(\w+)"/gm)

    expect(errorCodes.sort()).toEqual(ENCODER_ERROR_CODES)
  })
})
