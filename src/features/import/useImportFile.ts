import { useState } from 'react'
import { FileError } from '@/domain/formats/FileError'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { i18n } from '@/i18n'
import { readImportFile, type ImportContent } from './readImportFile'

type ImportState =
  | { kind: 'idle' }
  | { kind: 'reading'; fileName: string; progress?: number }
  | { kind: 'failed'; message: string }
  | ImportContent

function formatError(error: unknown): string {
  if (!(error instanceof FileError)) return i18n.t('importing.problems.unavailable')
  const { problem } = error
  switch (problem.code) {
    case 'tooLarge':
      return i18n.t('importing.problems.tooLarge', problem)
    case 'unsupportedType':
      return i18n.t('importing.problems.unsupportedType', problem)
    case 'unbalancedQuote':
      return i18n.t('importing.problems.unbalancedQuote', problem)
    case 'unknownCheckValue':
      return i18n.t('importing.problems.unknownCheckValue', problem)
    case 'invalidField':
      return i18n.t('importing.problems.invalidField', problem)
    default:
      return i18n.t(`importing.problems.${problem.code}`)
  }
}

/** Picks and reads a file. Canceling the picker keeps the current state. */
export function useImportFile(): { state: ImportState; chooseFile: () => void } {
  const services = useServices()
  const { runTask } = useCommand()
  const [state, setState] = useState<ImportState>({ kind: 'idle' })

  async function loadFile(): Promise<void> {
    try {
      const file = await services.files.pickFile()
      if (!file) return
      const setReading = (progress?: number): void =>
        setState({ kind: 'reading', fileName: file.name, progress })
      setReading()
      setState(await readImportFile(services, file, setReading))
    } catch (error) {
      setState({ kind: 'failed', message: formatError(error) })
    }
  }

  return { state, chooseFile: () => runTask(loadFile) }
}
