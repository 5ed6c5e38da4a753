import { createFakeMp3, createFakeVideo } from '../doubles'
// This fixture is what released versions have stored. Never edit it; add one per format version.
import version1 from './fixtures/version1.json'
import { createDevice, launchApp } from './support/launchApp'

const DOCUMENT_URI = createDevice().files.documentDirectoryUri

async function launchFixture({ records, sidecars, mediaPaths }) {
  const { files, keyValue } = createDevice()
  async function writeFile(path, text) {
    await files.createDirectory(`${DOCUMENT_URI}/${path.replace(/\/[^/]+$/, '')}`)
    await files.writeText(`${DOCUMENT_URI}/${path}`, text)
  }
  for (const [key, record] of Object.entries(records))
    await keyValue.setItem(key, JSON.stringify(record))
  for (const [path, record] of Object.entries(sidecars))
    await writeFile(path, JSON.stringify(record))
  for (const path of mediaPaths) {
    await writeFile(path, (path.endsWith('.mp3') ? createFakeMp3() : createFakeVideo()).content)
  }
  return launchApp({ files, keyValue })
}

const relativizeUris = (value) =>
  JSON.parse(JSON.stringify(value).replaceAll(`${DOCUMENT_URI}/`, ''))

describe('format version 1', () => {
  test('opens the draft', async () => {
    const { draft, problems } = (await launchFixture(version1)).draft.getState()
    expect(relativizeUris(draft)).toMatchObject(version1.records.draft.data)
    expect(relativizeUris(problems)).toEqual({ 'draft/clip-c.mp4': 'unreadable' })
  })

  test('opens a draft without the optional fields, with every option off', async () => {
    const fixture = structuredClone(version1)
    const { data } = fixture.records.draft
    for (const field of ['audioFileStartMs', 'fadeOutAudio', 'keepClipAudio', 'musicVolume'])
      delete data[field]
    for (const field of ['fileName', 'isMuted', 'rotation']) delete data.clips[0][field]
    expect((await launchFixture(fixture)).draft.getState().draft).toMatchObject({
      clips: [{ startMs: 1200, isMuted: false, rotation: 0 }, { id: 'clip-b' }, { id: 'clip-c' }],
      audioFileStartMs: 0,
      fadeOutAudio: false,
      keepClipAudio: false
    })
  })

  test('opens the saved video', async () => {
    const { videos } = (await launchFixture(version1)).library.getState()
    expect(relativizeUris(videos)).toMatchObject([version1.records['video:saved-1'].data])
  })

  test('opens the unsaved result', async () => {
    expect(relativizeUris((await launchFixture(version1)).join.getState().result)).toMatchObject({
      ...version1.sidecars['pending/unsaved-1/record.json'].data,
      fileUri: 'pending/unsaved-1/Joined-20270108-1001.mp4'
    })
  })

  test('opens the feedback', async () => {
    const { feedback } = (await launchFixture(version1)).settings.getState()
    expect(feedback).toEqual({ message: 'Please add captions', contact: 'sam@mail.example' })
  })

  test('continues the save count', async () => {
    const app = await launchFixture(version1)
    await app.settings.recordSave()
    expect(JSON.parse(app.keyValue.values.get('prefs')).data).toEqual({
      ...version1.records.prefs.data,
      joinsCompleted: 5
    })
  })

  test('keeps every file', async () => {
    const paths = [...version1.mediaPaths, ...Object.keys(version1.sidecars)]
    expect((await launchFixture(version1)).files.listAllFiles()).toEqual(
      paths.map((path) => `Documents/${path}`).sort()
    )
  })
})
