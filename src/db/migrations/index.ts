import { ADD_PAST_RUNS_AND_HIDE_CHECKED } from './addPastRunsAndHideChecked'
import { CREATE_CHECKLISTS } from './createChecklists'
import { CREATE_SEARCH_INDEXES } from './createSearchIndexes'
import { CREATE_SYNC_TABLES } from './createSyncTables'
import { CREATE_TEMPLATES } from './createTemplates'
import { CREATE_VOICE_INVOCATIONS } from './createVoiceInvocations'

/** Append only: a released migration never changes. */
export const MIGRATIONS: readonly string[] = [
  CREATE_CHECKLISTS,
  CREATE_TEMPLATES,
  CREATE_SYNC_TABLES,
  CREATE_VOICE_INVOCATIONS,
  ADD_PAST_RUNS_AND_HIDE_CHECKED,
  CREATE_SEARCH_INDEXES,
]
