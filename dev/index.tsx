import './preview/ignoreInterruptedPlayback'
import '@expo/metro-runtime'
import './preview/preview.css'

import { registerRootComponent } from 'expo'
import { App } from '../src/App'
import { colors } from '../src/theme/tokens'
import { APP_FRAME_NAME, DesktopShell } from './preview/DesktopShell'
import { NarrowShell } from './preview/NarrowShell'
import { PreviewApiPublisher } from './preview/PreviewApiPublisher'
import { SimulatedDevice } from './preview/simulatedDevice'
import { createBrowserServices } from './services/browserServices'

/** Matches the breakpoint in preview.css. */
const MIN_DESKTOP_WIDTH = 780

const isInAppFrame = window.name === APP_FRAME_NAME

async function startApp(): Promise<void> {
  const device = new SimulatedDevice()
  const services = await createBrowserServices(device)
  const app = (
    <App services={services}>
      <PreviewApiPublisher device={device} services={services} />
    </App>
  )
  registerRootComponent(() => (isInAppFrame ? app : <NarrowShell>{app}</NarrowShell>))
}

for (const [name, color] of Object.entries(colors)) document.documentElement.style.setProperty(`--${name}`, color)

if (!isInAppFrame && window.innerWidth >= MIN_DESKTOP_WIDTH) registerRootComponent(DesktopShell)
else void startApp()
