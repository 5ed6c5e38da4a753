import type { FileService } from '../../src/services/files'
import type { SimulatedDevice } from './simulatedDevice'

const READY_EVENT_NAME = 'previewready'

/** What the running app exposes to the control panel and to browser tests. */
export interface PreviewApi {
  device: SimulatedDevice
  files: FileService
  addSamples(): Promise<void>
}

declare global {
  interface Window {
    previewApi?: PreviewApi
  }
}

/** Publishes `api` on the window that holds the panel. Outside a frame, `parent` is this window. */
export function publishPreviewApi(api: PreviewApi): void {
  window.parent.previewApi = api
  window.parent.dispatchEvent(new Event(READY_EVENT_NAME))
}

export function getPreviewApi(): PreviewApi | undefined {
  return window.previewApi
}

export function subscribeToPreviewApi(listener: () => void): () => void {
  window.addEventListener(READY_EVENT_NAME, listener)
  return () => window.removeEventListener(READY_EVENT_NAME, listener)
}
