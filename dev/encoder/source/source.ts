import { MP3 } from 'mediabunny'
import type { Input, InputAudioTrack, InputTrack, InputVideoTrack } from 'mediabunny'
import { openInput } from '../../../modules/joiner/src/media/input'
import type { MediaInput } from '../../../modules/joiner/src/media/input'
import {
  computeTrackEndUs,
  findTrackBoxes,
  readMovieBoxes
} from '../../../modules/joiner/src/media/trackBoxes'
import { secondsToUs } from '../../../modules/joiner/src/units'
import type { RandomAccessReader } from '../../../src/services/files'
import { JoinError, toJoinError } from '../../../src/services/joiner'
import { readFile } from '../../files/opfs'
import { canDecodeCorrectly } from './decodability'
import { getEditSpans } from './editSpans'
import type { EditSpan } from './editSpans'
import { readMp3PaddingSampleCount } from './mp3Padding'

/** A track on the presentation timeline, whose zero is where the file's earliest track starts. */
export interface SourceTrack<Track extends InputTrack> {
  track: Track
  spans: EditSpan[]
  endUs: number
  isDecodable: boolean
}

export interface Source {
  uri: string
  video: SourceTrack<InputVideoTrack> | null
  audio: SourceTrack<InputAudioTrack> | null
  close(): Promise<void>
}

/** Takes no lock, so the app can move or delete a file that is being read. */
async function openReader(uri: string): Promise<RandomAccessReader> {
  const file = await readFile(uri)
  return {
    sizeBytes: file.size,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
    close: async () => {}
  }
}

/** The first track with several frames. A single frame is cover art, unless it is all there is. */
async function findVideoTrack(input: Input): Promise<InputVideoTrack | null> {
  const tracks = await input.getVideoTracks({
    filter: async (track) => (await track.computePacketStats(2)).packetCount > 1
  })
  return tracks[0] ?? input.getPrimaryVideoTrack({ filter: (track) => track.canDecode() })
}

/** The first decodable track, or else the first one. */
async function findAudioTrack(input: Input): Promise<InputAudioTrack | null> {
  const tracks = await input.getAudioTracks({
    filter: async (track) => (await track.getFirstTimestampOrNull()) !== null
  })
  for (const track of tracks) if (await track.canDecode()) return track
  return tracks[0] ?? null
}

async function readPaddingUs(media: MediaInput, track: InputTrack): Promise<number> {
  if (!track.isAudioTrack() || (await media.input.getFormat()) !== MP3) return 0
  // A file that was cut or extended no longer ends where its header says.
  const headerEndUs = secondsToUs((await track.getDurationFromMetadata()) ?? 0)
  if (headerEndUs !== secondsToUs(await track.computeDuration())) return 0
  return secondsToUs((await readMp3PaddingSampleCount(media)) / (await track.getSampleRate()))
}

export async function openSource(uri: string): Promise<Source> {
  const media = await openInput({ openReader }, uri)
  const videoTrack = await findVideoTrack(media.input)
  const audioTrack = await findAudioTrack(media.input)
  const tracks = [videoTrack, audioTrack].filter((track) => track !== null)
  const originUs = Math.max(0, secondsToUs(await media.input.getFirstTimestamp(tracks)))
  const movie = await readMovieBoxes(media)

  async function placeTrack<Track extends InputTrack>(track: Track): Promise<SourceTrack<Track>> {
    const endUs = (await computeTrackEndUs(movie, track)) - (await readPaddingUs(media, track))
    const boxes = findTrackBoxes(movie, track)
    const spans = getEditSpans(boxes?.edits ?? [], endUs).map((span) => ({
      ...span,
      startUs: span.startUs - originUs,
      endUs: span.endUs - originUs
    }))
    const isDecodable = await canDecodeCorrectly(track, boxes)
    return { track, spans, endUs: endUs - originUs, isDecodable }
  }

  return {
    uri,
    video: videoTrack && (await placeTrack(videoTrack)),
    audio: audioTrack && (await placeTrack(audioTrack)),
    close: media.close
  }
}

export function assertDecodable(
  uri: string,
  { track, isDecodable }: SourceTrack<InputTrack>
): void {
  if (isDecodable) return
  throw new JoinError('source_unsupported', `no decoder for the ${track.type} track`, uri)
}

export function getDecodableVideo(source: Source): SourceTrack<InputVideoTrack> {
  if (!source.video) throw new Error('the file has no video track')
  assertDecodable(source.uri, source.video)
  return source.video
}

/** Yields what `decode` reads from `uri`. Any failure to do so becomes `source_unreadable`. */
export async function* readSource<Item>(
  uri: string,
  decode: (source: Source) => AsyncIterable<Item>
): AsyncGenerator<Item> {
  let source: Source | undefined
  try {
    source = await openSource(uri)
    yield* decode(source)
  } catch (error) {
    throw toJoinError(error, 'source_unreadable', uri)
  } finally {
    await source?.close()
  }
}
