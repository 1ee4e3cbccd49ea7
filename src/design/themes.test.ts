import { PALETTE_COLORS } from '@/domain/palette'
import { THEMES } from './themes'

/** The relative luminance of a `#RRGGBB` color, as WCAG defines it. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    )
  }, 0)
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([THEMES.light, THEMES.dark])('$scheme theme', ({ colors, palette }) => {
  test.each([
    ['foreground', 'background'],
    ['foreground', 'highlight'],
    ['foreground', 'selectedSegment'],
    ['mutedForeground', 'muted'],
    ['primary', 'primaryTint'],
    ['primaryForeground', 'primary'],
    ['primaryForeground', 'destructive'],
    ['accent', 'accentTint'],
    ['destructive', 'destructiveTint'],
    ['success', 'background'],
    ['snackbarAction', 'snackbar'],
  ] as const)('%s text on %s has a contrast of 4.5', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5)
  })

  test.each(PALETTE_COLORS)('%s text on its tint has a contrast of 4.5', (color) => {
    expect(getContrastRatio(palette[color].text, palette[color].tint)).toBeGreaterThanOrEqual(4.5)
  })

  test.each(PALETTE_COLORS)('a %s control on a card has a contrast of 3', (color) => {
    expect(getContrastRatio(palette[color].fill, colors.card)).toBeGreaterThanOrEqual(3)
  })
})
