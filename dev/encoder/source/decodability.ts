import type { InputTrack } from 'mediabunny'
import { toBytes, toHex } from '../../../modules/joiner/src/copy/bytes'
import { listChildBoxes } from '../../../modules/joiner/src/media/boxes'
import type { TrackBoxes } from '../../../modules/joiner/src/media/trackBoxes'

/** The fields of a video sample description that precede its child boxes. */
const VISUAL_SAMPLE_ENTRY_BYTES = 78
const AVC_444_CODEC_PATTERN = /^avc\d\.f4/

/** Mediabunny decodes every packet with one configuration, which garbles the other packets. */
function hasSeveralAvcConfigurations(boxes: TrackBoxes | null): boolean {
  const configurations = (boxes?.sampleDescriptions ?? [])
    .flatMap((description) => listChildBoxes(description, VISUAL_SAMPLE_ENTRY_BYTES))
    .filter((box) => box.type === 'avcC')
  return new Set(configurations.map((box) => toHex(toBytes(box.body)))).size > 1
}

/** Chromium reports the planes of RGB H.264 as YUV, which gives wrong colors. */
async function isRgbAvc(track: InputTrack): Promise<boolean> {
  const config = track.isVideoTrack() ? await track.getDecoderConfig() : null
  return config?.colorSpace?.matrix === 'rgb' && AVC_444_CODEC_PATTERN.test(config.codec)
}

export async function canDecodeCorrectly(
  track: InputTrack,
  boxes: TrackBoxes | null
): Promise<boolean> {
  return (
    (await track.canDecode()) && !hasSeveralAvcConfigurations(boxes) && !(await isRgbAvc(track))
  )
}
