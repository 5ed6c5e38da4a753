import { launchApp, saveVideo } from './support/launchApp'

test('the review prompt follows the third save only, across restarts', async () => {
  let app = await launchApp()
  const requestCounts = []
  for (const title of ['First', 'Second', 'Third', 'Fourth']) {
    await saveVideo(app, title)
    requestCounts.push(app.system.calls.reviewRequestCount)
    app = await launchApp(app)
  }
  expect(requestCounts).toEqual([0, 0, 1, 0])
})

test('a failed read of the preferences does not reset them', async () => {
  const app = await launchApp()
  await app.settings.recordSave()
  await app.settings.recordSave()
  jest.spyOn(app.keyValue, 'getItem').mockRejectedValueOnce(new Error('I/O error'))
  await app.settings.recordSave()
  expect(JSON.parse(app.keyValue.values.get('prefs')).data.joinsCompleted).toBe(2)
})

test('unsent feedback survives a restart', async () => {
  const app = await launchApp()
  await app.settings.updateFeedback({ message: 'Half a', contact: '' })
  expect((await launchApp(app)).settings.getState().feedback).toEqual({
    message: 'Half a',
    contact: ''
  })
})
