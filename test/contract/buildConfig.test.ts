import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { readReleaseSettings } from '../../plugins/releaseSettings'
import { readBuildConfig } from '../../src/services/device/buildConfig'

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }))

test('has the feedback address and the store URL of this platform', () => {
  Constants.expoConfig!.extra = readReleaseSettings({
    REELKNIT_FEEDBACK_EMAIL: 'feedback@reelknit.example',
    REELKNIT_APP_STORE_URL: 'https://ios.example',
    REELKNIT_PLAY_STORE_URL: 'https://android.example'
  })

  expect(readBuildConfig()).toEqual({
    appVersion: '1.2.3',
    feedbackEmail: 'feedback@reelknit.example',
    storeUrl: `https://${Platform.OS}.example`
  })
})

test('has null for the settings that the build did not set', () => {
  Constants.expoConfig!.extra = readReleaseSettings({})

  expect(readBuildConfig()).toEqual({ appVersion: '1.2.3', feedbackEmail: null, storeUrl: null })
})
