import appConfig from '../../app.json'
import { createJoiner } from '../../modules/joiner/src/createJoiner'
import type { Services } from '../../src/services'
import type { FileService } from '../../src/services/files'
import { createWebCodecsEncoder } from '../encoder/webCodecsEncoder'
import { createBrowserFiles } from '../files/browserFiles'
import type { SimulatedDevice } from '../preview/simulatedDevice'
import { createBrowserKeyValue } from './browserKeyValue'
import { createBrowserPickers, type BrowserPickers } from './browserPickers'
import { createBrowserSystem } from './browserSystem'

/** Below the space warning's threshold for even the shortest join. */
const LOW_FREE_BYTES = 2_000_000

export interface BrowserServices extends Services {
  pickers: BrowserPickers
}

export async function createBrowserServices(device: SimulatedDevice): Promise<BrowserServices> {
  const browserFiles = await createBrowserFiles()
  const files: FileService = {
    ...browserFiles,
    getFreeBytes: async () =>
      device.hasCondition('isSpaceLow') ? LOW_FREE_BYTES : browserFiles.getFreeBytes()
  }
  const encoder = createWebCodecsEncoder({
    addAppStateListener: (listener) => device.addAppStateListener(listener)
  })

  return {
    config: {
      appVersion: appConfig.expo.version,
      feedbackEmail: 'feedback@reelknit.example',
      storeUrl: 'https://store.example/reelknit'
    },
    files,
    joiner: createJoiner({ encoder, files }),
    keyValue: createBrowserKeyValue(),
    pickers: createBrowserPickers(files, device),
    system: createBrowserSystem(device)
  }
}
