import { AudioSampleSink } from 'mediabunny'
import type { InputAudioTrack, InputVideoTrack } from 'mediabunny'
import type {
  AudioTrackProbe,
  MediaProbe,
  VideoTrackProbe
} from '../../modules/joiner/src/encoder.types'
import { rotateSize } from '../../src/lib/geometry'
import type { Size } from '../../src/lib/geometry'
import type { SourceTrack } from './source/source'
import { withCachedSource } from './source/sourceCache'
import { decodeSampleAt } from './video/decode'
import { createFrameTimeMapper } from './video/frameTime'

/** Phones apply the pixel aspect ratio to the width. Mediabunny enlarges either edge. */
async function getDisplaySize(track: InputVideoTrack): Promise<Size> {
  const { num, den } = await track.getPixelAspectRatio()
  const codedWidth = await track.getCodedWidth()
  // The ratio comes from a rounded size, so the closest even width is the likeliest.
  const width = num === den ? codedWidth : 2 * Math.round((codedWidth * num) / den / 2)
  return rotateSize({ width, height: await track.getCodedHeight() }, await track.getRotation())
}

// Each probe decodes the start of its track, because a valid index can describe corrupt packets.

async function probeVideo(video: SourceTrack<InputVideoTrack>): Promise<VideoTrackProbe> {
  const { track, endUs, isDecodable } = video
  if (isDecodable) {
    const toFrameTime = await createFrameTimeMapper(video)
    const sample = await decodeSampleAt(track, toFrameTime(0))
    sample.close()
  }
  return { ...(await getDisplaySize(track)), durationUs: endUs, isDecodable }
}

async function probeAudio({
  track,
  endUs,
  isDecodable
}: SourceTrack<InputAudioTrack>): Promise<AudioTrackProbe> {
  if (isDecodable) {
    const sample = await new AudioSampleSink(track).getSample(await track.getFirstTimestamp())
    sample?.close()
  }
  return { durationUs: endUs, isDecodable }
}

export function probeMedia(uri: string): Promise<MediaProbe> {
  return withCachedSource(uri, async ({ video, audio }) => ({
    video: video && (await probeVideo(video)),
    audio: audio && (await probeAudio(audio))
  }))
}
