import { PALETTE_COLORS, type PaletteColor } from '@/domain/palette'
import tokens from './tokens.json'

export type ColorScheme = 'light' | 'dark'

export interface Theme {
  scheme: ColorScheme
  colors: typeof tokens.light
  /** `fill` is for icons, checkboxes and progress. `text` is readable on `tint`. */
  palette: Record<PaletteColor, { fill: string; text: string; tint: string }>
}

function createTheme(scheme: ColorScheme): Theme {
  const entries = PALETTE_COLORS.map((color) => [color, tokens.palette[color][scheme]])
  return { scheme, colors: tokens[scheme], palette: Object.fromEntries(entries) }
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') }
