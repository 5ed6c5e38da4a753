import type { SystemService } from '../../src/services/system'
import { readFile } from '../files/opfs'
import type { SimulatedDevice, SystemRequest } from '../preview/simulatedDevice'

function downloadFile(file: File): void {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(file)
  link.download = file.name
  link.click()
  URL.revokeObjectURL(link.href)
}

function describeMail({ pathname, searchParams }: URL): SystemRequest {
  const lines = [
    `To: ${decodeURIComponent(pathname)}`,
    `Subject: ${searchParams.get('subject') ?? ''}`,
    searchParams.get('body') ?? ''
  ]
  return { title: 'Mail composer', detail: lines.join('\n') }
}

/** Videos leave as downloads. Everything else that a phone would open is logged in the panel. */
export function createBrowserSystem(device: SimulatedDevice): SystemService {
  return {
    async shareFile(uri, mimeType) {
      const file = await readFile(uri)
      const isVideo = mimeType === 'video/mp4'
      if (isVideo) downloadFile(file)
      device.logRequest({ title: 'Share sheet', detail: isVideo ? file.name : await file.text() })
    },
    async saveToPhotos(uri) {
      if (device.hasCondition('isAccessDenied')) return 'denied'
      const file = await readFile(uri)
      downloadFile(file)
      device.logRequest({ title: 'Photos', detail: file.name })
      return 'saved'
    },
    async openUrl(url) {
      if (!url.startsWith('mailto:')) return device.logRequest({ title: 'Link', detail: url })
      if (device.hasCondition('isMailAppMissing')) throw new Error('No app handles mailto: URLs')
      device.logRequest(describeMail(new URL(url)))
    },
    openSettings: async () => device.logRequest({ title: 'System settings' }),
    async requestReview() {
      device.logRequest({ title: 'Review prompt' })
      return true
    },
    // The preview has no auto-lock and no vibration motor.
    setKeepAwake: () => {},
    playHaptic: () => {},
    addForegroundListener: (listener) =>
      device.addAppStateListener((isForeground) => {
        if (isForeground) listener()
      }),
    createId: () => crypto.randomUUID(),
    getCurrentDate: () => new Date()
  }
}
