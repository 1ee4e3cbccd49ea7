import type { ExportSource } from './tableContent'

/** Uses borders and no backgrounds, which printers omit by default. */
const STYLES = `
  @page { margin: 17mm; }
  body { margin: 0; font: 11pt/1.35 -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 0 0 14pt; font-size: 22pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 7pt 10pt 7pt 0; text-align: start; vertical-align: top; }
  th { border-bottom: 1.5pt solid; font-size: 9pt; }
  td { border-bottom: 0.5pt dotted; }
  th:first-child { width: 18pt; }
  th:nth-child(2):not(:last-child) { width: 24%; }
  .box { width: 12pt; height: 12pt; border: 1pt solid; border-radius: 3pt; line-height: 12pt; text-align: center; }
`

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
}

function formatElement(tagName: string, text: string): string {
  return `<${tagName} dir="auto">${escapeHtml(text)}</${tagName}>`
}

/** Returns a paper checklist. The category column is omitted if no row has a category. */
export function formatPrintHtml({ table, rows }: ExportSource): string {
  const hasCategories = rows.some((row) => row.category !== '')

  function formatCells(tagName: 'th' | 'td', category: string, item: string): string {
    return (hasCategories ? formatElement(tagName, category) : '') + formatElement(tagName, item)
  }

  const bodyRows = rows.map(({ checked, category, item }) => {
    const box = `<div class="box">${checked ? '✓' : ''}</div>`
    return `<tr><td>${box}</td>${formatCells('td', category, item)}</tr>`
  })
  return `<!DOCTYPE html>
<html>
<head><meta charset="utf-8">${formatElement('title', table.name)}<style>${STYLES}</style></head>
<body>
${formatElement('h1', table.name)}
<table>
<thead><tr><th></th>${formatCells('th', table.categoryLabel, table.itemLabel)}</tr></thead>
<tbody>${bodyRows.join('\n')}</tbody>
</table>
</body>
</html>`
}
