/**
 * Last-writer-wins fields. Each field `name` has a sibling `nameTimestamp`.
 *
 * Invariant: `mergeFields` is commutative, associative and idempotent, because it takes the
 * maximum of each field under a total order: the later timestamp, then the greater value.
 */
import type { Timestamp } from './localTime'

export type FieldTimestamps<Field extends string> = Record<`${Field}Timestamp`, Timestamp>

type Versioned<Field extends string> = Record<Field, unknown> & FieldTimestamps<Field>

function getTimestamp<Field extends string>(
  record: FieldTimestamps<Field>,
  field: Field,
): Timestamp {
  return record[`${field}Timestamp`]
}

/** Serializes a value with its object keys sorted, so that key order does not affect equality. */
function serializeValue(value: unknown): string {
  if (typeof value !== 'object' || value === null) return String(value)
  return JSON.stringify(value, Object.keys(value).sort())
}

/** Orders two values of one field. Null is the least value. */
function isGreaterValue(first: unknown, second: unknown): boolean {
  if (first === second || first === null) return false
  if (second === null) return true
  if (typeof first === 'number' && typeof second === 'number') return first > second
  return serializeValue(first) > serializeValue(second)
}

function isSameValue(first: unknown, second: unknown): boolean {
  return !isGreaterValue(first, second) && !isGreaterValue(second, first)
}

/**
 * Applies `changes` and returns `record` itself if no value differs. A changed field's timestamp
 * always increases, so the write wins over the previous value even if the clock is behind.
 */
export function writeFields<Field extends string, Target extends Versioned<Field>>(
  fields: readonly Field[],
  record: Target,
  changes: Partial<Record<Field, unknown>>,
  now: Timestamp,
): Target {
  let result = record
  for (const field of fields) {
    const value = changes[field]
    if (value === undefined || isSameValue(value, record[field])) continue
    const timestamp = Math.max(now, getTimestamp(record, field) + 1)
    result = { ...result, [field]: value, [`${field}Timestamp`]: timestamp }
  }
  return result
}

/** Merges two versions of one record, and returns `local` itself if it wins every field. */
export function mergeFields<Field extends string, Target extends Versioned<Field>>(
  fields: readonly Field[],
  local: Target,
  remote: Versioned<Field>,
): Target {
  let result = local
  for (const field of fields) {
    const localTimestamp = getTimestamp(local, field)
    const remoteTimestamp = getTimestamp(remote, field)
    const isRemoteNewer =
      remoteTimestamp === localTimestamp
        ? isGreaterValue(remote[field], local[field])
        : remoteTimestamp > localTimestamp
    if (isRemoteNewer) {
      result = { ...result, [field]: remote[field], [`${field}Timestamp`]: remoteTimestamp }
    }
  }
  return result
}

/** Returns the record's `updatedAt`: the latest timestamp among `fields`. */
export function getUpdatedAt<Field extends string>(
  fields: readonly Field[],
  record: FieldTimestamps<Field>,
): Timestamp {
  return Math.max(...fields.map((field) => getTimestamp(record, field)))
}
