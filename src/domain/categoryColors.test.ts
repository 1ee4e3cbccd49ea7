import { assignCategoryColors } from './categoryColors'

// These letters have the same hash modulo the palette's size.
const COLLIDING_CATEGORIES = ['A', 'I', 'Q', 'Y', 'a', 'i', 'q', 'y']

test('gives eight categories eight different colors', () => {
  expect(new Set(assignCategoryColors(COLLIDING_CATEGORIES).values()).size).toBe(8)
})

test('keeps the color of a category when another one is added', () => {
  expect([...assignCategoryColors(['A', 'I'], [['I', 'green']])]).toEqual([
    ['I', 'green'],
    ['A', 'orange'],
  ])
})

test('frees the color of a category that no longer exists', () => {
  expect([...assignCategoryColors(['A'], [['I', 'green']])]).toEqual([['A', 'green']])
})

test('gives the empty category no color', () => {
  expect(assignCategoryColors(['']).size).toBe(0)
})
