import type { FileService } from './files'
import type { Joiner } from './joiner'
import type { KeyValueService } from './keyValue'
import type { PickerService } from './pickers'
import type { BuildConfig, SystemService } from './system'

/** Everything that the app needs from its host. An entry point builds it and passes it to `App`. */
export interface Services {
  config: BuildConfig
  files: FileService
  joiner: Joiner
  keyValue: KeyValueService
  pickers: PickerService
  system: SystemService
}
