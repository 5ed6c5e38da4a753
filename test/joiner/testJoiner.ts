import { createJoiner } from '../../modules/joiner/src/createJoiner'
import type { JoinClip, JoinRequest } from '../../src/services/joiner'
import { createNodeFiles, type NodeFiles } from './nodeFiles'
import { createScriptedEncoder } from './scriptedEncoder'

const createdFiles: NodeFiles[] = []

afterEach(() => createdFiles.splice(0).forEach((files) => files.deleteRoot()))

/** Its directory is deleted after the test. */
export function createTestFiles(): NodeFiles {
  const files = createNodeFiles()
  createdFiles.push(files)
  return files
}

/** The production joiner on real files, with a scripted encoder. */
export function createTestJoiner() {
  const files = createTestFiles()
  const encoder = createScriptedEncoder()
  const joiner = createJoiner({ encoder, files })
  const controller = new AbortController()
  const onProgress = jest.fn<void, [number]>()
  const outputUri = `${files.documentDirectoryUri}/output.mp4`
  return {
    files,
    encoder,
    joiner,
    onProgress,
    joinRequest: (request: JoinRequest) =>
      joiner.join(request, { outputUri, signal: controller.signal, onProgress }),
    cancelJoin: () => controller.abort(),
    /** The tracks of each render so far: 'video', 'audio' or 'video+audio'. */
    listRenderedTracks: () =>
      encoder.renderPlans.map(({ video, audio }) =>
        [video && 'video', audio && 'audio'].filter(Boolean).join('+')
      )
  }
}

/** Resolves with the path of the output, after asserting that both tracks were copied. */
export async function joinWithoutRendering(clips: JoinClip[]): Promise<string> {
  const { joinRequest, listRenderedTracks } = createTestJoiner()
  const { uri } = await joinRequest({ clips, music: null })
  expect(listRenderedTracks()).toEqual([])
  return uri
}
