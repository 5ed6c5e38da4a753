import { remuxPackets } from '../../modules/joiner/src/copy/remux'
import type { Encoder } from '../../modules/joiner/src/encoder.types'
import { createPlanner } from '../../modules/joiner/src/planner'
import { verifyOutput } from '../../modules/joiner/src/verify'
import type { JoinRequest } from '../../src/services/joiner'

// Runs in the Hermes command-line shell, which has no file access: hermes.test.ts defines the inputs
// as a global, and the output is printed as JSON.

declare const TEST_INPUT: { request: JoinRequest; contents: Record<string, number[]> }
declare function print(text: string): void

const { request, contents } = TEST_INPUT
const outputUri = 'output.mp4'

const files = {
  openReader: async (uri: string) => ({
    sizeBytes: contents[uri].length,
    read: async (start: number, end: number) => Uint8Array.from(contents[uri].slice(start, end)),
    close: async () => {}
  }),
  async openWriter(uri: string) {
    contents[uri] = []
    return {
      write: async (position: number, bytes: Uint8Array) =>
        bytes.forEach((byte, index) => (contents[uri][position + index] = byte)),
      close: async () => {}
    }
  }
}

async function copyClips() {
  const plan = await createPlanner({} as Encoder, files).planJoin(request)
  const { videoCopy: video, audioCopy: audio, durationUs } = plan
  if (!video || !audio) throw new Error('the clips are not eligible for stream copy')
  const signal = { aborted: false } as AbortSignal
  await remuxPackets(files, { video, audio }, { outputUri, signal, onProgress: () => {} })
  const { durationMs } = await verifyOutput(files, outputUri, { ...plan.video.format, durationUs })
  return { durationMs, bytes: contents[outputUri] }
}

copyClips()
  .catch((error: Error) => ({ error: error.stack }))
  .then((result) => print(JSON.stringify(result)))
