/** Replaces the Swift half of expo-widgets. Its JavaScript API and widget runtime are real. */
import type { WidgetFamily } from 'expo-widgets'
import { createWidgetHost } from '@/platform/widgets/createWidgetHost'
import { createTestContext, type TestContext } from '../createTestContext'
import { loadWidgetRuntime } from './loadWidgetRuntime'

type Dictionary = Record<string, unknown>

interface ViewNode {
  type: string
  props: Dictionary & { children?: ViewNode | ViewNode[]; modifiers?: Dictionary[] }
}

/** What the native module keeps in the App Group's UserDefaults. */
class FakeNativeWidget {
  static current: FakeNativeWidget
  timeline: { timestamp: number; props: Dictionary }[] = []
  pickerOptions: Dictionary[] = []

  constructor(
    readonly name: string,
    readonly layout: string,
    readonly initialProps: Dictionary,
  ) {
    FakeNativeWidget.current = this
  }

  getTimeline() {
    return this.timeline
  }

  updateTimeline(entries: typeof this.timeline) {
    this.timeline = JSON.parse(JSON.stringify(entries), (key, value) => {
      if (value === null) throw new Error(`UserDefaults cannot store null for key "${key}"`)
      return value
    })
  }

  setConfigurationParameterEnum(_parameterName: string, options: Dictionary[]) {
    this.pickerOptions = options
  }
}

function mockNativeModule() {
  return {
    get Widget() {
      return FakeNativeWidget
    },
  }
}

jest.mock('expo', () => {
  const expo = jest.requireActual('expo')
  const requireNativeModule = (name: string) =>
    name === 'ExpoWidgets' ? mockNativeModule() : expo.requireNativeModule(name)
  return { ...expo, requireNativeModule }
})

export function createIosContext() {
  const widgetHost = createWidgetHost()
  return { ...createTestContext(), widgetHost, nativeWidget: FakeNativeWidget.current }
}

/** Among the views in use, ViewRenderer.swift drops the children of all others. */
const CONTAINER_TYPES = ['Button', 'HStackView', 'VStackView', 'ZStackView']

function listNodes(node: ViewNode): ViewNode[] {
  if (!CONTAINER_TYPES.includes(node.type)) return [node]
  const children = [node.props.children ?? []].flat().filter(Boolean)
  return [node, ...children.flatMap(listNodes)]
}

/** Adds a widget instance that is configured for `tableId`. */
export function addIosWidget(
  { clock, nativeWidget }: TestContext & { nativeWidget: FakeNativeWidget },
  tableId: string | null,
  widgetFamily: WidgetFamily = 'systemMedium',
) {
  const runtime = loadWidgetRuntime(nativeWidget.layout, clock)
  const { timestamp } = clock.getTime()
  const environment = { widgetFamily, colorScheme: 'light', configuration: { tableId }, timestamp }
  const getProps = () => nativeWidget.timeline[0]?.props ?? nativeWidget.initialProps

  const renderNodes = (overrides: Dictionary = {}) =>
    listNodes(runtime.__expoWidgetRender(getProps(), { ...environment, ...overrides }))

  const listButtons = (overrides?: Dictionary) =>
    renderNodes(overrides)
      .filter((node) => node.type === 'Button')
      .map(({ props }) => ({
        target: props.target,
        label: String(props.modifiers?.find(({ $type }) => $type === 'accessibilityLabel')?.label),
      }))

  function tapRow(item: string, tapCount = 1) {
    const button = listButtons().find(({ label }) => label.startsWith(`${item}, `))
    if (!button) throw new Error(`The widget has no row with item "${item}"`)
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      const pressEnvironment = { ...environment, target: button.target }
      const changes = runtime.__expoWidgetHandlePress(getProps(), pressEnvironment)
      nativeWidget.updateTimeline([{ timestamp, props: { ...getProps(), ...changes } }])
    }
  }

  return {
    renderNodes,
    tapRow,
    /** Returns each row's item, with a trailing `*` when checked. */
    readRows: (overrides?: Dictionary) =>
      listButtons(overrides).map(({ label }) =>
        label.replace(', not checked', '').replace(', checked', '*'),
      ),
    readTexts: () => renderNodes().flatMap(({ props }) => props.text ?? props.title ?? []),
  }
}
