import { DiskFullError } from '../../../src/services/files'
import type { Device } from './launchApp'

/**
 * - `failure`: one operation rejects.
 * - `diskFull`: from one operation on, everything that allocates space rejects.
 * - `kill`: one operation stops partway, and neither it nor any later one ever settles.
 */
export type FaultKind = 'failure' | 'diskFull' | 'kill'

const FILE_OPERATIONS = [
  'getFileSize',
  'listDirectory',
  'createDirectory',
  'move',
  'delete',
  'readText',
  'writeText',
  'excludeFromBackup'
]
const RECORD_OPERATIONS = ['getItem', 'getItems', 'getAllKeys', 'setItem', 'removeItem']
const ALLOCATING_OPERATIONS = ['createDirectory', 'writeText', 'setItem']

export interface FaultyDevice extends Device {
  /** Injects `kind` at the operation that is `operationIndex` calls from now. */
  armFault(kind: FaultKind, operationIndex: number): void
  hasTriggered(): boolean
  /** Resolves when a `kill` fault triggers. */
  killed: Promise<void>
}

export function createFaultyDevice({ files, keyValue }: Device): FaultyDevice {
  let faultKind: FaultKind | null = null
  let remainingCount = Infinity
  let signalKill = () => {}
  const killed = new Promise<void>((resolve) => (signalKill = resolve))

  async function applyPartially(operation: string, [uri, text]: string[]) {
    if (operation === 'writeText') await files.writeText(uri, text.slice(0, text.length / 2))
    if (operation === 'delete') {
      const [firstEntry] = await files.listDirectory(uri)
      if (firstEntry) await files.delete(`${uri}/${firstEntry.name}`)
    }
  }

  function wrapOperations(service, operations: string[]) {
    const wrapped = { ...service }
    for (const operation of operations) {
      wrapped[operation] = async (...args) => {
        const isTriggering = remainingCount-- === 0
        const isActive = remainingCount < 0
        if (faultKind === 'failure' && isTriggering)
          throw new Error(`Injected ${operation} failure`)
        if (faultKind === 'diskFull' && isActive && ALLOCATING_OPERATIONS.includes(operation)) {
          throw new DiskFullError(`Injected full disk in ${operation}`)
        }
        if (faultKind === 'kill' && isActive) {
          if (isTriggering) await applyPartially(operation, args).finally(signalKill)
          return new Promise(() => {})
        }
        return service[operation](...args)
      }
    }
    return wrapped
  }

  return {
    files: wrapOperations(files, FILE_OPERATIONS),
    keyValue: wrapOperations(keyValue, RECORD_OPERATIONS),
    armFault(kind, operationIndex) {
      faultKind = kind
      remainingCount = operationIndex
    },
    hasTriggered: () => remainingCount < 0,
    killed
  }
}
