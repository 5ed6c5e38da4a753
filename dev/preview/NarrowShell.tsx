import { useState, type ReactElement, type ReactNode } from 'react'
import { ControlPanel } from './ControlPanel'

/** The app fills the window. The controls are below it, reached by scrolling the page. */
export function NarrowShell({ children }: { children: ReactNode }): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false)

  return (
    <>
      {children}
      <details className="preview-drawer" onToggle={(event) => setIsPanelOpen(event.currentTarget.open)}>
        <summary>Developer controls</summary>
        {isPanelOpen && <ControlPanel />}
      </details>
    </>
  )
}
