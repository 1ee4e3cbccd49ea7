import type { Database, Transaction } from '@/db/database'
import type { ClockTime } from '@/domain/localTime'
import type { Clock } from '@/platform/clock/Clock'

/** What every command needs. Screens, widgets, voice and sync all pass one in. */
export interface CommandContext {
  database: Database
  clock: Clock
  generateId: () => string
}

/** The open transaction of one command, with the one clock reading that all its steps share. */
export interface CommandScope {
  transaction: Transaction
  now: ClockTime
  generateId: () => string
}

export function runCommand<Result>(
  { database, clock, generateId }: CommandContext,
  task: (scope: CommandScope) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction((transaction) =>
    task({ transaction, now: clock.getTime(), generateId }),
  )
}
