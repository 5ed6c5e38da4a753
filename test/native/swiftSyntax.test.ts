import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

// This checks syntax only. Checking names and types requires a build with Xcode.

const SOURCE_DIRECTORY = path.join(__dirname, '../../modules/joiner/ios')

const sourcePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((sourcePath) => sourcePath.endsWith('.swift'))
  .sort()

registerDynamicLanguage({ swift })

function readSource(sourcePath: string): string {
  return readFileSync(path.join(SOURCE_DIRECTORY, sourcePath), 'utf8')
}

/** The parser recovers from a syntax error by adding an ERROR node or a zero-width leaf. */
function listNodeErrors(node: SgNode): string[] {
  const lineNumber = node.range().start.line + 1
  if (node.kind() === 'ERROR') return [`line ${lineNumber}: unexpected ${node.text()}`]
  if (node.isLeaf() && node.text() === '') return [`line ${lineNumber}: missing ${node.kind()}`]
  return node.children().flatMap(listNodeErrors)
}

function listSyntaxErrors(source: string): string[] {
  return listNodeErrors(parse('swift', source).root())
}

describe('the Swift sources', () => {
  it('include the module definition', () => {
    expect(sourcePaths).toContain('JoinerModule.swift')
  })

  it.each(sourcePaths)('have no syntax error in %s', (sourcePath) => {
    expect(listSyntaxErrors(readSource(sourcePath))).toEqual([])
  })
})

describe('the syntax check', () => {
  it.each([
    ['a missing parenthesis', 'Name("ReelknitJoiner")', 'Name("ReelknitJoiner"'],
    ['an unterminated string', 'Name("ReelknitJoiner")', 'Name("ReelknitJoiner)'],
    ['an unbalanced brace', 'OnDestroy {', 'OnDestroy'],
    ['a missing return type', '-> ModuleDefinition', '->']
  ])('rejects %s planted in the module definition', (_description, original, replacement) => {
    const source = readSource('JoinerModule.swift').replace(original, replacement)

    expect(listSyntaxErrors(source)).not.toEqual([])
  })
})
