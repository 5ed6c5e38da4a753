import { proxy, wrap } from 'comlink'
import type { Remote } from 'comlink'
import type { Encoder } from '../../modules/joiner/src/encoder.types'
import { throwIfAborted } from '../../modules/joiner/src/errors'
import { JoinError } from '../../src/services/joiner'
import type { EncoderWorker } from './encoder.worker'
import { unwrapResult } from './workerResult'
import type { WorkerResult } from './workerResult'

const WORKER_URL = '/generated/encoder.worker.js'

interface WorkerClient {
  remote: Remote<EncoderWorker>
  /** Unwraps the result of a call to `remote`, and rejects when the worker fails instead. */
  getResult<Value>(call: Promise<WorkerResult<Value>>): Promise<Value>
  terminate(): void
}

function startWorker(): WorkerClient {
  const worker = new Worker(WORKER_URL)
  const failure = new Promise<WorkerResult<never>>((resolve) => {
    worker.addEventListener('error', ({ message = `${WORKER_URL} did not load` }) =>
      resolve({ error: new JoinError('encoder_failed', message) })
    )
  })
  return {
    remote: wrap<EncoderWorker>(worker),
    getResult: async (call) => unwrapResult(await Promise.race([call, failure])),
    terminate: () => worker.terminate()
  }
}

/** The preview's encoder. Each render has its own worker, so it never delays a probe or thumbnail. */
export function createWebCodecsEncoder({
  addAppStateListener
}: Pick<Encoder, 'addAppStateListener'>): Encoder {
  const shared = startWorker()
  // Started in advance, so that a render does not wait for the script to load.
  let nextRenderWorker = startWorker()

  return {
    addAppStateListener,
    probe: (uri) => shared.getResult(shared.remote.probe(uri)),
    thumbnail: (plan) => shared.getResult(shared.remote.thumbnail(plan)),
    getSupportedFormat: (format) => shared.getResult(shared.remote.getSupportedFormat(format)),

    async render(plan, { signal, onProgress }) {
      throwIfAborted(signal)
      const worker = nextRenderWorker
      nextRenderWorker = startWorker()
      let isRunning = true
      const cancelRender = (): void => void worker.remote.cancel()
      // Progress travels on its own channel, so it can arrive after the result.
      const reportProgress = proxy((progress: number) => {
        if (isRunning) onProgress(progress)
      })
      signal.addEventListener('abort', cancelRender)
      try {
        await worker.getResult(worker.remote.render(plan, reportProgress))
        onProgress(1)
      } finally {
        isRunning = false
        signal.removeEventListener('abort', cancelRender)
        worker.terminate()
      }
    }
  }
}
