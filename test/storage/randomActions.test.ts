import * as fc from 'fast-check'

import { moveClip, selectClipAudio } from '../../src/draft/edits'
import { findClip } from '../../src/draft/model'
import { createFakeVideo } from '../doubles'
import {
  addVideos,
  getClips,
  launchApp,
  listOrphanedFiles,
  pickMp3,
  saveAndCleanUp
} from './support/launchApp'

// The model identifies a clip by its unique duration. `audio` is 'original', 'file' or a duration.
const createModel = () => ({
  clips: [],
  audio: 'original',
  removal: null,
  resultMs: null,
  videos: [],
  nextDurationMs: 2000
})

/** Each action changes both `model` and the app. `seed` selects among the clips or videos. */
const ACTIONS = {
  async addVideos(model, { app }, seed) {
    if (model.clips.length === 5) return
    const durations = Array.from({ length: 1 + (seed % 3) }, () => model.nextDurationMs++)
    await addVideos(
      app,
      durations.map((durationMs) => createFakeVideo({ durationMs }))
    )
    const added = durations.map((durationMs) => ({ durationMs, startMs: 0 }))
    Object.assign(model, { clips: [...model.clips, ...added].slice(0, 5), removal: null })
  },
  async trimClip(model, { app }, seed) {
    const index = seed % model.clips.length
    if (!model.clips[index]) return
    await app.draft.updateClip(getClips(app)[index].id, { startMs: seed })
    model.clips[index].startMs = seed
  },
  async moveClipToFront(model, { app }, seed) {
    const index = seed % model.clips.length
    if (!model.clips[index]) return
    await app.draft.applyEdit((draft) => moveClip(draft, draft.clips[index].id, 0))
    model.clips.unshift(...model.clips.splice(index, 1))
  },
  async removeClip(model, { app }, seed) {
    const index = seed % model.clips.length
    if (!model.clips[index]) return
    await app.draft.removeClip(getClips(app)[index].id)
    const [clip] = model.clips.splice(index, 1)
    model.removal = { clip, index, wasSoundtrack: model.audio === clip.durationMs }
    if (model.removal.wasSoundtrack) model.audio = 'original'
  },
  async undoRemoval(model, { app }) {
    await app.draft.undoRemoval()
    if (!model.removal) return
    const { clip, index, wasSoundtrack } = model.removal
    model.clips.splice(index, 0, clip)
    if (wasSoundtrack && model.audio === 'original') model.audio = clip.durationMs
    model.removal = null
  },
  async selectClipAudio(model, { app }, seed) {
    const index = seed % model.clips.length
    if (!model.clips[index]) return
    await app.draft.applyEdit((draft) => selectClipAudio(draft, draft.clips[index].id))
    model.audio = model.clips[index].durationMs
  },
  async pickMp3(model, { app }) {
    await pickMp3(app)
    model.audio = 'file'
  },
  async joinClips(model, { app }) {
    await app.join.startJoin()
    if (model.clips.length < 2) return
    model.resultMs ??= model.clips.reduce((sum, clip) => sum + clip.durationMs - clip.startMs, 0)
  },
  async cancelJoin(_model, { app }) {
    const job = app.join.startJoin()
    app.join.cancelJoin()
    await job
  },
  async saveResult(model, { app }, seed) {
    await saveAndCleanUp(app, `Video ${seed}`)
    if (model.resultMs === null) return
    model.videos.push(`${model.resultMs} Video ${seed}`)
    Object.assign(model, { clips: [], audio: 'original', removal: null, resultMs: null })
  },
  async discardResult(model, { app }) {
    await app.join.discardResult()
    model.resultMs = null
  },
  async renameVideo(model, { app }, seed) {
    const [video] = app.library.getState().videos
    if (!video) return
    await app.library.renameVideo(video.id, `Renamed ${seed}`)
    model.videos[model.videos.indexOf(describeVideo(video))] = `${video.durationMs} Renamed ${seed}`
  },
  async deleteVideo(model, { app }) {
    const [video] = app.library.getState().videos
    if (!video) return
    await app.library.deleteVideos([video.id])
    model.videos.splice(model.videos.indexOf(describeVideo(video)), 1)
  },
  async restartApp(model, system, seed) {
    const files = system.app.files.relocateContainer(`file:///containers/${seed}`)
    files.purgeCache()
    system.app = await launchApp({ files, keyValue: system.app.keyValue })
    model.removal = null
  }
}

const describeVideo = ({ durationMs, title }) => `${durationMs} ${title}`

async function expectAppToMatch(model, app) {
  const { draft, problems } = app.draft.getState()
  const { videos } = app.library.getState()
  expect(draft.clips).toMatchObject(model.clips)
  expect(findClip(draft, draft.audioClipId)?.durationMs ?? draft.audioMode).toBe(model.audio)
  expect(problems).toEqual({})
  expect(app.join.getState().result?.durationMs ?? null).toBe(model.resultMs)
  expect(videos.map(describeVideo).sort()).toEqual([...model.videos].sort())
  expect(listOrphanedFiles(app)).toEqual([])
  for (const { sourceUri, fileUri, durationMs } of [...draft.clips, ...videos]) {
    expect(await app.joiner.probe(sourceUri ?? fileUri)).toMatchObject({ durationMs })
  }
}

test('random user actions with restarts match the model', async () => {
  // The repeated names make a run likely to reach a saved video.
  const names = [...Object.keys(ACTIONS), 'addVideos', 'joinClips', 'saveResult', 'saveResult']
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(1000)), {
    maxLength: 80,
    size: 'max'
  })
  await fc.assert(
    fc.asyncProperty(steps, async (actions) => {
      const model = createModel()
      const system = { app: await launchApp() }
      for (const [name, seed] of actions) {
        await ACTIONS[name](model, system, seed)
        await expectAppToMatch(model, system.app)
      }
    }),
    { seed: 5021, numRuns: 60 }
  )
})
