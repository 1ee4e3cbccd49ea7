import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget'
import { handleWidgetTask } from './handleWidgetTask.android'
import { WidgetConfigurationRoot } from './WidgetConfigurationRoot.android'
import type { WidgetContext } from './widgetContext'

export function registerWidgetHandlers(context: WidgetContext): void {
  registerWidgetTaskHandler((task) => handleWidgetTask(context, task))
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <WidgetConfigurationRoot
      context={context}
      widgetId={widgetInfo.widgetId}
      onFinish={setResult}
    />
  ))
}
