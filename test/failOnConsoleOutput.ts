/** An unexpected `console.error` or `console.warn` fails the test. To expect one, spy on it. */
import { format } from 'node:util'

const errors: Error[] = []

// React and the app catch errors, so one thrown from the console method could go unnoticed.
function recordConsoleOutput() {
  for (const method of ['error', 'warn'] as const) {
    console[method] = (...values) =>
      errors.push(new Error(`console.${method}: ${format(...values)}`))
  }
}

recordConsoleOutput()

afterEach(() => {
  // This replaces the test's spies, which would hide the output of later tests.
  recordConsoleOutput()
  const [firstError] = errors.splice(0)
  if (firstError) throw firstError
})
