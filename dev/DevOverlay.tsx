import type { ReactNode } from 'react'
import { BaselineList } from './baseline/BaselineList'
import type { DevServices } from './createDevServices'
import { DevPanel } from './panel/DevPanel'

/** The dev tools. Each draws nothing until it is opened. */
export function DevOverlay({ services }: { services: DevServices }): ReactNode {
  return (
    <>
      <DevPanel services={services} />
      <BaselineList />
    </>
  )
}
