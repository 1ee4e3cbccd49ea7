import { app } from './app'
import { files } from './files'
import { grid } from './grid'
import { history } from './history'
import { longText } from './longText'
import type { ScreenState } from './ScreenState'
import { search } from './search'
import { settings } from './settings'
import { share } from './share'
import { sync } from './sync'
import { tableMenu } from './tableMenu'
import { tables } from './tables'
import { templates } from './templates'

const AREAS = {
  app,
  files,
  grid,
  history,
  longText,
  search,
  settings,
  share,
  sync,
  tableMenu,
  tables,
  templates,
}

/** Every screen and state, for the screenshots and the accessibility scan. */
export const CATALOG: ScreenState[] = Object.entries(AREAS).flatMap(([areaName, states]) =>
  states.map((state) => ({ ...state, name: `${areaName}-${state.name}` })),
)
