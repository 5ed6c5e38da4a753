import { generateFile } from '../../media/fixtureCache'
import { generateMp3, generateVideo } from '../../media/generate'
import {
  expect,
  findAccessibilityViolations,
  openApp,
  pressButton,
  pressControl,
  test
} from './support'
import { generateVideos, getButton, openWithVideos, pickMp3 } from './support/create'

const SOUNDTRACK_ROW = /^Soundtrack/

test.beforeEach(async ({ page }) => {
  await openWithVideos(page, [...generateVideos(1, 2), generateVideo({ tone: null })])
  await pressButton(page, SOUNDTRACK_ROW)
})

test('acceptance 7: removing the soundtrack clip reverts to the original audio with a notice', async ({
  page
}) => {
  await pressControl(page.getByRole('radio', { name: 'Use audio of clip 2' }))
  await pressButton(page, 'Done')
  await expect(getButton(page, SOUNDTRACK_ROW)).toContainText('Use audio of clip 2')

  await pressButton(page, 'Remove Clip 2')

  await expect(getButton(page, SOUNDTRACK_ROW)).toContainText('Keep original audio')
  await expect(page.getByRole('alert')).toContainText('It was the soundtrack')
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test('a video without an audio track cannot be the soundtrack', async ({ page }) => {
  await expect(page.getByRole('radio', { name: 'Use audio of clip 3' })).toBeDisabled()
})

test('an MP3 that cannot be decoded is refused', async ({ page }) => {
  await pickMp3(page, generateFile('not audio', 'mp3'))

  await expect(page.getByRole('alert')).toContainText('Audio file not supported')
  await expect(page.getByRole('radio', { name: 'Keep original audio of each clip' })).toBeChecked()
  expect(await findAccessibilityViolations(page)).toEqual([])
})

test('a tap on a slider sets where the song starts', async ({ page }) => {
  await pickMp3(page, generateMp3({ durationSeconds: 21 }))
  const slider = page.getByRole('slider', { name: 'Start the song at' })
  await slider.scrollIntoViewIfNeeded()
  const { width, height } = await slider.boundingBox()

  await pressControl(slider, { position: { x: width / 2, y: height * 0.7 } })

  await expect(slider).toContainText('00:10')
})

test('the MP3 and its options survive a restart', async ({ page }) => {
  const keepClipAudioSwitch = page.getByRole('switch', { name: 'Keep clip sound under the music' })
  await pickMp3(page, generateMp3({ durationSeconds: 21 }))
  await pressControl(keepClipAudioSwitch)
  expect(await findAccessibilityViolations(page)).toEqual([])

  await openApp(page)
  await pressButton(page, SOUNDTRACK_ROW)

  await expect(page.getByRole('radio', { name: /\.mp3 00:21$/ })).toBeChecked()
  await expect(keepClipAudioSwitch).toBeChecked()
})
