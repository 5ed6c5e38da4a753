import { join } from 'node:path'
import ts from 'typescript'

export const MODULE_DIRECTORY = join(__dirname, '../../modules/joiner')

/** Type names by field name, such as `number`, `string?` or `VideoSegment[]`. */
export type FieldTypes = Record<string, string>

export interface FunctionSignature {
  isAsync: boolean
  parameterTypes: string[]
}

/** What one language declares about the native joiner module. */
export interface BridgeApi {
  moduleName: string
  functions: Record<string, FunctionSignature>
  /** The sorted payload keys of each event. */
  events: Record<string, string[]>
  records: Record<string, FieldTypes>
}

/** Reads `nativeEncoder.ts`, and every record that its module's functions take or return. */
export function readTypeScriptApi(): BridgeApi {
  const path = join(MODULE_DIRECTORY, 'src/nativeEncoder.ts')
  const program = ts.createProgram([path], { strict: true, types: [], lib: ['lib.es2020.d.ts'] })
  const checker = program.getTypeChecker()
  const sourceFile = program.getSourceFile(path)!
  const records: BridgeApi['records'] = {}

  function registerType(type: ts.Type): string {
    const nonNullType = type.getNonNullableType()
    if (nonNullType !== type) return `${registerType(nonNullType)}?`
    if (checker.isArrayType(type)) return `${registerType(type.getNumberIndexType()!)}[]`
    const name = checker.typeToString(checker.getBaseTypeOfLiteralType(type))
    if (type.flags & ts.TypeFlags.Object) {
      const fields = type.getProperties()
      records[name] = Object.fromEntries(fields.map((field) => [field.name, registerSymbol(field)]))
    }
    return name
  }

  function registerSymbol(symbol: ts.Symbol): string {
    return registerType(checker.getTypeOfSymbol(symbol))
  }

  const functions: BridgeApi['functions'] = {}
  const moduleClass = sourceFile.statements.find(ts.isClassDeclaration)!
  for (const method of moduleClass.members.filter(ts.isMethodDeclaration)) {
    const signature = checker.getSignatureFromDeclaration(method)!
    const resultType = checker.getAwaitedType(signature.getReturnType())!
    registerType(resultType)
    functions[method.name.getText()] = {
      isAsync: resultType !== signature.getReturnType(),
      parameterTypes: signature.parameters.map(registerSymbol)
    }
  }

  const events: BridgeApi['events'] = {}
  const [eventsNode] = moduleClass.heritageClauses![0].types[0].typeArguments!
  for (const event of checker.getTypeFromTypeNode(eventsNode).getProperties()) {
    const [payload] = checker.getTypeOfSymbol(event).getCallSignatures()[0].parameters
    const payloadFields = checker.getTypeOfSymbol(payload).getProperties()
    events[event.name] = payloadFields.map((field) => field.name).sort()
  }

  const [, moduleName] = /requireNativeModule<\w+>\('(\w+)'\)/.exec(sourceFile.text)!
  return { moduleName, functions, events, records }
}
