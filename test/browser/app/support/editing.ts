import type { Locator, Page } from '@playwright/test'
import { pressButton } from './preview'
import { test } from './test'

interface PresentedFrame {
  uri: string
  /** Seconds in the source. */
  mediaTime: number
  displayTimeMs: number
}

export function getTimeField(page: Page, name: 'Start' | 'End') {
  return page.getByRole('textbox', { name, exact: true })
}

/** Opens Trim from Create and types both times, without saving. */
export async function enterTrim(page: Page, clipNumber: number, start: string, end: string) {
  await pressButton(page, `Trim Clip ${clipNumber}`)
  await getTimeField(page, 'Start').fill(start)
  await getTimeField(page, 'End').fill(end)
}

export async function clickTrack(track: Locator, fraction: number) {
  const { width, height } = await track.boundingBox()
  await track.click({ position: { x: width * fraction, y: height / 2 } })
}

/** Returns the path of a screenshot of `element`, for the functions in media/inspect.ts. */
export async function captureElement(element: Locator) {
  const path = test.info().outputPath('element.png')
  await element.screenshot({ path })
  return path
}

/** Returns a function that lists the frames that playing videos have presented since this call. */
export async function recordPresentedFrames(page: Page) {
  const handle = await page.evaluateHandle(() => {
    const frames: PresentedFrame[] = []
    function recordNextFrame(video: HTMLVideoElement) {
      video.requestVideoFrameCallback((displayTimeMs, { mediaTime }) => {
        frames.push({ uri: video.src, mediaTime, displayTimeMs })
        if (!video.paused) recordNextFrame(video)
      })
    }
    document.addEventListener(
      'play',
      (event) => recordNextFrame(event.target as HTMLVideoElement),
      true
    )
    return frames
  })
  return () => handle.jsonValue()
}
