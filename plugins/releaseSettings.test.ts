import { readReleaseSettings } from './releaseSettings'

test('reads each setting from its environment variable', () => {
  const settings = readReleaseSettings({
    REELKNIT_FEEDBACK_EMAIL: 'feedback@reelknit.example',
    REELKNIT_APP_STORE_URL: 'https://apple.example/id1',
    REELKNIT_PLAY_STORE_URL: 'https://play.example/details?id=app.reelknit'
  })

  expect(settings).toEqual({
    feedbackEmail: 'feedback@reelknit.example',
    appStoreUrl: 'https://apple.example/id1',
    playStoreUrl: 'https://play.example/details?id=app.reelknit'
  })
})

test('has no default values', () => {
  expect(readReleaseSettings({})).toEqual({})
})

test('treats an empty variable as unset', () => {
  expect(readReleaseSettings({ REELKNIT_FEEDBACK_EMAIL: '' })).toEqual({})
})

test.each([
  ['REELKNIT_FEEDBACK_EMAIL', 'feedback at reelknit.example'],
  ['REELKNIT_APP_STORE_URL', 'apple.example/id1'],
  ['REELKNIT_PLAY_STORE_URL', 'http://play.example']
])('names %s when its value is "%s"', (name, value) => {
  expect(() => readReleaseSettings({ [name]: value })).toThrow(name)
})
