import fs from 'node:fs'

import type { Encoder, MediaProbe, RenderOptions } from '../../modules/joiner/src/encoder.types'
import type { RenderPlan } from '../../modules/joiner/src/plan.types'
import { JoinError } from '../../src/services/joiner'
import { generateWithFfmpeg } from '../media/fixtureCache'
import { generateVideo, type VideoOptions } from '../media/generate'
import { inspectMedia } from '../media/inspect'

/** Every rendered audio track holds this tone, which tells it apart from copied audio. */
export const RENDERED_FREQUENCY = 1000

/** Changes what one call of `render` does. */
export interface RenderScript {
  /** Runs at progress 0.5, while a partial output exists. */
  onHalfway?(): unknown
  /** Waits at progress 0.5 until the render is aborted or `resumeRender` is called. */
  stalls?: boolean
  error?: Error
  videoOverrides?: VideoOptions
}

export interface ScriptedEncoder extends Encoder {
  renderPlans: RenderPlan[]
  /** The next calls of `render` each take one script. */
  queueScripts(...scripts: RenderScript[]): void
  resumeRender(): void
  getActiveRenderCount(): number
  setForeground(isForeground: boolean): void
}

/** A fixture with the tracks, size and duration of `plan`. It does not show the sources. */
function generateOutput({ video, audio }: RenderPlan, overrides?: VideoOptions): string {
  const path = generateVideo({
    durationSeconds: video ? (video.frameCount - 0.5) / video.frameRate : 0.1,
    ...(video && { width: video.format.width, height: video.format.height }),
    color: 'blue',
    tone: audio && {
      frequency: RENDERED_FREQUENCY,
      durationSeconds: audio.sampleCount / audio.sampleRate
    },
    ...overrides
  })
  return video ? path : generateWithFfmpeg(['-i', path, '-vn', '-c', 'copy'], 'mp4')
}

function probeFile(uri: string): MediaProbe {
  const { video, audio } = inspectMedia(uri)
  const describeTrack = ({ durationSeconds }: { durationSeconds: number }) => ({
    durationUs: Math.round(durationSeconds * 1e6),
    isDecodable: true
  })
  return {
    video: video && { ...describeTrack(video), width: video.width, height: video.height },
    audio: audio && describeTrack(audio)
  }
}

export function createScriptedEncoder(): ScriptedEncoder {
  const renderPlans: RenderPlan[] = []
  const scripts: RenderScript[] = []
  const listeners = new Set<(isForeground: boolean) => void>()
  let resumeRender = () => {}
  let activeRenderCount = 0

  async function runScript(plan: RenderPlan, { signal, onProgress }: RenderOptions) {
    const script = scripts.shift() ?? {}
    fs.writeFileSync(plan.outputUri, 'partial', { flag: 'wx' })
    onProgress(0.5)
    script.onHalfway?.()
    if (script.stalls && !signal.aborted) {
      await new Promise<void>((resolve) => {
        resumeRender = resolve
        signal.addEventListener('abort', () => resolve())
      })
    }
    if (signal.aborted) throw new JoinError('cancelled', 'signal was aborted')
    if (script.error) throw script.error
    fs.copyFileSync(generateOutput(plan, script.videoOverrides), plan.outputUri)
    onProgress(1)
  }

  return {
    renderPlans,
    queueScripts: (...nextScripts) => void scripts.push(...nextScripts),
    resumeRender: () => resumeRender(),
    getActiveRenderCount: () => activeRenderCount,
    setForeground: (isForeground) => listeners.forEach((listener) => listener(isForeground)),
    async probe(uri) {
      try {
        return probeFile(uri)
      } catch {
        throw new JoinError('source_unreadable', 'ffprobe failed', uri)
      }
    },
    thumbnail: async ({ outputUri }) => fs.writeFileSync(outputUri, 'jpeg'),
    getSupportedFormat: async (format) => format,
    async render(plan, options) {
      renderPlans.push(plan)
      activeRenderCount++
      try {
        await runScript(plan, options)
      } catch (error) {
        fs.rmSync(plan.outputUri, { force: true })
        throw error
      } finally {
        activeRenderCount--
      }
    },
    addAppStateListener(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
