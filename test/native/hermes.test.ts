import fs from 'node:fs'

import { createClip, createRequest } from '../joiner/requests'
import { generateFile } from '../media/fixtureCache'
import { generateVideo } from '../media/generate'
import { measureAudio, readVideoPacketHashes } from '../media/inspect'
import { compileForHermes, isHermesAvailable, runOnHermes } from './hermesRunner'

const testOnHermes = isHermesAvailable ? it : it.skip

testOnHermes('plans, copies and verifies a join on Hermes', () => {
  const paths = [440, 880].map((frequency) =>
    generateVideo({ bFrameCount: 3, tone: { frequency } })
  )
  const stdout = runOnHermes(compileForHermes(require.resolve('./hermesEntry')), {
    request: createRequest(paths.map((path) => createClip(path))),
    contents: Object.fromEntries(paths.map((path) => [path, [...fs.readFileSync(path)]]))
  })

  const { bytes, ...result } = JSON.parse(stdout)
  expect(result).toEqual({ durationMs: 4000 })
  const outputPath = generateFile(Uint8Array.from(bytes), 'mp4')
  expect(readVideoPacketHashes(outputPath)).toEqual(paths.flatMap(readVideoPacketHashes))
  expect(measureAudio(outputPath, [2.1, 3.9]).frequency).toBeCloseTo(880, -1)
})
