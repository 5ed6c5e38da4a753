import {
  addVideos,
  getClips,
  getTitles,
  launchApp,
  launchWithClips,
  listOrphanedFiles
} from './support/launchApp'

test('cancel wins when it arrives after the joiner has finished', async () => {
  const app = await launchWithClips()
  const { join } = app.joiner
  jest.spyOn(app.joiner, 'join').mockImplementation(async (request, options) => {
    const output = await join(request, options)
    app.join.cancelJoin()
    return output
  })
  await app.join.startJoin()
  expect(app.join.getState()).toMatchObject({ job: { status: 'cancelled' }, result: null })
  expect(listOrphanedFiles(app)).toEqual([])
})

test('a finished video is kept when it fills the disk', async () => {
  const app = await launchWithClips()
  const { join } = app.joiner
  jest
    .spyOn(app.joiner, 'join')
    .mockImplementation((request, options) =>
      join(request, options).finally(() => app.files.setFreeBytes(0))
    )
  await app.join.startJoin()
  expect((await launchApp(app)).join.getState().result).toMatchObject({ durationMs: 20_000 })
})

test('a second start during a job is ignored', async () => {
  const app = await launchWithClips()
  await Promise.all([app.join.startJoin(), app.join.startJoin()])
  expect(app.joiner.calls.requests).toHaveLength(1)
})

test('a clip that disappears before the join is named and flagged', async () => {
  const app = await launchWithClips()
  const { sourceUri } = getClips(app)[1]
  await app.files.delete(sourceUri)
  await app.join.startJoin()
  expect(app.join.getState().job.errorMessage).toMatch(/^Clip 2 /)
  expect(app.draft.getState().problems).toEqual({ [sourceUri]: 'missing' })
})

test('a retry starts no job while a clip is missing', async () => {
  const app = await launchWithClips()
  await app.files.delete(getClips(app)[1].sourceUri)
  expect(await app.join.retryJoin()).toBe(false)
})

test('a failed record write moves the result back, and Save can be repeated', async () => {
  const app = await launchWithClips()
  await app.join.startJoin()
  const filesBefore = app.files.listAllFiles()
  jest.spyOn(app.keyValue, 'setItem').mockRejectedValueOnce(new Error('I/O error'))
  await expect(app.join.saveResult('Trip')).rejects.toThrow('I/O error')
  expect(app.files.listAllFiles()).toEqual(filesBefore)
  await app.join.saveResult('Trip')
  expect(getTitles(app)).toEqual(['Trip'])
})

test('a video stays saved when both its record write and the rollback fail', async () => {
  const app = await launchWithClips()
  await app.join.startJoin()
  jest.spyOn(app.keyValue, 'setItem').mockImplementationOnce(async () => {
    jest.spyOn(app.files, 'move').mockRejectedValueOnce(new Error('I/O error'))
    throw new Error('I/O error')
  })
  await app.join.saveResult('Trip')
  expect(getTitles(await launchApp(app))).toEqual(['Trip'])
})

test('Save resolves before the sources are deleted', async () => {
  const app = await launchWithClips()
  await app.join.startJoin()
  const deleteFile = app.files.delete
  jest
    .spyOn(app.files, 'delete')
    .mockImplementation((uri) =>
      uri.includes('/draft/') ? new Promise(() => {}) : deleteFile(uri)
    )
  await app.join.saveResult('Trip')
  expect(getClips(app)).toEqual([])
})

test('concurrent saves store one video', async () => {
  const app = await launchWithClips()
  await app.join.startJoin()
  await Promise.all([app.join.saveResult('Trip'), app.join.saveResult('Trip')])
  expect(getTitles(app)).toEqual(['Trip'])
})

describe('saving a result that was reopened at launch', () => {
  test('clears the draft that it was joined from', async () => {
    const app = await launchWithClips()
    await app.join.startJoin()
    const relaunchedApp = await launchApp(app)
    await relaunchedApp.join.saveResult('Trip')
    expect(getClips(relaunchedApp)).toEqual([])
  })

  test('keeps a draft that was edited while the result could not be read', async () => {
    const firstApp = await launchWithClips()
    await firstApp.join.startJoin()
    const { readText } = firstApp.files
    const failSidecarRead = (uri) =>
      uri.endsWith('record.json') ? Promise.reject(new Error('I/O error')) : readText(uri)
    const secondApp = await launchApp({
      files: { ...firstApp.files, readText: failSidecarRead },
      keyValue: firstApp.keyValue
    })
    secondApp.system.advanceClock(60_000)
    await addVideos(secondApp, 1)

    const thirdApp = await launchApp(firstApp)
    await thirdApp.join.saveResult('Trip')
    expect(getTitles(thirdApp)).toEqual(['Trip'])
    expect(getClips(thirdApp)).toHaveLength(3)
  })
})

test('Save clears the draft after the clock moved backwards', async () => {
  const app = await launchWithClips()
  app.system.advanceClock(-3_600_000)
  await app.join.startJoin()
  await app.join.saveResult('Trip')
  expect(getClips(app)).toEqual([])
})

describe('free space for 20 s of clips', () => {
  test.each([
    [47_999_999, { freeBytes: 47_999_999, requiredBytes: 48_000_000 }],
    [48_000_000, null],
    [null, null]
  ])('%s free bytes give the shortage %j', async (freeBytes, expected) => {
    const app = await launchWithClips()
    app.files.setFreeBytes(freeBytes)
    expect(await app.join.findSpaceShortage()).toEqual(expected)
  })

  test('a larger estimate from the joiner raises the requirement', async () => {
    const app = await launchWithClips()
    jest.spyOn(app.joiner, 'estimateSizeBytes').mockResolvedValue(41_000_000)
    await app.draft.updateClip(getClips(app)[0].id, { isMuted: true })
    app.files.setFreeBytes(50_000_000)
    expect(await app.join.findSpaceShortage()).toMatchObject({ requiredBytes: 82_000_000 })
  })

  test('an estimate that is still running is awaited', async () => {
    const app = await launchWithClips()
    jest
      .spyOn(app.joiner, 'estimateSizeBytes')
      .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(41_000_000))))
    await addVideos(app, 1)
    app.files.setFreeBytes(80_000_000)
    expect(await app.join.findSpaceShortage()).toMatchObject({ requiredBytes: 82_000_000 })
  })
})

describe('the expected request', () => {
  test('equals the request that Join then sends', async () => {
    const app = await launchWithClips()
    await app.draft.updateClip(getClips(app)[0].id, { startMs: 1500 })
    await app.join.startJoin()
    expect(app.joiner.calls.expectedRequests.at(-1)).toEqual(app.joiner.calls.requests[0])
  })

  test('is withdrawn by Discard', async () => {
    const app = await launchWithClips()
    await app.join.startJoin()
    await app.join.discardResult()
    expect(app.joiner.calls.expectedRequests.at(-1)).toBeNull()
  })

  test('is not set while a reopened result is unsaved', async () => {
    const app = await launchWithClips()
    await app.join.startJoin()
    expect((await launchApp(app)).joiner.calls.expectedRequests).toEqual([])
  })
})
