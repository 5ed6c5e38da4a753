import { AudioSampleSink, VideoSampleSink } from 'mediabunny'
import type { InputAudioTrack, InputVideoTrack } from 'mediabunny'
import type {
  AudioTrackProbe,
  MediaProbe,
  VideoTrackProbe
} from '../../modules/joiner/src/encoder.types'
import type { SourceTrack } from './source/source'
import { withCachedSource } from './source/sourceCache'
import { createFrameTimeMapper } from './video/frameTime'

// Each probe decodes the start of its track, because a valid index can describe corrupt packets.

async function probeVideo(video: SourceTrack<InputVideoTrack>): Promise<VideoTrackProbe> {
  const { track, endUs } = video
  const isDecodable = await track.canDecode()
  if (isDecodable) {
    const toFrameTime = await createFrameTimeMapper(video)
    const sample = await new VideoSampleSink(track).getSample(toFrameTime(0))
    if (!sample) throw new Error('the first video frame does not decode')
    sample.close()
  }
  const [width, height] = await Promise.all([track.getDisplayWidth(), track.getDisplayHeight()])
  return { width, height, durationUs: endUs, isDecodable }
}

async function probeAudio({
  track,
  endUs
}: SourceTrack<InputAudioTrack>): Promise<AudioTrackProbe> {
  const isDecodable = await track.canDecode()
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
