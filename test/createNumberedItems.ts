/** Returns `Item 1`, `Item 2` and so on. */
export function createNumberedItems(itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) => `Item ${index + 1}`)
}
