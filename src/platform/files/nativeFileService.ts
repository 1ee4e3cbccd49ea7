import { setStringAsync } from 'expo-clipboard'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { printAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import type { FileService, PickedFile, TextFile } from './FileService'

/** In points. iOS takes its page margins from this option, and Android from the CSS. */
const PRINT_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 }

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: file providers report inconsistent MIME types for CSV and Markdown.
  const { assets } = await getDocumentAsync()
  const asset = assets?.[0]
  if (!asset) return null
  const file = new File(asset.uri)
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() }
}

async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, 'exports', name)
  // `write` does not always truncate, so an earlier file of the same name is replaced first.
  file.create({ intermediates: true, overwrite: true })
  await file.write(text)
  await shareAsync(file.uri, { mimeType })
}

async function copyText(text: string): Promise<void> {
  await setStringAsync(text)
}

/** iOS rejects with this code when the user closes the print dialog. */
function isPrintCanceled(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE'
}

async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: PRINT_MARGINS })
  } catch (error) {
    if (!isPrintCanceled(error)) throw error
  }
}

export const nativeFileService: FileService = { pickFile, shareFile, copyText, printHtml }
