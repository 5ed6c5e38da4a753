import { JoinError, toJoinError } from '../../src/services/joiner'
import { isQuotaError } from '../files/opfs'

/** An error thrown across a worker boundary loses its class and fields, so it travels as data. */
export type WorkerResult<Value> =
  { value: Value } | { error: Pick<JoinError, 'errorCode' | 'message' | 'sourceUri'> }

export async function wrapResult<Value>(task: Promise<Value>): Promise<WorkerResult<Value>> {
  try {
    return { value: await task }
  } catch (error) {
    const defaultCode = isQuotaError(error) ? 'no_space' : 'encoder_failed'
    const { errorCode, message, sourceUri } = toJoinError(error, defaultCode)
    return { error: { errorCode, message, sourceUri } }
  }
}

export function unwrapResult<Value>(result: WorkerResult<Value>): Value {
  if ('value' in result) return result.value
  throw new JoinError(result.error.errorCode, result.error.message, result.error.sourceUri)
}
