// Renders the preview's sample media. Run it with `npx tsx dev/commands/renderSamples.ts`.
import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import path from 'node:path'
import { chromium, type Page } from '@playwright/test'
import type { Size } from '../../src/lib/geometry'
import { drawBalloons, drawCampfire, drawSunset } from '../samples/scenes'
import {
  BIRDS_FILTER,
  createMusicFilter,
  FIRE_FILTER,
  MUSIC_SECONDS,
  WAVES_FILTER
} from '../samples/sounds'
import { getLaunchOptions } from './chromium'

const OUTPUT_DIRECTORY = path.join(__dirname, '../public/samples')
const FRAME_RATE = 30

interface SampleClip extends Size {
  fileName: string
  durationSeconds: number
  drawFrame: (time: number) => string
  audioFilter: string
}

const SAMPLE_CLIPS: SampleClip[] = [
  {
    fileName: 'Sunset.mp4',
    width: 1280,
    height: 720,
    durationSeconds: 8,
    drawFrame: drawSunset,
    audioFilter: WAVES_FILTER
  },
  {
    fileName: 'Balloons.mp4',
    width: 720,
    height: 1280,
    durationSeconds: 6,
    drawFrame: drawBalloons,
    audioFilter: BIRDS_FILTER
  },
  {
    fileName: 'Campfire.mp4',
    width: 720,
    height: 720,
    durationSeconds: 5,
    drawFrame: drawCampfire,
    audioFilter: FIRE_FILTER
  }
]

/** Returns the frames as concatenated PNG files. */
async function renderFrames(page: Page, clip: SampleClip): Promise<Buffer> {
  await page.setViewportSize({ width: clip.width, height: clip.height })
  const frames: Buffer[] = []
  for (let index = 0; index < clip.durationSeconds * FRAME_RATE; index++) {
    await page.setContent(
      `<svg width="100%" height="100%" style="position: fixed; inset: 0">${clip.drawFrame(index / FRAME_RATE)}</svg>`
    )
    frames.push(await page.screenshot())
  }
  return Buffer.concat(frames)
}

function encodeSample(fileName: string, argumentGroups: string[][], input?: Buffer): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName)
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...argumentGroups.flat(), outputPath], { input })
}

function encodeClip(clip: SampleClip, frames: Buffer): void {
  const argumentGroups = [
    ['-f', 'image2pipe', '-framerate', `${FRAME_RATE}`, '-i', '-'],
    ['-filter_complex', clip.audioFilter, '-t', `${clip.durationSeconds}`],
    ['-vf', 'scale=out_color_matrix=bt709,format=yuv420p'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ['-c:v', 'libx264', '-crf', '26', '-g', `${FRAME_RATE}`],
    ['-c:a', 'aac', '-b:a', '64k', '-ac', '2', '-movflags', '+faststart']
  ]
  encodeSample(clip.fileName, argumentGroups, frames)
}

async function renderSamples(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  encodeSample('Daydream.mp3', [
    ['-filter_complex', createMusicFilter(), '-t', `${MUSIC_SECONDS}`],
    ['-b:a', '64k']
  ])

  const browser = await chromium.launch(getLaunchOptions())
  const page = await browser.newPage()
  for (const clip of SAMPLE_CLIPS) encodeClip(clip, await renderFrames(page, clip))
  await browser.close()
}

void renderSamples()
