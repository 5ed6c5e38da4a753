export interface PickedFile {
  /** A copy in the picker's cache, never the user's original. The caller moves or deletes it. */
  uri: string
  /** The display name, when the system reports one. Untrusted text. */
  name: string | null
}

export interface PickerService {
  /** Prompts when the system allows it. Limited access counts as granted. */
  requestVideoAccess(): Promise<boolean>
  /** Never prompts. */
  hasVideoAccess(): Promise<boolean>
  /**
   * Resolves with the videos in tap order, or with none when the user cancels. `selectionLimit` is
   * at least 1, and some pickers ignore it. One unreadable video rejects the whole selection.
   */
  pickVideos(selectionLimit: number): Promise<PickedFile[]>
  /** Resolves, once, with a selection that arrived after Android destroyed the activity. */
  takePendingVideos(): Promise<PickedFile[]>
  /** Resolves with null when the user cancels. */
  pickMp3(): Promise<PickedFile | null>
  /** Deletes every copy that is still in the pickers' caches. */
  clearCache(): Promise<void>
}
