import type { DraftStore } from '../../src/draft/draftStore'
import type { BrowserPickers } from '../services/browserPickers'

const CLIP_FILE_NAMES = ['Sunset.mp4', 'Balloons.mp4', 'Campfire.mp4']
const MUSIC_FILE_NAME = 'Daydream.mp3'

async function fetchSample(fileName: string): Promise<File> {
  const response = await fetch(`/samples/${fileName}`)
  if (!response.ok) throw new Error(`Fetching sample ${fileName} returned ${response.status}`)
  return new File([await response.blob()], fileName)
}

/** Imports the samples through the pickers, exactly as if the user had chosen them. */
export async function addSamples(pickers: BrowserPickers, draft: DraftStore): Promise<void> {
  const clips = await Promise.all(CLIP_FILE_NAMES.map(fetchSample))
  const music = await fetchSample(MUSIC_FILE_NAME)
  await pickers.runWithSelection(clips, () => draft.addVideos())
  await pickers.runWithSelection([music], () => draft.pickAudioFile())
}
