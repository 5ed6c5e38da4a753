import { EncodedPacketSink } from 'mediabunny'
import type { InputVideoTrack } from 'mediabunny'
import type { ThumbnailPlan } from '../../modules/joiner/src/encoder.types'
import { deleteEntry } from '../files/entries'
import { writeFile } from '../files/opfs'
import { getDecodableVideo } from './source/source'
import type { Source, SourceTrack } from './source/source'
import { withCachedSource } from './source/sourceCache'
import { createCanvasContext } from './video/canvas'
import { decodeSampleAt } from './video/decode'
import { createFrameTimeMapper } from './video/frameTime'

const JPEG_QUALITY = 0.85

/** The closest keyframe within the tolerance, which decodes on its own, or else the exact frame. */
async function selectFrameTime(
  video: SourceTrack<InputVideoTrack>,
  { timeUs, toleranceUs }: ThumbnailPlan
): Promise<number> {
  const toFrameTime = await createFrameTimeMapper(video)
  const exactTime = toFrameTime(timeUs)
  // Between two edits lie hidden frames, which a nearby keyframe could be one of.
  if (video.spans.length > 1) return exactTime

  const packets = new EncodedPacketSink(video.track)
  const previous = await packets.getKeyPacket(exactTime, { metadataOnly: true })
  const next = previous && (await packets.getNextKeyPacket(previous, { metadataOnly: true }))
  const [minTime, maxTime] = [timeUs - toleranceUs, timeUs + toleranceUs].map(toFrameTime)
  const keyframeTimes = [previous, next]
    .flatMap((packet) => packet?.timestamp ?? [])
    .filter((time) => time >= minTime && time <= maxTime)
    .sort((first, second) => Math.abs(first - exactTime) - Math.abs(second - exactTime))
  return keyframeTimes[0] ?? exactTime
}

async function renderJpeg(source: Source, plan: ThumbnailPlan): Promise<Blob> {
  const video = getDecodableVideo(source)
  const frameTime = await selectFrameTime(video, plan)
  using sample = await decodeSampleAt(video.track, frameTime)

  const { displayWidth, displayHeight } = sample
  const scale = Math.min(1, plan.maxEdge / Math.max(displayWidth, displayHeight))
  const context = createCanvasContext({
    width: Math.max(1, Math.round(displayWidth * scale)),
    height: Math.max(1, Math.round(displayHeight * scale))
  })
  sample.drawWithFit(context, { fit: 'fill' })
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
}

export async function writeThumbnail(plan: ThumbnailPlan): Promise<void> {
  const jpeg = await withCachedSource(plan.uri, (source) => renderJpeg(source, plan))
  try {
    await writeFile(plan.outputUri, jpeg)
  } catch (error) {
    await deleteEntry(plan.outputUri)
    throw error
  }
}
