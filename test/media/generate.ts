import { setDisplayMatrix } from './editMp4'
import { generateWithFfmpeg } from './fixtureCache'
import { COLUMN_COUNT, getPatternFilter, ROW_COUNT } from './testPattern'

export interface ToneOptions {
  /** Hertz. Several frequencies play one after another, for equal times. Defaults to 440. */
  frequency?: number | number[]
  /** The peak, from 0 to 1. Defaults to 0.5. */
  amplitude?: number
  /** Defaults to 48000. */
  sampleRate?: number
  /** Every channel holds the same tone. Defaults to 2. */
  channelCount?: number
  /** Defaults to the video's duration, or to 3 for an MP3. */
  durationSeconds?: number
}

export interface VideoOptions {
  /** Defaults to 2. */
  durationSeconds?: number
  /** The coded size, before `rotation`. Defaults to 320 x 180. */
  width?: number
  height?: number
  /** A number or a fraction such as '30000/1001'. Defaults to 30. */
  frameRate?: number | string
  /** The background, as an FFmpeg color. Defaults to 'red'. */
  color?: string
  codec?: keyof typeof CODEC_ARGS
  container?: 'mp4' | 'mov' | 'webm' | 'mkv'
  /** Degrees clockwise, stored in the display matrix of an MP4 or MOV. */
  rotation?: 0 | 90 | 180 | 270
  isMirrored?: boolean
  /** In frames. Defaults to 30. */
  keyframeInterval?: number
  /** Defaults to 0. */
  bFrameCount?: number
  /** Null for no audio track. */
  tone?: ToneOptions | null
  /** An FFmpeg filter that runs after the pattern is drawn. */
  videoFilter?: string
  /** FFmpeg output options, which override the ones derived from the other fields. */
  outputArgs?: string[]
}

const CODEC_ARGS = {
  h264: '-c:v libx264 -preset veryfast -sc_threshold 0 -b_strategy 0',
  hevc: '-c:v libx265 -preset ultrafast -tag:v hvc1 -x265-params log-level=error',
  vp9: '-c:v libvpx-vp9 -deadline realtime -cpu-used 8',
  mpeg4: '-c:v mpeg4'
}

const BT709_ARGS = '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv'

function getToneInputArgs(tone: ToneOptions): string[] {
  const { amplitude = 0.5, sampleRate = 48000, channelCount = 2, durationSeconds = 3 } = tone
  const frequencies = [tone.frequency ?? 440].flat()
  const stepSeconds = durationSeconds / frequencies.length
  const frequency = frequencies
    .map((hertz, index) => `${hertz}*eq(floor(t/${stepSeconds}),${index})`)
    .join('+')
  const channels = Array(channelCount).fill(`${amplitude}*sin(2*PI*(${frequency})*t)`).join('|')
  const source = `aevalsrc='${channels}':s=${sampleRate},atrim=duration=${durationSeconds}`
  return ['-f', 'lavfi', '-i', source]
}

/** Returns the path of a cached clip that shows the pattern of testPattern.ts. Do not modify it. */
export function generateVideo(options: VideoOptions = {}): string {
  const { durationSeconds = 2, width = 320, height = 180, frameRate = 30, color = 'red' } = options
  const { codec = 'h264', container = 'mp4', keyframeInterval = 30, bFrameCount = 0 } = options
  const { rotation = 0, isMirrored = false, tone = {} } = options
  const source = `color=c=${color}:s=${COLUMN_COUNT}x${ROW_COUNT}:r=${frameRate}:d=${durationSeconds}`
  const filters = [
    `scale=${width}:${height}:flags=neighbor:out_color_matrix=bt709:out_range=tv`,
    'format=yuv444p',
    'setsar=1',
    options.videoFilter ?? 'null'
  ]
  const path = generateWithFfmpeg(
    [
      ...['-f', 'lavfi', '-i', `${source},${getPatternFilter()}`],
      ...(tone ? getToneInputArgs({ durationSeconds, ...tone }) : []),
      ...['-vf', filters.join(','), '-pix_fmt', 'yuv420p'],
      ...`${CODEC_ARGS[codec]} -g ${keyframeInterval} -bf ${bFrameCount} ${BT709_ARGS}`.split(' '),
      ...['-c:a', container === 'webm' ? 'libopus' : 'aac', '-movflags', '+faststart'],
      ...(options.outputArgs ?? [])
    ],
    container
  )
  return rotation || isMirrored ? setDisplayMatrix(path, rotation, isMirrored) : path
}

/** Returns the path of a cached MP3. Do not modify it. */
export function generateMp3(options: ToneOptions & { outputArgs?: string[] } = {}): string {
  return generateWithFfmpeg(
    [...getToneInputArgs(options), '-c:a', 'libmp3lame', ...(options.outputArgs ?? [])],
    'mp3'
  )
}
