import type { FileService } from '../../src/services/files'
import type { PickedFile, PickerService } from '../../src/services/pickers'
import { writeFile } from '../files/opfs'
import type { SimulatedDevice } from '../preview/simulatedDevice'

export interface BrowserPickers extends PickerService {
  /** While `action` runs, the pickers return `selection` instead of opening the file chooser. */
  runWithSelection(selection: File[], action: () => Promise<unknown>): Promise<void>
}

interface ChooserOptions {
  accept: string
  multiple: boolean
}

function openFileChooser(options: ChooserOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options
  })
  document.body.append(input)

  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])))
    input.addEventListener('cancel', () => resolve([]))
    input.click()
  }).finally(() => input.remove())
}

/** Like some phone pickers, the file chooser ignores the selection limit. */
export function createBrowserPickers(files: FileService, device: SimulatedDevice): BrowserPickers {
  const pickerDirectoryUri = `${files.cacheDirectoryUri}/picker`
  let presetSelection: File[] | null = null

  async function copyToCache(file: File): Promise<PickedFile> {
    const extension = /\.\w+$/.exec(file.name)?.[0] ?? ''
    const uri = `${pickerDirectoryUri}/${crypto.randomUUID()}${extension}`
    await files.createDirectory(pickerDirectoryUri)
    await writeFile(uri, file)
    return { uri, name: file.name }
  }

  async function pickFiles(options: ChooserOptions): Promise<PickedFile[]> {
    const selection = presetSelection ?? (await openFileChooser(options))
    return Promise.all(selection.map(copyToCache))
  }

  const hasVideoAccess = async (): Promise<boolean> => !device.hasCondition('isAccessDenied')

  return {
    requestVideoAccess: hasVideoAccess,
    hasVideoAccess,
    pickVideos: () => pickFiles({ accept: 'video/*', multiple: true }),
    // Only Android destroys the app while its picker is open.
    takePendingVideos: async () => [],
    pickMp3: async () => (await pickFiles({ accept: 'audio/mpeg', multiple: false }))[0] ?? null,
    clearCache: () => files.delete(pickerDirectoryUri),
    async runWithSelection(selection, action) {
      presetSelection = selection
      try {
        await action()
      } finally {
        presetSelection = null
      }
    }
  }
}
