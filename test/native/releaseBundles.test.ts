import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { REPOSITORY_ROOT, runExpo } from './runExpo'

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f'
const IOS_ONLY_DIRECTORIES = [
  '/node_modules/expo-widgets/',
  '/node_modules/react-native-cloud-storage/',
  '/node_modules/@expo/ui/build/swift-ui/',
]

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'retick-export-'))

beforeAll(() => {
  runExpo(REPOSITORY_ROOT, ['export', '--source-maps', '--output-dir', outputDirectory])
})

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }))

function getBundlePath(platform: string, directory = outputDirectory): string {
  const metadata = JSON.parse(fs.readFileSync(path.join(directory, 'metadata.json'), 'utf8'))
  return path.join(directory, metadata.fileMetadata[platform].bundle)
}

/** Returns the bundled modules under `directory`, which is relative to the repository root. */
function findModules(platform: string, directory: string): string[] {
  const sourceMap = JSON.parse(fs.readFileSync(`${getBundlePath(platform)}.map`, 'utf8'))
  return sourceMap.sources.filter((source: string) => source.startsWith(directory))
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    const header = fs.readFileSync(getBundlePath(platform)).subarray(0, 8)

    expect(header.toString('hex')).toBe(HERMES_MAGIC_NUMBER)
  })

  test('contains the link redirect among its routes', () => {
    expect(findModules(platform, '/app/')).toContain('/app/+native-intent.ts')
  })

  test.each(['/dev/', '/test/'])('contains nothing from %s', (directory) => {
    expect(findModules(platform, directory)).toEqual([])
  })
})

test.each(IOS_ONLY_DIRECTORIES)('only the iOS bundle contains %s', (directory) => {
  expect(findModules('ios', directory)).not.toEqual([])
  expect(findModules('android', directory)).toEqual([])
})

test('the Android bundle is at most 7 MB', () => {
  expect(fs.statSync(getBundlePath('android')).size).toBeLessThanOrEqual(7_000_000)
})

// Bytecode contains the stylesheet's strings even without the call, so this test reads JavaScript.
test('the bundle injects the compiled NativeWind styles', () => {
  const directory = path.join(outputDirectory, 'javascript')
  runExpo(REPOSITORY_ROOT, ['export', '-p', 'android', '--no-bytecode', '--output-dir', directory])

  const code = fs.readFileSync(getBundlePath('android', directory), 'utf8')

  expect(code.includes('injectData)({"$compiled":true')).toBe(true)
})
