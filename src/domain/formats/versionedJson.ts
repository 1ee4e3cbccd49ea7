import * as z from 'zod/mini'
import { FileError } from './FileError'
import { removeByteOrderMark } from './normalizeText'

const versionSchema = z.object({ version: z.int().check(z.positive()) })

function parseJson(text: string): unknown {
  try {
    return JSON.parse(removeByteOrderMark(text))
  } catch (error) {
    throw new FileError({ code: 'invalidJson' }, { cause: error })
  }
}

/** Throws a FileError with the path of the first invalid field, relative to `basePath`. */
export function validateFields<Value>(
  schema: z.ZodMiniType<Value>,
  value: unknown,
  basePath: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(value)
  if (result.success) return result.data
  const path = [...basePath, ...(result.error.issues[0]?.path ?? [])].join('.')
  throw new FileError({ code: 'invalidField', path }, { cause: result.error })
}

/** Parses a JSON file whose `version` is at most `maxVersion`, or throws a FileError. */
export function parseVersionedJson<Value>(
  text: string,
  maxVersion: number,
  schema: z.ZodMiniType<Value>,
): Value {
  const value = parseJson(text)
  const header = versionSchema.safeParse(value)
  if (!header.success) throw new FileError({ code: 'unknownJson' })
  if (header.data.version > maxVersion) throw new FileError({ code: 'newerVersion' })
  return validateFields(schema, value)
}
