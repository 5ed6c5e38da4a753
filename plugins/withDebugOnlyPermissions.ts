import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins'
import { join } from 'node:path'

const RELEASE_MANIFEST_PATH = 'app/src/release/AndroidManifest.xml'

function createReleaseManifest(permissions: string[]): AndroidConfig.Manifest.AndroidManifest {
  return {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools'
      },
      'uses-permission': permissions.map((permission) => ({
        $: { 'android:name': permission, 'tools:node': 'remove' }
      })),
      queries: []
    }
  }
}

/**
 * Removes `permissions` from Android release builds, whose manifest overrides the main manifest and
 * every library's. `android.blockedPermissions` would remove them from debug builds too.
 */
const withDebugOnlyPermissions: ConfigPlugin<{ permissions: string[] }> = (
  config,
  { permissions }
) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        join(androidConfig.modRequest.platformProjectRoot, RELEASE_MANIFEST_PATH),
        createReleaseManifest(permissions)
      )
      return androidConfig
    }
  ])

export default withDebugOnlyPermissions
