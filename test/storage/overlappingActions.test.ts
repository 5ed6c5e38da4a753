import { PICKER_FAILED_NOTICE } from '../../src/draft/notices'
import { createCorruptFile, createFakeVideo } from '../doubles'
import {
  addVideos,
  getClips,
  launchApp,
  launchWithClips,
  listOrphanedFiles
} from './support/launchApp'
import { pauseNextCall } from './support/pauseCall'

/** Runs `action` while an import of `videoCount` videos waits for a probe. */
async function runDuringImport(app, videoCount: number, action: () => Promise<void>) {
  const probe = pauseNextCall(app.joiner, 'probe')
  const videoImport = addVideos(app, videoCount)
  await probe.paused
  await action()
  probe.resume()
  await videoImport
}

describe('an Undo that takes the last slot during an import', () => {
  let app

  beforeEach(async () => {
    app = await launchWithClips(5)
    await app.draft.removeClip(getClips(app)[0].id)
    await runDuringImport(app, 1, () => app.draft.undoRemoval())
  })

  test('reports the imported video as skipped', () => {
    expect(app.draft.getState().notice?.message).toBe('1 video was skipped. Maximum 5 videos.')
  })

  test('leaves no file of the imported video', () => {
    expect(listOrphanedFiles(app)).toEqual([])
  })
})

test('a clip that is removed during an import can be restored after it', async () => {
  const app = await launchWithClips()
  const [clip] = getClips(app)
  await runDuringImport(app, 1, () => app.draft.removeClip(clip.id))
  await app.draft.undoRemoval()
  expect(getClips(app)[0]).toEqual(clip)
  expect(await app.files.getFileSize(clip.sourceUri)).not.toBeNull()
})

test('Undo is withdrawn when an import fills the slot of the removed clip', async () => {
  const app = await launchWithClips(4)
  const picker = pauseNextCall(app.pickers, 'pickVideos')
  const videoImport = addVideos(app, 2)
  await app.draft.removeClip(getClips(app)[0].id)
  picker.resume()
  await videoImport
  expect(app.draft.getState().notice).toBeNull()
})

test('an imported clip is in the draft before its thumbnail is created', async () => {
  const app = await launchApp()
  const thumbnail = pauseNextCall(app.joiner, 'thumbnail')
  const videoImport = addVideos(app, 1)
  await thumbnail.paused
  expect(getClips(app)).toMatchObject([{ thumbnailUri: null }])
  thumbnail.resume()
  await videoImport
  expect(getClips(app)).toMatchObject([{ thumbnailUri: expect.stringMatching(/\.jpg$/) }])
})

test('Start over during a thumbnail refresh leaves no file', async () => {
  const app = await launchWithClips()
  const move = pauseNextCall(app.files, 'move')
  const update = app.draft.updateClip(getClips(app)[0].id, { startMs: 1000 })
  await move.paused
  await app.draft.clearDraft()
  move.resume()
  await update
  expect(app.files.listAllFiles()).toEqual([])
})

test('Undo during the write of the removal keeps the source file', async () => {
  const app = await launchWithClips()
  const write = pauseNextCall(app.keyValue, 'setItem')
  const removal = app.draft.removeClip(getClips(app)[0].id)
  await write.paused
  const undo = app.draft.undoRemoval()
  write.resume()
  await Promise.all([removal, undo])
  const { draft, problems } = (await launchApp(app)).draft.getState()
  expect(draft.clips).toHaveLength(2)
  expect(problems).toEqual({})
})

describe('checkSources', () => {
  test('keeps the flag of a clip that is imported meanwhile', async () => {
    const app = await launchWithClips(1)
    const probe = pauseNextCall(app.joiner, 'probe')
    const check = app.draft.checkSources()
    await addVideos(app, [createCorruptFile()])
    probe.resume()
    await check
    expect(app.draft.getState().problems).toEqual({ [getClips(app)[1].sourceUri]: 'unreadable' })
  })

  test('keeps the flag of a removed clip that Undo then restores', async () => {
    const app = await launchApp()
    await addVideos(app, [createCorruptFile()])
    await app.draft.removeClip(getClips(app)[0].id)
    await app.draft.checkSources()
    await app.draft.undoRemoval()
    expect(app.draft.getState().problems).toEqual({ [getClips(app)[0].sourceUri]: 'unreadable' })
  })

  test('clears the flag of a clip that can be read again', async () => {
    const app = await launchWithClips()
    jest.spyOn(app.joiner, 'probe').mockRejectedValueOnce(new Error('I/O error'))
    await app.draft.checkSources()
    await app.draft.checkSources()
    expect(app.draft.getState().problems).toEqual({})
  })
})

describe('a foreground event', () => {
  test('does not reject when the access check fails', async () => {
    const app = await launchApp()
    app.pickers.setVideoAccess(false)
    await app.draft.addVideos()
    jest.spyOn(app.pickers, 'hasVideoAccess').mockRejectedValue(new Error('No activity'))
    await expect(app.draft.handleForeground()).resolves.toBeUndefined()
  })

  test('reports a pending selection that cannot be copied', async () => {
    const app = await launchApp()
    jest.spyOn(app.pickers, 'takePendingVideos').mockRejectedValue(new Error('I/O error'))
    await app.draft.handleForeground()
    expect(app.draft.getState().notice).toEqual(PICKER_FAILED_NOTICE)
  })

  test('does not delete the copies of an import that started after it', async () => {
    const app = await launchApp()
    app.pickers.setPendingVideos([createFakeVideo()])
    const pendingSelection = pauseNextCall(app.pickers, 'takePendingVideos')
    const foreground = app.draft.handleForeground()
    const move = pauseNextCall(app.files, 'move')
    const videoImport = addVideos(app, 1)
    await move.paused
    pendingSelection.resume()
    await foreground
    move.resume()
    await videoImport
    expect(getClips(app)).toHaveLength(2)
  })
})
