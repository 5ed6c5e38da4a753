import type { Services } from '../services'
import type { VideoInfo } from '../services/joiner'
import type { PickedFile } from '../services/pickers'
import { type DraftStorage, listClipUris } from '../storage/draftStorage'
import type { AudioFile } from './edits'
import {
  createClip,
  type DraftClip,
  isProbed,
  MAX_CLIP_COUNT,
  MIN_TRIM_MS,
  type SourceProblems
} from './model'
import type { SkippedCounts } from './notices'
import { findSourceProblems } from './sourceProblems'

const UNPROBED_VIDEO: VideoInfo = { durationMs: 0, width: 0, height: 0, hasAudio: false }

export interface ImportedClips extends SkippedCounts {
  clips: DraftClip[]
  problems: SourceProblems
}

/** Turns picked files into clips, thumbnails and music in the app's own storage. */
export class SourceImporter {
  constructor(
    private readonly services: Services,
    private readonly storage: DraftStorage
  ) {}

  async importClips(pickedFiles: PickedFile[], freeSlotCount: number): Promise<ImportedClips> {
    const acceptedFiles = pickedFiles.slice(0, freeSlotCount)
    const outcomes = await Promise.all(
      acceptedFiles.map((file) => this.importClip(file).catch(() => 'failed' as const))
    )
    const clips = outcomes.filter((outcome) => typeof outcome !== 'string')
    const unprobedSources = { clips: clips.filter((clip) => !isProbed(clip)), audioFileUri: null }
    return {
      clips,
      problems: await findSourceProblems(this.services, unprobedSources),
      surplusCount: pickedFiles.length - acceptedFiles.length,
      tooShortCount: outcomes.filter((outcome) => outcome === 'tooShort').length,
      failedCount: outcomes.filter((outcome) => outcome === 'failed').length
    }
  }

  /** Rebuilds untrimmed clips from the source files of a draft whose record is lost. */
  async recoverClips(): Promise<DraftClip[]> {
    const sourceUris = (await this.storage.listFileUris('clip')).slice(0, MAX_CLIP_COUNT)
    return Promise.all(sourceUris.map((uri) => this.probeClip(uri, null)))
  }

  async importAudio(pickedFile: PickedFile): Promise<AudioFile> {
    const uri = await this.storage.importFile(pickedFile.uri, 'music')
    try {
      const { durationMs } = await this.services.joiner.probeAudio(uri)
      return { uri, name: pickedFile.name, durationMs }
    } catch (error) {
      await this.storage.deleteFile(uri)
      throw error
    }
  }

  /** Resolves with null on failure: a clip can be joined without a thumbnail. */
  async createThumbnail(clip: DraftClip): Promise<string | null> {
    if (!isProbed(clip)) return null
    return this.services.joiner
      .thumbnail(clip.sourceUri, clip.startMs)
      .then((cachedUri) => this.storage.importFile(cachedUri, 'thumbnail'))
      .catch(() => null)
  }

  async deleteClipFiles(clips: DraftClip[]): Promise<void> {
    await Promise.all(clips.flatMap(listClipUris).map((uri) => this.storage.deleteFile(uri)))
  }

  private async importClip(pickedFile: PickedFile): Promise<DraftClip | 'tooShort'> {
    const sourceUri = await this.storage.importFile(pickedFile.uri, 'clip')
    const clip = await this.probeClip(sourceUri, pickedFile.name)
    if (!isProbed(clip) || clip.durationMs >= MIN_TRIM_MS) return clip
    await this.deleteClipFiles([clip])
    return 'tooShort'
  }

  /** A source that cannot be probed still becomes a clip, so that its card can show the cause. */
  private async probeClip(sourceUri: string, fileName: string | null): Promise<DraftClip> {
    const { joiner, system } = this.services
    const info = await joiner.probe(sourceUri).catch(() => UNPROBED_VIDEO)
    return createClip({ id: system.createId(), sourceUri, fileName, thumbnailUri: null }, info)
  }
}
