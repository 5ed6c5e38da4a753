import { screen } from '@testing-library/react-native'
import { createCorruptFile, createFakeMp3, createFakeVideo } from '../doubles'
import { getDraft } from './support/create'
import { advanceTime, getButton, pressButton, pressElement, runAccessibilityAction } from './support/interactions'
import { relaunchApp } from './support/renderApp'
import { getRadio, getSoundtrackRow, pickMp3, renderSoundtrackSheet } from './support/soundtrack'

const ORIGINAL_AUDIO = 'Keep original audio of each clip'
const UNSUPPORTED_MESSAGE = 'Audio file not supported'

it('keeps the original audio by default', async () => {
  await renderSoundtrackSheet()

  expect(getRadio(ORIGINAL_AUDIO)).toBeChecked()
})

it('closes the sheet on Done', async () => {
  await renderSoundtrackSheet()

  await pressButton('Done')

  expect(screen.queryByText(ORIGINAL_AUDIO)).not.toBeOnTheScreen()
})

describe('a clip as the soundtrack', () => {
  async function renderWithSecondClipSelected() {
    await renderSoundtrackSheet()
    await pressElement(getRadio('Use audio of clip 2'))
    await pressButton('Done')
  }

  it('is named in the soundtrack row', async () => {
    await renderWithSecondClipSelected()

    expect(getSoundtrackRow()).toHaveTextContent(/Use audio of clip 2/)
  })

  it.each([
    [/no sound/, createFakeVideo({ hasAudio: false })],
    [/can’t be played/, createCorruptFile()]
  ])('is disabled with the reason %s', async (reason, video) => {
    await renderSoundtrackSheet([video])

    expect(getRadio('Use audio of clip 1')).toBeDisabled()
    expect(getRadio('Use audio of clip 1')).toHaveTextContent(reason)
  })

  it('follows its clip when the clips are reordered', async () => {
    await renderWithSecondClipSelected()

    await runAccessibilityAction('Clip 2', 'moveDown')

    expect(getSoundtrackRow()).toHaveTextContent(/Use audio of clip 3/)
  })

  it('reverts with a notice when its clip is removed', async () => {
    await renderWithSecondClipSelected()

    await pressButton('Remove Clip 2')

    expect(getSoundtrackRow()).toHaveTextContent(/Keep original audio/)
    expect(screen.getByText(/It was the soundtrack/)).toBeOnTheScreen()
  })

  it('is restored by Undo', async () => {
    await renderWithSecondClipSelected()
    await pressButton('Remove Clip 2')

    await pressButton('Undo')

    expect(getSoundtrackRow()).toHaveTextContent(/Use audio of clip 2/)
  })
})

describe('an MP3 as the soundtrack', () => {
  async function renderWithMp3() {
    const app = await renderSoundtrackSheet()
    await pickMp3(app, createFakeMp3({ name: 'song.mp3', durationMs: 20_000 }))
    return app
  }

  async function relaunchWithoutMp3() {
    const app = await renderWithMp3()
    await app.services.files.delete(getDraft(app).audioFileUri)
    return relaunchApp(app)
  }

  it('is selected with its name and duration', async () => {
    await renderWithMp3()

    expect(getRadio('song.mp3')).toBeChecked()
    expect(getRadio('song.mp3')).toHaveTextContent(/00:20/)
  })

  it('is named in the soundtrack row', async () => {
    await renderWithMp3()

    await pressButton('Done')

    expect(getSoundtrackRow()).toHaveTextContent(/song\.mp3/)
  })

  it('can be selected again without the picker', async () => {
    await renderWithMp3()
    await pressElement(getRadio(ORIGINAL_AUDIO))
    expect(getRadio('song.mp3')).not.toBeChecked()

    await pressElement(getRadio('song.mp3'))

    expect(getRadio('song.mp3')).toBeChecked()
  })

  it('can be replaced', async () => {
    const app = await renderWithMp3()

    await pickMp3(app, createFakeMp3({ name: 'other.mp3' }))

    expect(getRadio('other.mp3')).toBeChecked()
    expect(screen.queryByText('song.mp3')).not.toBeOnTheScreen()
  })

  it('is kept when its replacement cannot be decoded', async () => {
    const app = await renderWithMp3()

    await pickMp3(app, createCorruptFile())

    expect(screen.getByText(UNSUPPORTED_MESSAGE)).toBeOnTheScreen()
    expect(getRadio('song.mp3')).toBeChecked()
  })

  it('is flagged and blocks Join when its file is gone', async () => {
    await relaunchWithoutMp3()

    expect(getSoundtrackRow()).toHaveTextContent(/MP3 file is missing/)
    expect(getButton('Join')).toBeDisabled()
  })

  it('can be picked again when its file is gone', async () => {
    const app = await relaunchWithoutMp3()
    await pressElement(getSoundtrackRow())

    await pickMp3(app)

    expect(screen.queryByText(/MP3 file is missing/)).not.toBeOnTheScreen()
  })
})

describe('importing an MP3', () => {
  async function startSlowFailingImport() {
    const { services } = await renderSoundtrackSheet()
    jest
      .spyOn(services.pickers, 'pickMp3')
      .mockImplementation(() => new Promise((_resolve, reject) => setTimeout(reject, 5000, new Error('I/O error'))))
    await pressElement(getRadio('Pick MP3 file'))
  }

  it('shows the importing state', async () => {
    await startSlowFailingImport()

    expect(getRadio('Pick MP3 file')).toHaveTextContent(/Importing…/)
  })

  it('shows a failure that comes after the sheet was closed', async () => {
    await startSlowFailingImport()
    await pressButton('Done')

    await advanceTime(5000)

    expect(screen.getByText(/^That file couldn’t be added/)).toBeOnTheScreen()
  })

  it('keeps the soundtrack when the picker is cancelled', async () => {
    await renderSoundtrackSheet()

    await pressElement(getRadio('Pick MP3 file'))

    expect(getRadio(ORIGINAL_AUDIO)).toBeChecked()
  })

  it('clears the error when another option is selected', async () => {
    const app = await renderSoundtrackSheet()
    await pickMp3(app, createCorruptFile())

    await pressElement(getRadio('Use audio of clip 1'))

    expect(screen.queryByText(UNSUPPORTED_MESSAGE)).not.toBeOnTheScreen()
  })
})
