/** Replaces the Java half of react-native-android-widget. Its JavaScript is real. */
import { AppRegistry } from 'react-native'
import { registerWidgetHandlers } from '@/features/widgets/registerWidgetHandlers'
import { createWidgetHost } from '@/platform/widgets/createWidgetHost'
import { saveWidgetTableId } from '@/platform/widgets/widgetTableIds.android'
import { createTestContext } from '../createTestContext'

interface ViewNode {
  props: Record<string, unknown>
  children: ViewNode[]
}

type ViewTrees = Record<'light' | 'dark', ViewNode>

function createLauncherState() {
  return {
    widgets: [] as { widgetId: number; widgetName: string; width: number; height: number }[],
    draws: [] as { widgetId: number; trees: ViewTrees }[],
    configurationResults: [] as string[],
    toasts: [] as string[],
    storage: new Map<string, string>(),
  }
}

let mockLauncher = createLauncherState()

jest.mock('react-native-android-widget', () => {
  const { NativeModules } = jest.requireActual('react-native')
  NativeModules.ToastAndroid = {
    getConstants: () => ({}),
    show: (message: string) => mockLauncher.toasts.push(message),
  }
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (name: string) =>
      mockLauncher.widgets.filter(({ widgetName }) => widgetName === name),
    drawWidgetById: (trees: ViewTrees, _name: string, widgetId: number) =>
      mockLauncher.draws.push({ widgetId, trees }),
    finishWidgetConfiguration: (_widgetId: number, result: string) =>
      mockLauncher.configurationResults.push(result),
  }
  return jest.requireActual('react-native-android-widget')
})

jest.mock('expo-sqlite/kv-store', () => ({
  getItemAsync: async (key: string) => mockLauncher.storage.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockLauncher.storage.set(key, value),
  removeItemAsync: async (key: string) => mockLauncher.storage.delete(key),
}))

/** Starts the app's runtime as the entry point does, without its UI. */
export function createAndroidContext() {
  mockLauncher = createLauncherState()
  const context = { ...createTestContext(), widgetHost: createWidgetHost() }
  const taskSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockClear().mockImplementation()
  const screenSpy = jest.spyOn(AppRegistry, 'registerComponent').mockClear().mockImplementation()
  registerWidgetHandlers(context)
  return {
    ...context,
    launcher: mockLauncher,
    runHeadlessTask: taskSpy.mock.calls[0][1](),
    ConfigurationScreen: screenSpy.mock.calls[0][1](),
  }
}

function listNodes(node: ViewNode): ViewNode[] {
  return [node, ...node.children.flatMap(listNodes)]
}

/** Adds a widget instance that is configured for `tableId`. */
export async function addAndroidWidget(
  { launcher, runHeadlessTask }: ReturnType<typeof createAndroidContext>,
  tableId: string | null,
  size = { width: 320, height: 180 },
) {
  const info = { widgetId: launcher.widgets.length + 1, widgetName: 'ChecklistWidget', ...size }
  const sendAction = (widgetAction: string, extras = {}) =>
    runHeadlessTask({ ...info, widgetAction, ...extras })
  const sendClick = (data: unknown) =>
    sendAction('WIDGET_CLICK', {
      clickAction: 'SET_CHECKED',
      clickActionData: JSON.stringify(data),
    })

  function listViewProps(scheme: keyof ViewTrees = 'light') {
    const draw = launcher.draws.findLast(({ widgetId }) => widgetId === info.widgetId)
    return draw ? listNodes(draw.trees[scheme]).map((node) => node.props) : []
  }

  const listButtons = () =>
    listViewProps()
      .filter((props) => props.clickAction === 'SET_CHECKED')
      .map((props) => ({ label: String(props.accessibilityLabel), data: props.clickActionData }))

  async function tapRow(item: string, tapCount = 1) {
    const button = listButtons().find(({ label }) => label.startsWith(`${item}, `))
    if (!button) throw new Error(`The widget has no row with item "${item}"`)
    await Promise.all(Array.from({ length: tapCount }, () => sendClick(button.data)))
  }

  launcher.widgets.push(info)
  if (tableId !== null) await saveWidgetTableId(info.widgetId, tableId)
  await sendAction('WIDGET_ADDED')
  return {
    info,
    listViewProps,
    sendAction,
    sendClick,
    tapRow,
    /** Returns each row's item, with a trailing `*` when checked. */
    readRows: () =>
      listButtons().map(({ label }) =>
        label.replace(', not checked', '').replace(', checked', '*'),
      ),
    readTexts: () =>
      listViewProps().flatMap(({ text, fontFamily }) => (text && !fontFamily ? text : [])),
  }
}
