import { registerAacEncoder } from '@mediabunny/aac-encoder'
import { registerAc3Decoder } from '@mediabunny/ac3'
import { expose } from 'comlink'
import { registerDecoder } from 'mediabunny'
import type { ThumbnailPlan } from '../../modules/joiner/src/encoder.types'
import { writeMp4 } from '../../modules/joiner/src/media/output'
import type { RenderPlan, VideoFormat } from '../../modules/joiner/src/plan.types'
import { JoinError } from '../../src/services/joiner'
import { deleteEntry } from '../files/entries'
import { openWriter } from '../files/randomAccess'
import { TimestampedDecoder } from './audio/timestampedDecoder'
import { probeMedia } from './probe'
import { writeThumbnail } from './thumbnail'
import { getSupportedFormat } from './video/h264'
import { wrapResult } from './workerResult'
import { writeTracks } from './writeTracks'

registerAacEncoder()
registerAc3Decoder()
registerDecoder(TimestampedDecoder)

const cancellation = Promise.withResolvers<never>()

/** A failure or cancel only deletes the output. Terminating the worker stops its codecs. */
async function render(plan: RenderPlan, onProgress: (progress: number) => void): Promise<void> {
  const writer = await openWriter(plan.outputUri)
  try {
    await Promise.race([
      cancellation.promise,
      writeMp4({ openWriter: async () => writer }, plan.outputUri, (output) =>
        writeTracks(output, plan, onProgress)
      )
    ])
  } catch (error) {
    await writer.close()
    await deleteEntry(plan.outputUri)
    throw error
  }
}

/** A worker runs either one render or any number of the other calls. */
const encoderWorker = {
  probe: (uri: string) => wrapResult(probeMedia(uri)),
  thumbnail: (plan: ThumbnailPlan) => wrapResult(writeThumbnail(plan)),
  getSupportedFormat: (format: VideoFormat) => ({ value: getSupportedFormat(format) }),
  render: (plan: RenderPlan, onProgress: (progress: number) => void) =>
    wrapResult(render(plan, onProgress)),
  cancel: () => cancellation.reject(new JoinError('cancelled', 'signal was aborted'))
}

export type EncoderWorker = typeof encoderWorker

expose(encoderWorker)
