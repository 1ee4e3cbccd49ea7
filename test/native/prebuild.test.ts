import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { AndroidConfig, IOSConfig } from 'expo/config-plugins'
import { REPOSITORY_ROOT, runExpo } from './runExpo'

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'app-intents', 'assets', 'plugins', 'src']

const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'retick-prebuild-'))

beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true })
  }
  fs.symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'))
  runExpo(projectRoot, ['prebuild', '--no-install'])
})

afterAll(() => fs.rmSync(projectRoot, { recursive: true }))

function readProjectFile(filePath: string): string {
  return fs.readFileSync(path.join(projectRoot, filePath), 'utf8')
}

/** Returns the XML without the whitespace between its tags. */
function readCompactXml(filePath: string): string {
  return readProjectFile(filePath).replace(/>\s+</g, '><')
}

describe('iOS', () => {
  const APP_ENTITLEMENTS = 'ios/Retick/Retick.entitlements'

  test('the app depends on the widget and share extensions', async () => {
    const target = await IOSConfig.Target.findApplicationTargetWithDependenciesAsync(
      projectRoot,
      'Retick',
    )

    const names = target.dependencies?.map((dependency) => dependency.name)
    expect(names?.sort()).toEqual(['ExpoWidgetsTarget', 'ShareExtension'])
  })

  test.each([
    APP_ENTITLEMENTS,
    'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements',
    'ios/ShareExtension/ShareExtension.entitlements',
  ])('%s lists the App Group once', (filePath) => {
    expect(readCompactXml(filePath)).toContain(
      '<key>com.apple.security.application-groups</key><array><string>group.app.retick</string></array>',
    )
  })

  test('the app is entitled to its iCloud Drive container', () => {
    expect(readCompactXml(APP_ENTITLEMENTS)).toContain(
      '<key>com.apple.developer.ubiquity-container-identifiers</key><array><string>iCloud.app.retick</string></array>',
    )
  })

  test('the app has no push entitlement', () => {
    expect(readProjectFile(APP_ENTITLEMENTS)).not.toContain('aps-environment')
  })

  test('the only permission prompt is the one that expo-dev-client strips from a release', () => {
    const usageKeys = readProjectFile('ios/Retick/Info.plist').match(/\w+UsageDescription/g)

    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription'])
  })

  test('the share extension accepts only text', () => {
    expect(readCompactXml('ios/ShareExtension/ShareExtension-Info.plist')).toContain(
      '<dict><key>NSExtensionActivationSupportsText</key><true/></dict>',
    )
  })

  test.each([
    [
      'offers the Lock Screen families',
      '.accessoryCircular, .accessoryRectangular, .accessoryInline',
    ],
    ['renders again at each reset', 'entry.repeatAtUpcomingSlots()'],
  ])('the widget %s', (_description, expectedCode) => {
    expect(readProjectFile('ios/ExpoWidgetsTarget/ChecklistWidget.swift')).toContain(expectedCode)
  })

  test('the app target compiles the intent sources', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot)

    const [, target] = IOSConfig.Target.findNativeTargetByName(project, 'Retick')
    expect(target).toMatchObject({
      fileSystemSynchronizedGroups: [{ comment: 'app-intents' }],
    })
  })
})

describe('Android', () => {
  function readManifest() {
    return AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectRoot, 'android/app/src/main/AndroidManifest.xml'),
    )
  }

  test('the manifest declares the widget receiver', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest())

    const intentFilters = application.receiver?.flatMap((receiver) => receiver['intent-filter'])
    expect(intentFilters?.flatMap((filter) => filter?.action)).toContainEqual({
      $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' },
    })
  })

  test('the manifest declares the activity that configures a widget', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest())

    const names = application.activity?.map((activity) => activity.$['android:name'])
    expect(names).toContain('.WidgetConfigurationActivity')
  })

  test('the main activity accepts shared text', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest())

    expect(activity['intent-filter']).toContainEqual({
      action: [{ $: { 'android:name': 'android.intent.action.SEND' } }],
      category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
      data: [{ $: { 'android:mimeType': 'text/*' } }],
    })
  })

  test.each([
    ['discards a replayed intent before any module reads it', /ACTION_MAIN.*super\.onCreate/s],
    ['stores a new intent for the initial URL', /fun onNewIntent[^}]*setIntent\(intent\)/],
  ])('the main activity %s', (_description, expectedCode) => {
    const source = readProjectFile('android/app/src/main/java/app/retick/MainActivity.kt')

    expect(source).toMatch(expectedCode)
  })

  test('the main activity references shortcuts.xml', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest())

    expect(activity).toHaveProperty('meta-data', [
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ])
  })

  test.each([
    '<capability android:name="actions.intent.UPDATE_ITEM_LIST">',
    '<url-template android:value="retick://add-row{?table,text}" />',
  ])('shortcuts.xml contains %s', (element) => {
    expect(readProjectFile('android/app/src/main/res/xml/shortcuts.xml')).toContain(element)
  })

  test('the manifest requests only network access and vibration', async () => {
    const { manifest } = await readManifest()

    const names = manifest['uses-permission']
      ?.filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name'])
    expect(names).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE'])
  })
})
