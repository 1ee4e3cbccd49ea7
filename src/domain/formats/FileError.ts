/** Why a file cannot be imported. Each code has a message for the user. */
export type FileProblem =
  | { code: 'tooLarge'; maxMegabytes: number }
  | { code: 'unsupportedType'; extension: string }
  | { code: 'notUtf8' }
  | { code: 'noRows' }
  | { code: 'unbalancedQuote'; lineNumber: number }
  | { code: 'unknownCheckValue'; value: string; item: string }
  | { code: 'ambiguousCheckColumn' }
  | { code: 'invalidJson' }
  | { code: 'unknownJson' }
  | { code: 'invalidField'; path: string }
  | { code: 'newerVersion' }

export class FileError extends Error {
  readonly problem: FileProblem

  constructor(problem: FileProblem, options?: ErrorOptions) {
    super(`Unreadable file: ${JSON.stringify(problem)}`, options)
    this.name = 'FileError'
    this.problem = problem
  }
}
