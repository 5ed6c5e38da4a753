import { useActionState, useSyncExternalStore, type ReactElement } from 'react'
import { getPreviewApi, subscribeToPreviewApi, type PreviewApi } from './previewApi'
import type { DeviceConditions } from './simulatedDevice'

const CONDITION_SWITCHES: { name: keyof DeviceConditions; label: string }[] = [
  { name: 'isAccessDenied', label: 'Photo access denied' },
  { name: 'isSpaceLow', label: 'Low storage space' },
  { name: 'isMailAppMissing', label: 'No mail app' },
  { name: 'isInBackground', label: 'App in the background' }
]

export function ControlPanel(): ReactElement {
  const api = useSyncExternalStore(subscribeToPreviewApi, getPreviewApi)

  return (
    <aside className="preview-panel" aria-label="Preview controls">
      <header>
        <img src="/favicon.png" alt="" width={44} height={44} />
        <div>
          <h1>Reelknit</h1>
          <p>Browser preview of the phone app</p>
        </div>
      </header>
      {api ? (
        <>
          <SamplesForm api={api} />
          <DeviceControls api={api} />
        </>
      ) : (
        <p>Starting…</p>
      )}
    </aside>
  )
}

function SamplesForm({ api }: { api: PreviewApi }): ReactElement {
  const [hasFailed, addSamples, isPending] = useActionState(
    () =>
      api.addSamples().then(
        () => false,
        () => true
      ),
    false
  )

  return (
    <form action={addSamples}>
      <button disabled={isPending}>{isPending ? 'Adding…' : 'Add sample clips and music'}</button>
      <p role="status">
        {hasFailed
          ? 'The samples could not be loaded. Is the dev server still running?'
          : 'No video at hand? This puts three clips and an MP3 in the draft.'}
      </p>
    </form>
  )
}

function DeviceControls({ api: { device } }: { api: PreviewApi }): ReactElement {
  const { conditions, requests } = useSyncExternalStore(
    (listener) => device.addListener('change', listener),
    () => device.getState()
  )
  const requestItems = requests.map(({ title, detail }, index) => (
    <li key={index}>
      {title}
      {detail && <p>{detail}</p>}
    </li>
  ))

  return (
    <>
      <section>
        <h2>Simulate</h2>
        <ul>
          {CONDITION_SWITCHES.map(({ name, label }) => (
            <li key={name}>
              <label>
                {label}
                <input
                  type="checkbox"
                  role="switch"
                  checked={conditions[name]}
                  onChange={(event) => device.setCondition(name, event.target.checked)}
                />
              </label>
            </li>
          ))}
        </ul>
      </section>
      <section aria-live="polite">
        <h2>On a phone, this would open</h2>
        {requests.length > 0 ? (
          <ul>{requestItems.reverse()}</ul>
        ) : (
          <p>Sharing, mail, settings and review requests appear here.</p>
        )}
      </section>
    </>
  )
}
