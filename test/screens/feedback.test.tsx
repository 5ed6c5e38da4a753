import { screen } from '@testing-library/react-native'
import { doubleTapButton, pressButton, pressDialogButton, typeText } from './support/interactions'
import { relaunchApp, renderApp } from './support/renderApp'

const MESSAGE = 'Please add captions'

async function renderFeedback(message = MESSAGE) {
  const app = await renderApp({ initialUrl: '/feedback' })
  await typeText('Message', message)
  return app
}

const getMailBody = ({ system }) => new URL(system.calls.openedUrls[0]).searchParams.get('body')

describe('Send', () => {
  it.each([10, 1000])('opens the mail composer for %i characters', async (characterCount) => {
    const { services } = await renderFeedback('a'.repeat(characterCount))

    await pressButton('Send')

    expect(services.system.calls.openedUrls).toEqual([expect.stringMatching(/^mailto:feedback@reelknit\.example\?/)])
  })

  it('includes the contact', async () => {
    const { services } = await renderFeedback()
    await typeText('Contact (optional)', 'sam@example.com')

    await pressButton('Send')

    expect(getMailBody(services)).toContain('Contact: sam@example.com')
  })

  it('keeps reserved characters, emoji and right-to-left text in the body', async () => {
    const message = '../ 100% #1 &cc=a@example.com? 🎬 رحلة'
    const { services } = await renderFeedback(message)

    await pressButton('Send')

    expect(getMailBody(services)).toContain(message)
  })

  it('opens one composer on a double tap', async () => {
    const { services } = await renderFeedback()

    await doubleTapButton('Send')

    expect(services.system.calls.openedUrls).toHaveLength(1)
  })

  it('keeps the message and does not claim delivery', async () => {
    await renderFeedback()

    await pressButton('Send')

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE)
    expect(screen.queryByText(/\bsent\b/i)).not.toBeOnTheScreen()
  })

  it('opens the share sheet when there is no mail app', async () => {
    const { services } = await renderFeedback()
    services.system.setMailAppInstalled(false)

    await pressButton('Send')

    expect(services.system.calls.sharedFiles).toMatchObject([{ content: expect.stringContaining(MESSAGE) }])
  })

  it('reports when the share sheet fails too', async () => {
    const { services } = await renderFeedback()
    services.system.setMailAppInstalled(false)
    jest.spyOn(services.system, 'shareFile').mockRejectedValue(new Error('No activity found'))

    await pressButton('Send')

    expect(screen.getByText(/^Couldn’t open an app/)).toBeOnTheScreen()
  })
})

it('opens the share sheet on Share instead, although a mail app exists', async () => {
  const { services } = await renderFeedback()

  await pressButton('Share instead')

  expect(services.system.calls).toMatchObject({ openedUrls: [], sharedFiles: [{ mimeType: 'text/plain' }] })
})

describe.each(['Send', 'Share instead'])('validation on %s', (buttonName) => {
  it.each([
    [9, 'Write at least 10 characters'],
    [1001, 'Use 1000 characters or fewer']
  ])('rejects %i characters', async (characterCount, expectedError) => {
    const { services } = await renderFeedback('a'.repeat(characterCount))

    await pressButton(buttonName)

    expect(screen.getByText(expectedError)).toBeOnTheScreen()
    expect(services.system.calls).toMatchObject({ openedUrls: [], sharedFiles: [] })
  })
})

describe('the typed text', () => {
  it('survives a restart, valid or not', async () => {
    const app = await renderFeedback('Half a ')
    await typeText('Contact (optional)', 'sam@')

    await relaunchApp(app, '/feedback')

    expect(screen.getByLabelText('Message')).toHaveProp('value', 'Half a ')
    expect(screen.getByLabelText('Contact (optional)')).toHaveDisplayValue('sam@')
  })

  it('is removed from storage by Clear', async () => {
    const app = await renderFeedback()
    await pressButton('Clear')
    await pressDialogButton('Clear')

    await relaunchApp(app, '/feedback')

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
  })

  it('stays when Clear is declined', async () => {
    await renderFeedback()
    await pressButton('Clear')

    await pressDialogButton('Cancel')

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE)
  })
})
