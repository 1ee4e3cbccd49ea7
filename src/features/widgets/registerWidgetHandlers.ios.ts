export function registerWidgetHandlers(): void {
  // The widget extension handles taps and configuration without starting the app.
}
