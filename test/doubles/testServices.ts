import type { Services } from '../../src/services'
import type { BuildConfig } from '../../src/services/system'
import { createMemoryFiles, type MemoryFiles } from './memoryFiles'
import { createMemoryKeyValue, type MemoryKeyValue } from './memoryKeyValue'
import { createRecordingSystem, type RecordingSystem } from './recordingSystem'
import { createScriptedPickers, type ScriptedPickers } from './scriptedPickers'
import { createStandInJoiner, type StandInJoiner } from './standInJoiner'

export interface TestServices extends Services {
  files: MemoryFiles
  joiner: StandInJoiner
  keyValue: MemoryKeyValue
  pickers: ScriptedPickers
  system: RecordingSystem
}

interface TestServicesOptions {
  config?: Partial<BuildConfig>
  files?: MemoryFiles
  keyValue?: MemoryKeyValue
}

const DEFAULT_CONFIG: BuildConfig = {
  appVersion: '1.2.3',
  feedbackEmail: 'feedback@reelknit.example',
  storeUrl: 'https://store.example/reelknit'
}

/** Pass the `files` and `keyValue` of earlier services to simulate a relaunch. */
export function createTestServices({
  config,
  files = createMemoryFiles(),
  keyValue = createMemoryKeyValue()
}: TestServicesOptions = {}): TestServices {
  return {
    config: { ...DEFAULT_CONFIG, ...config },
    files,
    joiner: createStandInJoiner(files),
    keyValue,
    pickers: createScriptedPickers(files),
    system: createRecordingSystem(files)
  }
}
