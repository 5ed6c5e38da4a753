// Run by ./check-phone-build, in a copy of the project after `expo prebuild` and `expo export`.
import plist from '@expo/plist'
import { AndroidConfig, XML } from 'expo/config-plugins'
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { describe, test } from 'node:test'

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest

const readText = (path: string) => readFileSync(path, 'utf8')
const getAppManifestPath = (sourceSet: string) => `android/app/src/${sourceSet}/AndroidManifest.xml`

function listBundleSources(platform: string): string[] {
  const directory = `dist/_expo/static/js/${platform}`
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readText(`${directory}/${name}`)).sources)
}

function runAutolinking(command: string, platform: string) {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json']
  return JSON.parse(execFileSync('npx', commandArguments, { encoding: 'utf8' }))
}

function findJoinerModule(platform: string) {
  return runAutolinking('resolve', platform).modules.find(
    ({ packageName }) => packageName === 'joiner'
  )
}

function listLibraryManifestPaths(): string[] {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
    ({ projects }) => projects ?? []
  )
  const { dependencies } = runAutolinking('react-native-config', 'android')
  const reactNativeProjects = Object.values(dependencies).flatMap(
    ({ platforms }) => platforms.android ?? []
  )
  return [...expoProjects, ...reactNativeProjects]
    .map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
}

const libraryManifestPaths = listLibraryManifestPaths()

/** Merges the manifests in Gradle's order of priority. Maven dependencies are not included. */
async function listPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
  const paths = [...libraryManifestPaths, getAppManifestPath('main'), getAppManifestPath(buildType)]
  const permissions = new Set<string>()
  for (const path of paths) {
    const { manifest } = await XML.readXMLAsync({ path })
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '')
      if (attributes['tools:node'] === 'remove') permissions.delete(name)
      else permissions.add(name)
    }
  }
  return [...permissions].sort()
}

for (const platform of ['ios', 'android']) {
  describe(`${platform} bundle`, () => {
    const sources = listBundleSources(platform)

    test('holds the phone entry point, the routes and the native encoder', () => {
      for (const path of [
        '/index.tsx',
        '/app/_layout.tsx',
        '/modules/joiner/src/nativeEncoder.ts'
      ]) {
        assert.ok(sources.includes(path), `${path} is missing`)
      }
    })

    test('holds no preview code and no test code', () => {
      const forbiddenPattern = /^\/(dev|test)\/|\.test\.tsx?$|\/@mediabunny\/aac-encoder\//

      assert.deepEqual(
        sources.filter((path) => forbiddenPattern.test(path)),
        []
      )
    })
  })
}

describe('Android project', () => {
  test('has the application id', () => {
    assert.match(readText('android/app/build.gradle'), /applicationId 'app\.reelknit'/)
  })

  test('a release build has no INTERNET, camera, microphone, location or media permission', async () => {
    assert.deepEqual(await listPermissions('release'), [
      'ACCESS_NETWORK_STATE',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE'
    ])
  })

  test('a debug build keeps INTERNET for Metro', async () => {
    assert.ok((await listPermissions('debug')).includes('INTERNET'))
  })

  test('the storage permissions end at Android 12', async () => {
    const { manifest } = await readAndroidManifestAsync(getAppManifestPath('main'))

    const maxSdkVersions = manifest['uses-permission']
      .filter((permission) => permission.$['android:name'].endsWith('_EXTERNAL_STORAGE'))
      .map((permission) => permission.$['android:maxSdkVersion'])

    assert.deepEqual(maxSdkVersions, ['32', '32'])
  })

  test('backup is off', async () => {
    const manifest = await readAndroidManifestAsync(getAppManifestPath('main'))

    assert.equal(getMainApplicationOrThrow(manifest).$['android:allowBackup'], 'false')
  })

  test('has no playback service, picture-in-picture or development scheme', () => {
    assert.doesNotMatch(readText(getAppManifestPath('main')), /<service|PictureInPicture|exp\+/)
  })

  test('raises the size limit of AsyncStorage', () => {
    assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m)
  })

  test('autolinking finds the joiner module', () => {
    const [project] = findJoinerModule('android').projects

    assert.equal(project.modules[0].classifier, 'app.reelknit.joiner.JoinerModule')
  })
})

describe('iOS project', () => {
  const infoPlist = plist.parse(readText('ios/Reelknit/Info.plist'))
  const privacyManifest = plist.parse(readText('ios/Reelknit/PrivacyInfo.xcprivacy'))
  const xcodeProject = readText('ios/Reelknit.xcodeproj/project.pbxproj')

  test('has the bundle identifier', () => {
    assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.reelknit"?;/)
  })

  test('has usage descriptions only for Photos and the development launcher', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))

    assert.deepEqual(usageKeys.sort(), [
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription'
    ])
  })

  test('gives its own reasons for Photos access', () => {
    assert.match(infoPlist.NSPhotoLibraryUsageDescription, /^Reelknit opens/)
    assert.match(infoPlist.NSPhotoLibraryAddUsageDescription, /^Reelknit adds/)
  })

  test('has the build phase that strips local network access from a release', () => {
    assert.match(xcodeProject, /Strip Local Network Keys for Release/)
  })

  test('has no background modes', () => {
    assert.equal(infoPlist.UIBackgroundModes, undefined)
  })

  test('is dark and portrait', () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Dark')
    assert.doesNotMatch(infoPlist.UISupportedInterfaceOrientations.join(), /Landscape/)
  })

  test('backs up AsyncStorage', () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false)
  })

  test('the privacy manifest declares no tracking and no collected data', () => {
    assert.equal(privacyManifest.NSPrivacyTracking, false)
    assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, [])
  })

  test('the privacy manifest lists the required-reason APIs', () => {
    const categories = privacyManifest.NSPrivacyAccessedAPITypes.map(
      (api) => api.NSPrivacyAccessedAPIType
    )

    assert.deepEqual(categories.sort(), [
      'NSPrivacyAccessedAPICategoryDiskSpace',
      'NSPrivacyAccessedAPICategoryFileTimestamp',
      'NSPrivacyAccessedAPICategorySystemBootTime',
      'NSPrivacyAccessedAPICategoryUserDefaults'
    ])
  })

  test('autolinking finds the joiner module', () => {
    const { pods, modules } = findJoinerModule('apple')

    assert.equal(pods[0].podName, 'ReelknitJoiner')
    assert.equal(modules[0].class, 'JoinerModule')
  })
})
