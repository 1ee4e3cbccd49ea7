import { app } from './en/app'
import { backup } from './en/backup'
import { common } from './en/common'
import { exporting } from './en/exporting'
import { grid } from './en/grid'
import { help } from './en/help'
import { history } from './en/history'
import { importing } from './en/importing'
import { pastRuns } from './en/pastRuns'
import { purchase } from './en/purchase'
import { reset } from './en/reset'
import { search } from './en/search'
import { settings } from './en/settings'
import { share } from './en/share'
import { suggestions } from './en/suggestions'
import { sync } from './en/sync'
import { tables } from './en/tables'
import { templates } from './en/templates'
import { voice } from './en/voice'
import { widgets } from './en/widgets'

export const english = {
  app,
  backup,
  common,
  exporting,
  grid,
  help,
  history,
  importing,
  pastRuns,
  purchase,
  reset,
  search,
  settings,
  share,
  suggestions,
  sync,
  tables,
  templates,
  voice,
  widgets,
} as const
