import type { ConfirmOptions } from '../ui/ConfirmDialog'

export function createDeleteConfirmation(videoCount: number): ConfirmOptions {
  return {
    title: videoCount === 1 ? 'Delete this video?' : `Delete ${videoCount} videos?`,
    message: 'This can’t be undone. Your original clips and any copies in Photos are kept.',
    confirmLabel: 'Delete',
    isDestructive: true
  }
}
