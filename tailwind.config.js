const path = require('node:path')
const tokens = require('./src/design/tokens.json')

/** Maps each token to the variable that `ThemeProvider` sets: `primaryTint` is `bg-primary-tint`. */
const colors = Object.fromEntries(
  Object.keys(tokens.light).map((name) => [
    name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
    `var(--${name})`,
  ]),
)

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app/**/*.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.tsx'].map((pattern) =>
    path.join(__dirname, pattern),
  ),
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // Android selects a bundled font by family alone, so `font-bold` sets a family, not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...colors },
    fontSize: {
      '2xs': ['11px', '14px'],
      xs: ['12px', '16px'],
      sm: ['13px', '18px'],
      md: ['14px', '20px'],
      base: ['16px', '22px'],
      lg: ['17px', '22px'],
      xl: ['20px', '26px'],
      '2xl': ['24px', '30px'],
      '3xl': ['30px', '36px'],
    },
    extend: {
      fontFamily: {
        normal: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
      },
    },
  },
}
