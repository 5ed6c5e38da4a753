import { createJoiner } from '../../modules/joiner/src/createJoiner'
import type { FileService } from '../../src/services/files'
import { JoinError } from '../../src/services/joiner'
import type { Joiner, JoinRequest } from '../../src/services/joiner'
import { createWebCodecsEncoder } from '../encoder/webCodecsEncoder'
import { createBrowserFiles } from '../files/browserFiles'
import { readFile, writeFile } from '../files/opfs'
import type { Job, JobResult } from './job'
import { createJobRequest } from './jobRequest'
import type { InputUris } from './jobRequest'
import { observeEncoder } from './observedEncoder'
import type { ObservedEncoder } from './observedEncoder'

/** The preview's services in a page without the app. */
export interface HarnessApi {
  files: FileService
  encoder: ObservedEncoder
  joiner: Joiner
  readFile: typeof readFile
  writeFile: typeof writeFile
  createRequest(job: Job, uris: InputUris): Promise<JoinRequest>
  /** Rejects when the app would not let a user join `job`. */
  runJob(job: Job, uris: InputUris, outputUri: string): Promise<JobResult>
}

declare global {
  interface Window {
    createHarnessApi(): Promise<HarnessApi>
  }
}

window.createHarnessApi = async () => {
  const files = await createBrowserFiles()
  const encoder = observeEncoder(createWebCodecsEncoder({ addAppStateListener: () => () => {} }))
  const joiner = createJoiner({ encoder, files })
  const createRequest: HarnessApi['createRequest'] = (job, uris) =>
    createJobRequest(joiner, job, uris)

  async function runJob(job: Job, uris: InputUris, outputUri: string): Promise<JobResult> {
    try {
      const request = await createRequest(job, uris)
      if (job.prepared) {
        joiner.setExpectedRequest(request)
        await encoder.waitUntilIdle()
      }
      const { signal } = new AbortController()
      const startedAt = performance.now()
      await joiner.join(request, { outputUri, signal, onProgress: () => {} })
      return { joinMs: Math.round(performance.now() - startedAt) }
    } catch (error) {
      if (!(error instanceof JoinError)) throw error
      const sourcePath = Object.keys(uris).find((path) => uris[path] === error.sourceUri)
      const message = sourcePath ? `${sourcePath}: ${error.message}` : error.message
      return { errorCode: error.errorCode, message }
    } finally {
      joiner.setExpectedRequest(null)
    }
  }

  return { files, encoder, joiner, readFile, writeFile, createRequest, runJob }
}
