import { EncodedPacketSink, VideoSample } from 'mediabunny'
import type { EncodedPacket, InputVideoTrack } from 'mediabunny'
import { toDataView } from '../../../modules/joiner/src/media/boxes'

// Some Android muxers store several H.264 NAL units behind one length field, separated by Annex B
// start codes. Phones play such files. Chromium and Mediabunny's sinks find no keyframe in them.

/** The size of both a length field and a start code. */
const PREFIX_BYTES = 4
const START_CODE = 0x00000001

/** Replaces each embedded start code by a length field. */
function repairPacket(packet: EncodedPacket): EncodedPacket {
  const data = packet.data.slice()
  const view = toDataView(data)
  let prefixOffset = 0
  while (prefixOffset + PREFIX_BYTES <= data.length) {
    const end = Math.min(data.length, prefixOffset + PREFIX_BYTES + view.getUint32(prefixOffset))
    for (let offset = prefixOffset + PREFIX_BYTES; offset + PREFIX_BYTES < end; offset++) {
      if (view.getUint32(offset) !== START_CODE) continue
      view.setUint32(prefixOffset, offset - prefixOffset - PREFIX_BYTES)
      prefixOffset = offset
    }
    view.setUint32(prefixOffset, end - prefixOffset - PREFIX_BYTES)
    prefixOffset = end
  }
  return packet.clone({ data })
}

export async function hasEmbeddedStartCodes(track: InputVideoTrack): Promise<boolean> {
  if ((await track.getCodec()) !== 'avc') return false
  const keyframe = await new EncodedPacketSink(track).getFirstKeyPacket()
  if (!keyframe || (await track.determinePacketType(keyframe)) === 'key') return false
  return (await track.determinePacketType(repairPacket(keyframe))) === 'key'
}

/** Yields the samples from the keyframe at or before `startTime`, in seconds. */
export async function* decodeRepairedSamples(
  track: InputVideoTrack,
  startTime: number
): AsyncGenerator<VideoSample, void> {
  const packets = new EncodedPacketSink(track)
  const keyframe = await packets.getKeyPacket(startTime)
  const config = await track.getDecoderConfig()
  if (!keyframe || !config) return

  const orientation = { rotation: await track.getRotation(), flip: await track.getFlip() }
  const samples: VideoSample[] = []
  const decoder = new VideoDecoder({
    output: (frame) => samples.push(new VideoSample(frame, orientation)),
    // An error closes the decoder, so the next `decode` or `flush` throws.
    error: () => {}
  })
  function* takeSamples(): Generator<VideoSample> {
    for (let sample = samples.shift(); sample; sample = samples.shift()) yield sample
  }

  try {
    decoder.configure(config)
    for await (const packet of packets.packets(keyframe)) {
      decoder.decode(repairPacket(packet).toEncodedVideoChunk())
      if (decoder.decodeQueueSize > 0) await new Promise((resolve) => (decoder.ondequeue = resolve))
      yield* takeSamples()
    }
    await decoder.flush()
    yield* takeSamples()
  } finally {
    for (const sample of samples) sample.close()
    if (decoder.state !== 'closed') decoder.close()
  }
}
