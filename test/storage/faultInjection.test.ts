import { createFakeMp3 } from '../doubles'
import { createFaultyDevice, type FaultKind } from './support/injectFault'
import {
  addVideos,
  createDevice,
  getClips,
  launchApp,
  listOrphanedFiles,
  pickMp3,
  saveAndCleanUp,
  saveVideo,
  type TestApp
} from './support/launchApp'

/** What the user has, counting only files that can be opened. */
async function summarizeApp(app: TestApp) {
  const { draft, problems } = app.draft.getState()
  const { result } = app.join.getState()
  const describeVideo = ({ fileUri, title }) =>
    app.joiner.probe(fileUri).then(
      () => title,
      () => 'missing'
    )
  return {
    clipStarts: draft.clips.map((clip) => (problems[clip.sourceUri] ? 'flagged' : clip.startMs)),
    mp3Name: problems[draft.audioFileUri] ? 'flagged' : draft.audioFileName,
    resultTitle: result && (await describeVideo(result)),
    savedTitles: await Promise.all(app.library.getState().videos.map(describeVideo))
  }
}

const DEFAULT_TITLE = 'Joined 2024-05-01 14:34'
const INITIAL = { clipStarts: [0, 0], mp3Name: 'song.mp3', resultTitle: null, savedTitles: ['Old'] }
const JOINED = { resultTitle: DEFAULT_TITLE }
const getSavedId = (app: TestApp) => app.library.getState().videos[0].id

/** `before`, `after` and `intermediate` are differences from INITIAL. */
const SCENARIOS = [
  {
    name: 'import',
    act: (app) => addVideos(app, 1),
    after: { clipStarts: [0, 0, 0] },
    intermediate: [{ clipStarts: [0, 0, 'flagged'] }]
  },
  {
    name: 'replacing the MP3',
    act: (app) => pickMp3(app, createFakeMp3({ name: 'other.mp3' })),
    after: { mp3Name: 'other.mp3' }
  },
  {
    name: 'trim',
    act: (app) => app.draft.updateClip(getClips(app)[0].id, { startMs: 2000 }),
    after: { clipStarts: [2000, 0] }
  },
  {
    name: 'removing a clip',
    act: (app) => app.draft.removeClip(getClips(app)[0].id).then(() => app.draft.dismissNotice()),
    after: { clipStarts: [0] }
  },
  { name: 'join', act: (app) => app.join.startJoin(), after: JOINED },
  {
    name: 'save',
    before: JOINED,
    act: (app) => saveAndCleanUp(app, 'New'),
    after: { clipStarts: [], mp3Name: null, savedTitles: ['New', 'Old'] },
    intermediate: [{ resultTitle: 'New' }, { savedTitles: ['New', 'Old'] }]
  },
  { name: 'discard', before: JOINED, act: (app) => app.join.discardResult(), after: {} },
  {
    name: 'rename',
    act: (app) => app.library.renameVideo(getSavedId(app), 'Renamed'),
    after: { savedTitles: ['Renamed'] }
  },
  {
    name: 'delete',
    act: (app) => app.library.deleteVideos([getSavedId(app)]),
    after: { savedTitles: [] },
    intermediate: [{ savedTitles: ['missing'] }]
  },
  { name: 'launch', before: JOINED, act: (app) => launchApp(app), after: JOINED }
]

/** Runs `scenario` with a fault at `operationIndex`, then relaunches without faults. */
async function runWithFault(scenario, kind: FaultKind, operationIndex: number) {
  const device = createDevice()
  const faultyDevice = createFaultyDevice(device)
  const app = await launchApp(faultyDevice)
  await saveVideo(app, 'Old')
  await addVideos(app, 2)
  await pickMp3(app)
  app.system.advanceClock(60_000)
  if (scenario.before === JOINED) await app.join.startJoin()

  faultyDevice.armFault(kind, operationIndex)
  await Promise.race([scenario.act(app).catch(() => {}), faultyDevice.killed])
  return { hasTriggered: faultyDevice.hasTriggered(), relaunchedApp: await launchApp(device) }
}

/** The real joiner empties its own cache at launch, which its unit tests cover. */
const isJoinerCache = (path: string) => path.startsWith('Caches/thumbnail-')

describe.each<FaultKind>(['failure', 'diskFull', 'kill'])('%s at every operation', (kind) => {
  test.each(SCENARIOS)('$name loses nothing and leaves no orphaned file', async (scenario) => {
    const validStates = [scenario.before, scenario.after, ...(scenario.intermediate ?? [])].map(
      (difference) => ({ ...INITIAL, ...difference })
    )
    for (let operationIndex = 0; ; operationIndex++) {
      const { hasTriggered, relaunchedApp } = await runWithFault(scenario, kind, operationIndex)
      const summary = await summarizeApp(relaunchedApp)
      expect(validStates).toContainEqual(summary)
      expect(listOrphanedFiles(relaunchedApp).filter((path) => !isJoinerCache(path))).toEqual([])
      if (hasTriggered) continue
      expect(operationIndex).toBeGreaterThan(0)
      expect(summary).toEqual({ ...INITIAL, ...scenario.after })
      break
    }
  })
})
