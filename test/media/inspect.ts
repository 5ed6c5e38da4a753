import { runFfmpeg, runFfprobe } from './ffmpeg'
import { COLUMN_COUNT, decodeFrameIndex, ROW_COUNT } from './testPattern'

const SAMPLE_RATE = 48000

interface FfprobeReport {
  format: { duration: string; tags?: Record<string, string> }
  streams: (Record<string, string> & { side_data_list?: { rotation?: number }[] })[]
}

/** Seconds from the start of the file. */
export type TimeRange = [start: number, end: number]

/** The first video and audio stream, or null for a missing one. Sizes are before `rotation`. */
export function inspectMedia(path: string) {
  const { format, streams } = runFfprobe<FfprobeReport>(['-show_format', '-show_streams', path])
  const video = streams.find((stream) => stream.codec_type === 'video')
  const audio = streams.find((stream) => stream.codec_type === 'audio')
  const counterclockwise = video?.side_data_list?.find((data) => data.rotation)?.rotation ?? 0
  return {
    durationSeconds: Number(format.duration),
    streamCount: streams.length,
    tags: format.tags ?? {},
    video: video
      ? {
          codec: video.codec_name,
          width: Number(video.width),
          height: Number(video.height),
          /** Degrees clockwise. */
          rotation: (360 - counterclockwise) % 360,
          pixelFormat: video.pix_fmt,
          colorRange: video.color_range,
          colorMatrix: video.color_space,
          colorTransfer: video.color_transfer,
          frameCount: Number(video.nb_frames),
          durationSeconds: Number(video.duration)
        }
      : null,
    audio: audio
      ? {
          codec: audio.codec_name,
          sampleRate: Number(audio.sample_rate),
          channelCount: Number(audio.channels),
          durationSeconds: Number(audio.duration)
        }
      : null
  }
}

/**
 * The index that each frame had in its generated source. `filter` is an FFmpeg filter that makes
 * the pattern upright and fill the frame, such as a crop.
 */
export function readFrameIndexes(path: string, filter = 'null'): number[] {
  const cells = runFfmpeg([
    ...['-i', path, '-vf', `${filter},scale=${COLUMN_COUNT}:${ROW_COUNT}:flags=area`],
    ...'-fps_mode passthrough -pix_fmt gray -f rawvideo -'.split(' ')
  ])
  const cellCount = COLUMN_COUNT * ROW_COUNT
  return Array.from({ length: cells.length / cellCount }, (_, index) =>
    decodeFrameIndex(cells.subarray(index * cellCount, (index + 1) * cellCount))
  )
}

/** The displayed [red, green, blue] at `x` and `y`, which are fractions of the upright frame. */
export function readPixel(path: string, timeSeconds: number, x = 0.5, y = 0.5): number[] {
  const filter = `scale=flags=accurate_rnd+full_chroma_int,format=rgb24,crop=1:1:iw*${x}:ih*${y}`
  return [
    ...runFfmpeg([
      ...['-ss', String(timeSeconds), '-i', path, '-vf', filter],
      ...'-frames:v 1 -f rawvideo -'.split(' ')
    ])
  ]
}

const COLOR_NAMES = ['black', 'red', 'lime', 'yellow', 'blue', 'magenta', 'cyan', 'white']

/** The FFmpeg name of the corner of the RGB cube that is closest to the pixel. */
export function readColorName(path: string, timeSeconds: number, x = 0.5, y = 0.5): string {
  const [red, green, blue] = readPixel(path, timeSeconds, x, y).map((value) => Number(value > 127))
  return COLOR_NAMES[red + 2 * green + 4 * blue]
}

/** A hash of each compressed video packet, in decode order. */
export function readVideoPacketHashes(path: string): string[] {
  const { packets } = runFfprobe<{ packets: { data_hash: string }[] }>([
    ...'-select_streams v:0 -show_data_hash md5 -show_entries packet=data_hash'.split(' '),
    path
  ])
  return packets.map((packet) => packet.data_hash)
}

/** One channel of the first audio stream, at 48 kHz. */
export function readSamples(path: string, [start, end]: TimeRange, channel = 0): Float32Array {
  const filter = `pan=mono|c0=c${channel},aresample=${SAMPLE_RATE},atrim=${start}:${end}`
  const bytes = runFfmpeg(['-i', path, '-map', '0:a:0', '-af', filter, '-f', 'f32le', '-'])
  return new Float32Array(Uint8Array.from(bytes).buffer)
}

/**
 * `amplitude` is the peak of a sine with the same power, so it compares directly with a generated
 * tone's. `frequency` counts zero crossings, and is meaningful for a single tone only.
 */
export function measureAudio(path: string, range: TimeRange, channel = 0) {
  const samples = readSamples(path, range, channel)
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0)
  const cycleCount = samples.filter((sample, index) => sample > 0 && samples[index - 1] <= 0).length
  return {
    amplitude: Math.sqrt((2 * energy) / samples.length),
    peak: samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
    frequency: (cycleCount * SAMPLE_RATE) / samples.length
  }
}

/** The amplitude of the component at `frequency`, also within a mix. */
export function measureToneAmplitude(path: string, range: TimeRange, frequency: number): number {
  const samples = readSamples(path, range)
  const step = (2 * Math.PI * frequency) / SAMPLE_RATE
  const real = samples.reduce((sum, sample, index) => sum + sample * Math.cos(step * index), 0)
  const imaginary = samples.reduce((sum, sample, index) => sum + sample * Math.sin(step * index), 0)
  return (2 * Math.hypot(real, imaginary)) / samples.length
}
