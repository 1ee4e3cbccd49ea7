import * as Linking from 'expo-linking'
import { ShareIntentModule } from 'expo-share-intent'
import { Platform } from 'react-native'
import { nativeShareReceiver } from './nativeShareReceiver'

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }))
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }))
jest.mock('expo-share-intent', () => ({
  getShareExtensionKey: () => 'retickShareKey',
  ShareIntentModule: {
    addListener: jest.fn(),
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  },
}))

const SHARE_URL = 'retick://dataUrl=retickShareKey?nonce=8A1F#text'
const nativeModule = jest.mocked(ShareIntentModule)

function subscribeOn(platform: 'ios' | 'android', launchUrl: string | null = null) {
  jest.clearAllMocks()
  jest.replaceProperty(Platform, 'OS', platform)
  jest.mocked(Linking.getLinkingURL).mockReturnValue(launchUrl)
  const listener = jest.fn()
  nativeShareReceiver.subscribe(listener)
  return listener
}

function emitShare(value: unknown) {
  nativeModule?.addListener.mock.lastCall?.[1]({ value })
}

test.each([
  ['ios', SHARE_URL, [[SHARE_URL]]],
  ['ios', 'retick://dataUrl=other#unknown', []],
  ['ios', null, []],
  ['android', null, [['']]],
] as const)('a launch on %s with URL %s requests shares %j', (platform, url, expectedCalls) => {
  subscribeOn(platform, url)

  expect(nativeModule?.getShareIntent.mock.calls).toEqual(expectedCalls)
})

test('requests the share when the iOS extension opens the running app', () => {
  subscribeOn('ios')

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: SHARE_URL })

  expect(nativeModule?.getShareIntent).toHaveBeenCalledWith(SHARE_URL)
})

test.each([
  ['iOS text', '{"text":"Milk\\nEggs","type":"text"}', 'Milk\nEggs'],
  [
    'an iOS link',
    '{"weburls":[{"url":"https://a.example","meta":""}],"type":"weburl"}',
    'https://a.example',
  ],
  ['Android text', { text: 'Milk', files: null, type: 'text' }, 'Milk'],
  ['an Android file', { text: null, files: [{ fileName: 'a.txt' }], type: 'file' }, ''],
  ['a null payload', null, ''],
])('reads %s', (_description, payload, expectedText) => {
  const listener = subscribeOn('ios')

  emitShare(payload)

  expect(listener.mock.calls).toEqual([[expectedText]])
})

test('clears a delivered share, so that it is not delivered again', () => {
  subscribeOn('ios')

  emitShare('{"text":"Milk","type":"text"}')

  expect(nativeModule?.clearShareIntent).toHaveBeenCalledWith('retickShareKey')
})
