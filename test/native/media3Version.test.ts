import { readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

/** The distinct versions of a module's Media3 dependencies, with Gradle variables resolved. */
function listMedia3Versions(moduleDirectory: string) {
  const buildScript = readFileSync(join(moduleDirectory, 'android/build.gradle'), 'utf8')
  const definitions = [...buildScript.matchAll(/def (\w+) = "(.+)"/g)]
  const variables = new Map(definitions.map(([, name, value]) => [`\${${name}}`, value]))
  const dependencies = [...buildScript.matchAll(/"androidx\.media3:[\w-]+:(.+)"/g)]
  return [...new Set(dependencies.map(([, version]) => variables.get(version) ?? version))]
}

test('the joiner uses the Media3 version of expo-video, because an app can hold only one', () => {
  const expectedVersions = listMedia3Versions(dirname(require.resolve('expo-video/package.json')))

  expect(expectedVersions).toEqual([expect.stringMatching(/^\d+\.\d+\.\d+$/)])
  expect(listMedia3Versions(join(__dirname, '../../modules/joiner'))).toEqual(expectedVersions)
})
