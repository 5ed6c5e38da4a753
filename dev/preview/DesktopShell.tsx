import type { ReactElement } from 'react'
import { ControlPanel } from './ControlPanel'

export const APP_FRAME_NAME = 'reelknit-app'

/** Loads this page again in an iframe, so that modals and window dimensions stay phone-sized. */
export function DesktopShell(): ReactElement {
  return (
    <main className="preview-desktop">
      <iframe name={APP_FRAME_NAME} title="Reelknit" src={window.location.href} allow="autoplay; fullscreen" />
      <ControlPanel />
    </main>
  )
}
