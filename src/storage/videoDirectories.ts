import { format } from 'date-fns/format'
import { isValid } from 'date-fns/isValid'
import { parse } from 'date-fns/parse'

import type { Services } from '../services'
import { getFileName } from './paths'
import { decodeRecord, encodeRecord } from './records'
import { type JoinedVideo, joinedVideoSchema } from './schemas'
import type { TemporaryFiles } from './temporaryFiles'

export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg'
export const PARTIAL_FILE_NAME = 'partial.mp4'
const SIDECAR_FILE_NAME = 'record.json'
const VIDEO_FILE_NAME_FORMAT = "'Joined-'yyyyMMdd-HHmm'.mp4'"

export function formatVideoFileName(createdAt: Date): string {
  return format(createdAt, VIDEO_FILE_NAME_FORMAT)
}

export function formatDefaultTitle(createdAt: Date): string {
  return format(createdAt, "'Joined' yyyy-MM-dd HH:mm")
}

/** Returns `video` with its file and thumbnail in `directory`, a URI or a relative path. */
export function relocateVideo(video: JoinedVideo, directory: string): JoinedVideo {
  return {
    ...video,
    fileUri: `${directory}/${getFileName(video.fileUri)}`,
    thumbnailUri: video.thumbnailUri && `${directory}/${getFileName(video.thumbnailUri)}`
  }
}

export function encodeVideo(video: JoinedVideo): string {
  return encodeRecord(relocateVideo(video, `videos/${video.id}`))
}

/** Returns null when `text` is not a valid record of the video in `directoryUri`. */
export function decodeVideo(text: string, directoryUri: string): JoinedVideo | null {
  const video = decodeRecord(text, joinedVideoSchema)
  return video?.id === getFileName(directoryUri) ? relocateVideo(video, directoryUri) : null
}

/** The directory of one joined video, saved or not: its MP4, thumbnail and sidecar record. */
export class VideoDirectories {
  constructor(
    private readonly services: Services,
    private readonly temporaryFiles: TemporaryFiles
  ) {}

  /** Never rejects: the sidecar is a backup, and a full disk must not cost the user the video. */
  async writeSidecar(directoryUri: string, video: JoinedVideo): Promise<void> {
    const { files } = this.services
    const sidecarUri = `${directoryUri}/${SIDECAR_FILE_NAME}`
    try {
      const temporaryUri = await this.temporaryFiles.writeText(
        `${video.id}.json`,
        encodeVideo(video)
      )
      await files.delete(sidecarUri)
      await files.move(temporaryUri, sidecarUri)
    } catch {
      // `readVideo` falls back to the MP4 itself.
    }
  }

  /** Resolves with null when the directory holds no finished MP4. Rejects when a read fails. */
  async readVideo(directoryUri: string): Promise<JoinedVideo | null> {
    const { files } = this.services
    const names = (await files.listDirectory(directoryUri)).map(({ name }) => name)
    const videoFileName = names.find((name) => name.endsWith('.mp4') && name !== PARTIAL_FILE_NAME)
    if (!videoFileName) return null
    if (names.includes(SIDECAR_FILE_NAME)) {
      const text = await files.readText(`${directoryUri}/${SIDECAR_FILE_NAME}`)
      const video = decodeVideo(text, directoryUri)
      if (video) return video
    }
    return this.rebuildVideo(directoryUri, videoFileName, names.includes(THUMBNAIL_FILE_NAME))
  }

  /** An MP4 that cannot be probed gets zeros, so that the user can still share or delete it. */
  private async rebuildVideo(
    directoryUri: string,
    videoFileName: string,
    hasThumbnail: boolean
  ): Promise<JoinedVideo> {
    const { files, joiner, system } = this.services
    const fileUri = `${directoryUri}/${videoFileName}`
    const info = await joiner.probe(fileUri).catch(() => null)
    const fileNameDate = parse(videoFileName, VIDEO_FILE_NAME_FORMAT, system.getCurrentDate())
    const createdAt = isValid(fileNameDate) ? fileNameDate : system.getCurrentDate()
    return {
      id: getFileName(directoryUri),
      title: formatDefaultTitle(createdAt),
      fileUri,
      thumbnailUri: hasThumbnail ? `${directoryUri}/${THUMBNAIL_FILE_NAME}` : null,
      durationMs: info?.durationMs ?? 0,
      sizeBytes: (await files.getFileSize(fileUri)) ?? 0,
      width: info?.width ?? 0,
      height: info?.height ?? 0,
      clipCount: null,
      audioMode: null,
      createdAt: createdAt.toISOString()
    }
  }
}
