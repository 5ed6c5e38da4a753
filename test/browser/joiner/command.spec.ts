import { spawnSync } from 'node:child_process'
import { copyFileSync, existsSync, writeFileSync } from 'node:fs'
import { expect, test } from '@playwright/test'
import { generateVideo } from '../../media/generate'
import { inspectMedia } from '../../media/inspect'

const CLIP_NAME = 'trip #1 100% a%20b é 🎉.MP4'

function runJoinCommand(job: unknown) {
  const [jobPath, outputPath] = ['job.json', 'output.mp4'].map((name) =>
    test.info().outputPath(name)
  )
  copyFileSync(generateVideo(), test.info().outputPath(CLIP_NAME))
  writeFileSync(jobPath, JSON.stringify(job))
  const { status, stdout } = spawnSync('npm', ['run', '-s', 'join', '--', jobPath, outputPath], {
    encoding: 'utf8'
  })
  return { status, result: JSON.parse(stdout), outputPath }
}

test('the join command reads paths relative to the job file', () => {
  const { status, result, outputPath } = runJoinCommand({
    clips: [{ path: CLIP_NAME }, { path: CLIP_NAME }]
  })

  expect([status, result]).toEqual([0, { joinMs: expect.any(Number) }])
  expect(inspectMedia(outputPath).video?.frameCount).toBe(120)
})

const INVALID_CLIPS: [string, object, string][] = [
  ['a wrong type', { path: CLIP_NAME, startMs: '1s' }, 'clips[1].startMs'],
  ['a missing input', { path: 'missing.mp4' }, 'missing.mp4'],
  ['a trim past the end', { path: CLIP_NAME, endMs: 9000 }, 'clips[1] has an invalid trim']
]

for (const [name, clip, expectedText] of INVALID_CLIPS) {
  test(`the join command names the cause of ${name}`, () => {
    const { status, result, outputPath } = runJoinCommand({ clips: [{ path: CLIP_NAME }, clip] })

    expect([status, existsSync(outputPath)]).toEqual([1, false])
    expect(result.message).toContain(expectedText)
  })
}
