import { escapeFormula, unescapeFormula } from './csvFormulas'

test.each([
  ['\t=1', "'\t=1"],
  ['\r=1', "'\r=1"],
])('escapeFormula writes %j as %j', (cell, expected) => {
  expect(escapeFormula(cell)).toBe(expected)
})

test.each([
  ["'=1", '=1'],
  ["''=1", "'=1"],
  ["'90s", "'90s"],
])('unescapeFormula reads %j as %j', (cell, expected) => {
  expect(unescapeFormula(cell)).toBe(expected)
})
