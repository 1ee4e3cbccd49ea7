import type { FileService, PickedFile, TextFile } from '@/platform/files/FileService'

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  }
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.addEventListener('cancel', () => resolve(null))
    input.addEventListener('change', () => {
      const file = input.files?.[0]
      resolve(file ? toPickedFile(file) : null)
    })
    input.click()
  })
}

async function downloadFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  link.download = name
  link.click()
  URL.revokeObjectURL(link.href)
}

function copyText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text)
}

async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe')
  frame.hidden = true
  frame.srcdoc = html
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove())
    frame.contentWindow?.print()
  })
  document.body.append(frame)
}

/** A browser has no share sheet for files, so sharing downloads the file. */
export const browserFileService: FileService = {
  pickFile,
  shareFile: downloadFile,
  copyText,
  printHtml,
}
