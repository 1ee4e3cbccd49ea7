/** Prefixes an apostrophe where a spreadsheet would evaluate `cell` as a formula. */
export function escapeFormula(cell: string): string {
  // Cells that already look escaped get one more apostrophe, which keeps the escape reversible.
  return /^'*[=+\-@\t\r]/.test(cell) ? `'${cell}` : cell
}

export function unescapeFormula(cell: string): string {
  return /^'+[=+\-@\t\r]/.test(cell) ? cell.slice(1) : cell
}
