import { FileError } from './FileError'

/** Decodes UTF-8, or throws a FileError. It keeps the byte-order mark, which `isCsvExport` needs. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes)
  } catch (error) {
    throw new FileError({ code: 'notUtf8' }, { cause: error })
  }
}
