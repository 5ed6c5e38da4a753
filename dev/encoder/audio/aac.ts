import {
  AudioSample,
  AudioSampleSource,
  Mp4OutputFormat,
  NullTarget,
  Output,
  Quality
} from 'mediabunny'
import type { EncodedPacket } from 'mediabunny'
import type { AudioPlan } from '../../../modules/joiner/src/plan.types'
import { createMixer } from './mixer'
import { CHANNEL_COUNT, concatSamples, createSilence, sliceSamples } from './stereo'

// One AAC encoder uses one core, so the audio is split into chunks that are encoded in parallel.
// Each encoder also gets the audio on both sides of its chunk. It therefore selects the same
// transform windows there as its neighbor, and their packets overlap-add without a click.

const SAMPLES_PER_PACKET = 1024
/** Starting an encoder costs about as much as encoding this many packets. */
const MIN_CHUNK_PACKET_COUNT = 128
/** Bounds the PCM in memory to about 5 MB for each encoder. */
const MAX_CHUNK_PACKET_COUNT = 640
/** A new encoder is noisy until its rate control has settled. */
const LEAD_IN_SAMPLE_COUNT = 32 * SAMPLES_PER_PACKET
const FADE_IN_SAMPLE_COUNT = 8 * SAMPLES_PER_PACKET
const LEAD_OUT_SAMPLE_COUNT = 4 * SAMPLES_PER_PACKET
/** A decoder needs the packet before the first sample. An edit list hides it. */
const PRIMING_PACKET_COUNT = 1
const MAX_ENCODER_COUNT = 4

export interface AacPacket {
  packet: EncodedPacket
  /** Holds the decoder configuration. */
  metadata: EncodedAudioChunkMetadata | undefined
}

/** The packets that `encodeAac` yields. */
export function countAacPackets({ sampleCount }: AudioPlan): number {
  return PRIMING_PACKET_COUNT + Math.ceil(sampleCount / SAMPLES_PER_PACKET)
}

/** The size that gives each encoder the same number of chunks, and as few as possible. */
function getChunkPacketCount(packetCount: number, encoderCount: number): number {
  const roundCount = Math.ceil(packetCount / (encoderCount * MAX_CHUNK_PACKET_COUNT))
  return Math.max(MIN_CHUNK_PACKET_COUNT, Math.ceil(packetCount / (encoderCount * roundCount)))
}

/** Fades the lead-in in, because an abrupt start makes the rate control settle much later. */
function fadeIn(pcm: Float32Array): void {
  const length = FADE_IN_SAMPLE_COUNT * CHANNEL_COUNT
  for (let offset = 0; offset < length; offset++) {
    pcm[offset] *= Math.floor(offset / CHANNEL_COUNT) / FADE_IN_SAMPLE_COUNT
  }
}

/** `pcm` holds the output samples in [startIndex, endIndex), with the lead-in and lead-out. */
async function encodeChunk(
  { sampleRate, bitrate }: AudioPlan,
  pcm: Float32Array,
  startIndex: number,
  endIndex: number
): Promise<AacPacket[]> {
  const pcmIndex = startIndex - LEAD_IN_SAMPLE_COUNT
  const packets: AacPacket[] = []
  let metadata: EncodedAudioChunkMetadata | undefined
  const source = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate }),
    onEncodedPacket(packet, packetMetadata) {
      metadata ??= packetMetadata
      const index = pcmIndex + Math.round(packet.timestamp * sampleRate)
      if (index < startIndex || index >= endIndex) return
      const duration = Math.min(SAMPLES_PER_PACKET, endIndex - index) / sampleRate
      packets.push({ packet: packet.clone({ timestamp: index / sampleRate, duration }), metadata })
    }
  })
  const output = new Output({ format: new Mp4OutputFormat(), target: new NullTarget() })
  output.addAudioTrack(source)
  await output.start()
  fadeIn(pcm)
  using sample = new AudioSample({
    data: pcm,
    format: 'f32',
    numberOfChannels: CHANNEL_COUNT,
    sampleRate,
    timestamp: 0
  })
  await source.add(sample)
  await output.finalize()
  return packets
}

/** Yields the packets of the output audio of `plan`, in order. */
export async function* encodeAac(plan: AudioPlan): AsyncGenerator<AacPacket> {
  const primingLength = PRIMING_PACKET_COUNT * SAMPLES_PER_PACKET
  const encoderCount = Math.min(MAX_ENCODER_COUNT, navigator.hardwareConcurrency)
  const chunkLength = getChunkPacketCount(countAacPackets(plan), encoderCount) * SAMPLES_PER_PACKET
  const readPcm = createMixer(plan)
  const pendingChunks: Promise<AacPacket[]>[] = []

  // The samples on both sides of the next chunk's start.
  let overlap = concatSamples(
    createSilence(LEAD_IN_SAMPLE_COUNT + primingLength),
    await readPcm(LEAD_OUT_SAMPLE_COUNT - primingLength)
  )
  for (let start = -primingLength; start < plan.sampleCount; start += chunkLength) {
    const end = Math.min(start + chunkLength, plan.sampleCount)
    const pcm = concatSamples(overlap, await readPcm(end - start))
    overlap = sliceSamples(pcm, end - start)
    if (pendingChunks.length === encoderCount) yield* (await pendingChunks.shift()) ?? []
    pendingChunks.push(encodeChunk(plan, pcm, start, end))
  }
  for (const chunk of pendingChunks) yield* await chunk
}
