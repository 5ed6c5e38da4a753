import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { ConfirmDialog, type ConfirmOptions } from '../components/ui/ConfirmDialog'

type Confirm = (options: ConfirmOptions) => Promise<boolean>

interface ConfirmRequest {
  options: ConfirmOptions
  resolve: (isConfirmed: boolean) => void
}

const ConfirmContext = createContext<Confirm | null>(null)

/** Shows the requested dialogs one at a time, in order. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<ConfirmRequest[]>([])
  const [currentRequest] = queue

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss()
    return new Promise((resolve) => setQueue((requests) => [...requests, { options, resolve }]))
  }, [])

  function handleClose(isConfirmed: boolean): void {
    setQueue((requests) => requests.filter((request) => request !== currentRequest))
    currentRequest.resolve(isConfirmed)
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {currentRequest && <ConfirmDialog {...currentRequest.options} onClose={handleClose} />}
    </ConfirmContext>
  )
}

/** Returns a function that opens a dialog and resolves with true when the user confirms. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext)
  if (!confirm) throw new Error('useConfirm must be called inside ConfirmProvider')
  return confirm
}
