export interface TextFile {
  name: string
  mimeType: string
  text: string
}

/** A file that the user chose. Its content is read on demand, so the size can be checked first. */
export interface PickedFile {
  name: string
  byteCount: number
  readBytes(): Promise<Uint8Array>
}

/** The ways in which documents enter and leave the app. Dismissing a dialog is not an error. */
export interface FileService {
  /** Opens the system file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>
  /** Writes `file` as UTF-8 and opens the system share sheet. */
  shareFile(file: TextFile): Promise<void>
  copyText(text: string): Promise<void>
  printHtml(html: string): Promise<void>
}
