import { PALETTE_COLORS, type PaletteColor } from './palette'
import type { CategoryColors } from './table'

/** Rotates the palette by a hash of `category`, so that it tends to get one color everywhere. */
function getPreferredColors(category: string): PaletteColor[] {
  let hash = 0
  for (let index = 0; index < category.length; index++) hash += category.charCodeAt(index)
  const startIndex = hash % PALETTE_COLORS.length
  return [...PALETTE_COLORS.slice(startIndex), ...PALETTE_COLORS.slice(0, startIndex)]
}

/**
 * Returns a color for each non-empty category. A category keeps its color from `previousColors`,
 * and a new one takes the least used color.
 */
export function assignCategoryColors(
  categories: Iterable<string>,
  previousColors: CategoryColors = [],
): Map<string, PaletteColor> {
  const names = new Set(categories)
  names.delete('')
  const colors = new Map(previousColors.filter(([category]) => names.has(category)))
  const useCounts = new Map<PaletteColor, number>()
  const getUseCount = (color: PaletteColor): number => useCounts.get(color) ?? 0
  for (const color of colors.values()) useCounts.set(color, getUseCount(color) + 1)

  for (const category of [...names].filter((name) => !colors.has(name)).sort()) {
    const color = getPreferredColors(category).reduce((best, candidate) =>
      getUseCount(candidate) < getUseCount(best) ? candidate : best,
    )
    colors.set(category, color)
    useCounts.set(color, getUseCount(color) + 1)
  }
  return colors
}
