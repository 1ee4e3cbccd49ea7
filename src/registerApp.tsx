import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactNode } from 'react'
import { ServicesContext, type Services } from '@/features/app/services'

const routeContext = require.context('../app', true, /\.tsx?$/)

/** Starts the app with `services`. `overlay` renders above it, inside the services context. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </ServicesContext>
    )
  }

  void preventAutoHideAsync()
  registerRootComponent(App)
}
