import { redirectSystemPath } from './redirectSystemPath'

const SHARE_URL = 'retick://dataUrl=retickShareKey?nonce=8A1F#text'

test('a share that launches the app starts on the home screen', () => {
  expect(redirectSystemPath({ path: SHARE_URL, initial: true })).toBe('/')
})

test('a share keeps the current screen of a running app', () => {
  expect(redirectSystemPath({ path: SHARE_URL, initial: false })).toBeNull()
})

test('an add-row URL becomes a path with the same encoded query', () => {
  const path = 'retick://add-row?text=salt%20%26%20pepper'

  expect(redirectSystemPath({ path, initial: true })).toBe('/add-row?text=salt%20%26%20pepper')
})

test.each(['retick://table/1', 'retick://dataUrl=other#unknown', 'retick://%E0%A4%A', ''])(
  'passes "%s" to the router unchanged',
  (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBe(path)
  },
)
