import { ignoreRejection } from '../lib/promises'
import type { PickedFile, PickerService } from '../services/pickers'

export type ImportKind = 'videos' | 'audio'

/** Tracks the running imports. They overlap when Android delivers a pending selection. */
export class ImportTracker {
  private runningCount = 0
  private resolveSelection: ((pickedFiles: PickedFile[]) => void) | null = null

  constructor(
    private readonly pickers: PickerService,
    private readonly onChange: (activeImport: ImportKind | null) => void
  ) {}

  /** The last import to end clears the pickers' cache, which the others may still be reading. */
  async runImport(kind: ImportKind, task: () => Promise<void>): Promise<void> {
    this.runningCount++
    this.onChange(kind)
    try {
      await task()
    } finally {
      if (this.runningCount === 1) await ignoreRejection(this.pickers.clearCache())
      this.runningCount--
      if (this.runningCount === 0) this.onChange(null)
    }
  }

  /** Settles as `selection` does, or resolves with no files when `abandonSelection` is called. */
  waitForSelection(selection: Promise<PickedFile[]>): Promise<PickedFile[]> {
    return new Promise((resolve, reject) => {
      this.resolveSelection = resolve
      selection.then(resolve, reject)
    })
  }

  abandonSelection(): void {
    this.resolveSelection?.([])
  }
}
