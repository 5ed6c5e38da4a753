import * as fc from 'fast-check'

import { createMailtoUrl, feedbackFormSchema } from './feedback'

const config = { appVersion: '1.2.3', feedbackEmail: 'hi@reelknit.example', storeUrl: null }
const createUrl = (message) => new URL(createMailtoUrl({ message, contact: '' }, config))

test.each([
  [9, false],
  [10, true],
  [1000, true],
  [1001, false]
])('a message of %d emoji has the validity %s', (length, expected) => {
  expect(feedbackFormSchema.safeParse({ message: '🎉'.repeat(length), contact: '' }).success).toBe(
    expected
  )
})

test('any message stays in the body of the mail link', () => {
  const unit = fc.constantFrom(
    '/',
    '..',
    '%',
    '%0A',
    '#',
    '&bcc=a@b',
    '?',
    '+',
    ' ',
    '\n',
    '🎉',
    'ש'
  )
  fc.assert(
    fc.property(fc.string({ unit }), (message) => {
      expect(Object.fromEntries(createUrl(message).searchParams)).toEqual({
        subject: 'Reelknit feedback',
        body: `${message}\n\nReelknit 1.2.3`.replaceAll('\n', '\r\n')
      })
    }),
    { seed: 1 }
  )
})

test('an unpaired surrogate becomes the replacement character', () => {
  expect(createUrl('a\ud83cb').searchParams.get('body')).toMatch('a\ufffdb')
})

test('the mail link has no recipient when no address is configured', () => {
  expect(
    createMailtoUrl({ message: 'Hello', contact: '' }, { ...config, feedbackEmail: null })
  ).toMatch(/^mailto:\?/)
})
