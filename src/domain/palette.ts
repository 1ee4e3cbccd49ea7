export const PALETTE_COLORS = [
  'blue',
  'green',
  'orange',
  'purple',
  'pink',
  'teal',
  'amber',
  'slate',
] as const

export type PaletteColor = (typeof PALETTE_COLORS)[number]
