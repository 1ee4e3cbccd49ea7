import { FileError } from './FileError'

/** Decodes UTF-8 without its byte-order mark. Throws a FileError for any other encoding. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch (error) {
    throw new FileError({ code: 'notUtf8' }, { cause: error })
  }
}
