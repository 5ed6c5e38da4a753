import type { ImportKind } from './importTracker'
import type { Draft, SourceProblems } from './model'
import type { DraftNotice } from './notices'

export interface DraftState {
  draft: Draft
  /** False when the stored draft could not be read. Edits are ignored until `loadDraft` succeeds. */
  isLoaded: boolean
  /** True when the latest write failed. The next edit or `writeDraft` retries it. */
  hasWriteFailed: boolean
  problems: SourceProblems
  /** Set from opening a picker until its files are in the draft. */
  activeImport: ImportKind | null
  isAccessDenied: boolean
  notice: DraftNotice | null
}

export function createInitialState(draft: Draft): DraftState {
  return {
    draft,
    isLoaded: false,
    hasWriteFailed: false,
    problems: {},
    activeImport: null,
    isAccessDenied: false,
    notice: null
  }
}
