import '@expo/metro-runtime'

import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'

import { createJoiner } from './modules/joiner/src/createJoiner'
import { excludeFromBackup, nativeEncoder } from './modules/joiner/src/nativeEncoder'
import { App } from './src/App'
import type { Services } from './src/services'
import { readBuildConfig } from './src/services/device/buildConfig'
import { createDeviceFiles } from './src/services/device/files'
import { deviceKeyValue } from './src/services/device/keyValue'
import { createDevicePickers } from './src/services/device/pickers'
import { deviceSystem } from './src/services/device/system'

const files = createDeviceFiles(excludeFromBackup)

const services: Services = {
  config: readBuildConfig(),
  files,
  joiner: createJoiner({ encoder: nativeEncoder, files }),
  keyValue: deviceKeyValue,
  pickers: createDevicePickers(files),
  system: deviceSystem
}

function DeviceApp(): ReactElement {
  return <App services={services} />
}

registerRootComponent(DeviceApp)
